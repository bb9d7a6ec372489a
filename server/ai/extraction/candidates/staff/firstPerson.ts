import { hasCue } from '../../lexicon/cues';
import type { SourceDocument } from '../../pairs/findPairs';
import { containsSpan, findIndexBefore, sliceSpan, type Span } from '../../span';
import { hasType, includesType, type Token } from '../../token';
import { hasEnding, hasSpelling } from '../../wordClasses';
import type { ProcedureDocument } from '../types';
import type { StaffDocument } from './duty';

/** Matches the subject in "I performed" and "vykonala som", and the agent in "done by me". */
function refersToAuthor(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (hasType(token, 'performed') && hasEnding(token, 'firstPersonVerb')) return true;
  if (!hasType(token, 'firstPerson', 'firstPersonAuxiliary')) return false;
  if (hasType(token, 'firstPersonObject')) return hasType(tokens[index - 1], 'agentMarker');
  return !hasCue(token, 'subjectPronoun') || hasSpelling(token, 'subjectPronoun');
}

/** Returns whether the author reports doing the procedure. */
export function isFirstPersonAccount({ tokens, procedureSentence }: StaffDocument): boolean {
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
export function hasFirstPersonSubject({ tokens, procedure }: ProcedureDocument): boolean {
  const verbIndex = findIndexBefore(tokens, procedure?.start ?? 0, 'article');
  const verb = tokens[verbIndex];
  return (
    hasType(verb, 'performed') &&
    !hasType(verb, 'actionVerb') &&
    hasSpelling(tokens[verbIndex - 1], 'subjectPronoun')
  );
}

/** "Tu doktorka Jurčová", "surgeon myself, Dr Lindgren". */
export function isSpeakerName({ tokens }: SourceDocument, person: Span): boolean {
  const index = findIndexBefore(tokens, person.start, ',');
  return (
    hasType(tokens[index], 'selfIntroduction', 'firstPerson') ||
    hasCue(tokens[person.end], 'trailingIntroduction')
  );
}
