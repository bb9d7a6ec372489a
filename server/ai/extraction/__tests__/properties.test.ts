import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_SCAN_TEXT_LENGTH } from '@shared/api';
import { DRAFT_FIELDS, MIN_CONFIDENCE, structuredDraftSchema } from '@shared/draft';
import { PLACEHOLDERS } from '@shared/redaction';
import { extractDraft } from '..';
import { listCorpusFiles, readTestCases } from '../../../../bench/eval/testCases';
import { REFERENCE_DATE } from './extractValues';

const texts = listCorpusFiles()
  .flatMap(readTestCases)
  .map(({ text }) => text);
const words = [...new Set(texts.join(' ').split(/\s+/))];
const fragment = fc.oneof(
  fc.nat(words.length - 1).map((index) => words[index]),
  fc.constantFrom(
    ...Object.values(PLACEHOLDERS),
    '\n',
    '   ',
    ':',
    ',',
    '(',
    '1.5 days ago',
    '9'.repeat(400),
  ),
);
const mutatedText = fc
  .tuple(
    fc.constantFrom(...texts),
    fc.array(fc.tuple(fc.nat(), fc.nat(2), fragment), { maxLength: 12 }),
  )
  .map(([text, edits]) =>
    edits
      .reduce(
        (words, [index, deleteCount, word]) =>
          words.toSpliced(index % words.length, deleteCount, word),
        text.split(' '),
      )
      .join(' '),
  );

function expectValidDraft(text, kind) {
  const draft = extractDraft({ text, kind, locale: 'cs', referenceDate: REFERENCE_DATE });
  expect(structuredDraftSchema.parse(draft)).toEqual(draft);
  for (const field of DRAFT_FIELDS) {
    expect(field in draft).toBe(draft.confidence[field] >= MIN_CONFIDENCE);
  }
  expect((draft.date ?? '') <= REFERENCE_DATE).toBe(true);
  expect(JSON.stringify(draft)).not.toMatch(/\[[A-Z]{2,}\]/);
}

describe.each(['scan', 'voice'])('a %s draft is valid and has no placeholder', (kind) => {
  it.each([
    ['arbitrary characters', fc.string({ unit: 'binary', maxLength: 200 })],
    [
      'shuffled words',
      fc.array(fragment, { maxLength: 60, size: 'max' }).map((words) => words.join(' ')),
    ],
    ['mutated documents', mutatedText],
  ])('for %s', (_, arbitrary) => {
    fc.assert(
      fc.property(arbitrary, (text) => expectValidDraft(text, kind)),
      { seed: 1, numRuns: 200 },
    );
  });

  it.each(['a', 'ektómia', 'MUDr. Novák, ', 'excízia a '])(
    'for %j repeated to the size limit',
    (unit) => {
      expectValidDraft('Výkon: '.padEnd(MAX_SCAN_TEXT_LENGTH, unit), kind);
    },
  );
});
