import { splitWords } from '@shared/text';
import type { SourceDocument } from '../pairs/findPairs';
import { hasType, isUnknownWord, skipBackward, sliceSpan, type Span } from '../token';
import { containsSpan } from './context';
import type { Assignment } from './duty';

/** Returns the key by which two mentions of one person are compared. */
export function getSurname(name = ''): string {
  return splitWords(name).at(-1) ?? '';
}

export function isNonMedicalName(name = ''): boolean {
  return /^(?:Nurse|Sister|Bc|Mgr|Ing)\b(?!.*Dr)/i.test(name);
}

/** Returns whether the author reports doing the procedure: "I performed", "vykonala som". */
export function isFirstPersonAccount(
  { tokens }: SourceDocument,
  procedureSentence: Span | undefined,
): boolean {
  return tokens.some((token, start) => {
    if (token.text !== 'I' && !hasType(token, 'firstPersonAuxiliary')) return false;
    return (
      containsSpan(procedureSentence, { start, end: start + 1 }) ||
      sliceSpan(tokens, { start: start - 1, end: start + 3 }).some(
        (word) =>
          hasType(word, 'performed', 'operator') ||
          (isUnknownWord(word) && /(?:ed|[ai]la?)$/.test(word.key)),
      )
    );
  });
}

/** Returns whether `procedure` is the object of "I performed". */
export function hasFirstPersonSubject(
  { tokens, kind }: SourceDocument,
  procedure: Span | undefined,
): boolean {
  const verbIndex =
    skipBackward(tokens, procedure?.start ?? 0, 1, (token) => hasType(token, 'article')) - 1;
  const verb = tokens[verbIndex];
  return (
    kind === 'scan' &&
    hasType(verb, 'performed') &&
    !hasType(verb, 'actionVerb') &&
    tokens[verbIndex - 1]?.text === 'I'
  );
}

/** A form that has a field for the operator is not signed in place of it. */
export function hasOperatorField({ tokens, pairs }: SourceDocument): boolean {
  return pairs.some(
    ({ label }) =>
      label.category === 'staff' &&
      hasType(label, 'operator') &&
      tokens[label.end - 1]?.key === ':',
  );
}

/** Returns the signature of the author: the only one that remains as the criteria narrow. */
export function selectSignature(
  { tokens }: SourceDocument,
  assignments: Assignment[],
): Assignment | undefined {
  const otherSurnames = new Set(
    assignments.flatMap(({ duty, name, start }) =>
      ['otherStaff', 'anaesthetist', 'supervisor', 'assistant'].includes(duty) &&
      !(tokens[start]?.startsLine && tokens[start - 1]?.key === getSurname(name))
        ? getSurname(name)
        : [],
    ),
  );
  const criteria: ((signature: Assignment) => boolean)[] = [
    ({ name }) => !isNonMedicalName(name) && !otherSurnames.has(getSurname(name)),
    ({ start, name = '' }) => name.includes(' ') && name.startsWith(tokens[start]?.text ?? ''),
    ({ start }) =>
      sliceSpan(tokens, { start: start - 2, end: start }).some((token) =>
        hasType(token, 'closing'),
      ),
  ];
  let signatures = assignments.filter(({ duty }) => duty === 'signature');
  for (const isMet of criteria) {
    signatures = signatures.filter(isMet);
    if (new Set(signatures.map(({ name }) => getSurname(name))).size <= 1) return signatures[0];
  }
  return undefined;
}
