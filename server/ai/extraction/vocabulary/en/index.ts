import type { Vocabulary } from '../types';
import { abbreviations, grammar, numbers } from './grammar';
import { labels } from './labels';
import { medical } from './medical';

export const en: Vocabulary = { labels, grammar, medical, numbers, abbreviations };
