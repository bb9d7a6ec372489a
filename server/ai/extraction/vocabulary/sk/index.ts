import type { Vocabulary } from '../types';
import { cues } from './cues';
import { abbreviations, grammar, numbers } from './grammar';
import { labels } from './labels';
import { medical, nouns, verbs } from './medical';

export const sk: Vocabulary = {
  labels,
  grammar,
  medical,
  nouns,
  verbs,
  numbers,
  cues,
  dutyInitials: { operator: 'O', assistant: 'A' },
  abbreviations,
};
