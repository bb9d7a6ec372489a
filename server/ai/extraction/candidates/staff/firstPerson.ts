import type { SourceDocument } from '../../pairs/findPairs';
import { containsSpan, skipBackward, sliceSpan, type Span } from '../../span';
import { hasType, includesType, type Token } from '../../token';

/** Matches the subject in "I performed" and "vykonala som", and the agent in "done by me". */
function refersToAuthor(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.key === 'me') return hasType(tokens[index - 1], 'agentMarker');
  // "provádím", "vykonávam"
  const isFirstPersonVerb =
    hasType(token, 'performed') && /(?:di|[vz]a|bi|la)m$|uj(?:i|em)$/.test(token?.key ?? '');
  return (
    isFirstPersonVerb ||
    token?.text === 'I' ||
    (hasType(token, 'firstPerson', 'firstPersonAuxiliary') && token?.key !== 'i')
  );
}

/** Returns whether the author reports doing the procedure. */
export function isFirstPersonAccount(
  { tokens }: SourceDocument,
  procedureSentence: Span | undefined,
): boolean {
  return tokens.some(
    (_, start) =>
      refersToAuthor(tokens, start) &&
      (containsSpan(procedureSentence, { start, end: start + 1 }) ||
        includesType(
          sliceSpan(tokens, { start: start - 2, end: start + 3 }),
          'performed',
          'operator',
        )),
  );
}

/** Returns whether `procedure` is the object of "I performed". */
export function hasFirstPersonSubject(
  { tokens }: SourceDocument,
  procedure: Span | undefined,
): boolean {
  const verbIndex =
    skipBackward(tokens, procedure?.start ?? 0, 1, (token) => hasType(token, 'article')) - 1;
  const verb = tokens[verbIndex];
  return (
    hasType(verb, 'performed') &&
    !hasType(verb, 'actionVerb') &&
    tokens[verbIndex - 1]?.text === 'I'
  );
}

/** "Tu doktorka Jurčová", "surgeon myself, Dr Lindgren". */
export function isSpeakerName({ tokens }: SourceDocument, person: Span): boolean {
  const index = skipBackward(tokens, person.start, 1, (token) => token.key === ',') - 1;
  return (
    hasType(tokens[index], 'selfIntroduction', 'firstPerson') || tokens[person.end]?.key === 'here'
  );
}
