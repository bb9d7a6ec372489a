import { expect } from 'vitest';
import { redactPatientIdentifiers } from '..';

const ANNOTATION = /\[(NAME|ID|DOB|ADDRESS|PHONE|EMAIL) ([^\]]+)\]/g;

/** `[NAME Ján Novák]` is `Ján Novák` in the input and `[NAME]` in the output. The rest must stay. */
export function expectRedaction(annotatedText: string) {
  const expectedText = annotatedText.replace(ANNOTATION, '[$1]');
  const result = redactPatientIdentifiers(annotatedText.replace(ANNOTATION, '$2'));
  expect(result.text).toBe(expectedText);
  expect(result.redactionCount).toBe(annotatedText.match(ANNOTATION)?.length ?? 0);
  expect(redactPatientIdentifiers(expectedText)).toEqual({ text: expectedText, redactionCount: 0 });
}
