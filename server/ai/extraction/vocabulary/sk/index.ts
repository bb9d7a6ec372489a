import type { Vocabulary } from '../types';
import { abbreviations, grammar, numbers } from './grammar';
import { labels } from './labels';
import { medical, nouns } from './medical';

export const sk: Vocabulary = { labels, grammar, medical, nouns, numbers, abbreviations };
