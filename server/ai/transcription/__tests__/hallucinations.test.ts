import { expect, it } from 'vitest';
import { LOCALES } from '@shared/profile';
import { extractDraft } from '../../extraction';
import { removeHallucinations } from '../hallucinations';
import { VOCABULARY_PROMPTS } from '../vocabularyPrompts';

it.each([
  'Ďakujem za pozornosť.',
  'Děkuji za pozornost!',
  'Titulky vytvořil JohnyX http://johnyx.example',
  'Thanks for watching! Please subscribe to my channel.',
  'Subtitles by the Amara.org community',
  ' [BLANK_AUDIO]\n ♪♪ *hudba*',
  'Appendectomy. Appendectomy. Appendectomy. Appendectomy.',
  'osteosynthesis, appendectomy, arthroscopy, hernioplasty.',
])('removes %j', (transcript) => {
  expect(removeHallucinations(transcript, VOCABULARY_PROMPTS.en)).toBe('');
});

it.each(LOCALES)('leaves no draft in an echo of the whole %s prompt', (locale) => {
  const text = removeHallucinations(VOCABULARY_PROMPTS[locale], VOCABULARY_PROMPTS[locale]);

  const draft = extractDraft({ text, kind: 'voice', locale, referenceDate: '2026-03-11' });

  expect(draft).toEqual({ confidence: {} });
});

it.each([
  ['Laparoscopic cholecystectomy.', ''],
  ['Appendectomy for appendicitis.', ' Thank you for watching.'],
  ['appendectomy today', ' thanks for watching'],
  ['Appendectomy today.', ' Bye.'.repeat(30)],
])('keeps the speech %j before %j', (speech, hallucination) => {
  expect(removeHallucinations(speech + hallucination, VOCABULARY_PROMPTS.en)).toContain(speech);
});
