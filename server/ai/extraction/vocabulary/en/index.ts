import type { Vocabulary } from '../types';
import { abbreviations, grammar, numbers } from './grammar';
import { labels } from './labels';
import { medical, verbs } from './medical';

export const en: Vocabulary = { labels, grammar, medical, verbs, numbers, abbreviations };
