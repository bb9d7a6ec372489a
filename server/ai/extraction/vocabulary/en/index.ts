import type { Vocabulary } from '../types';
import { cues } from './cues';
import { abbreviations, grammar, numbers } from './grammar';
import { labels } from './labels';
import { medical, verbs } from './medical';

export const en: Vocabulary = {
  labels,
  grammar,
  medical,
  verbs,
  numbers,
  cues,
  dutyInitials: { operator: 'S', assistant: 'A' },
  abbreviations,
};
