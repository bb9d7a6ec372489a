import { containsCueWord, hasCue } from '../../../lexicon/cues';
import type { AnnotatedDocument } from '../../../mentions/findMentions';
import {
  createPerson,
  isNameWord,
  isTitle,
  type PersonMention,
} from '../../../mentions/people/personNames';
import type { SourceDocument } from '../../../pairs/findPairs';
import { skipBackward, skipForward, startsSentenceOrValue } from '../../../span';
import {
  hasKey,
  hasType,
  includesType,
  isCapitalizedUnknownWord,
  isClauseSeparator,
  isUnknownWord,
  isUpperCase,
  type Token,
} from '../../../token';
import { hasEnding } from '../../../wordClasses';
import { getDuty } from '../duty';
import {
  findComplementIndex,
  isActiveWithObject,
  isApposition,
  isDegreePart,
  isDutyLink,
  isDutyWord,
  isTrailingFirstPerson,
} from './dutyCues';

export type Subject = PersonMention | 'speaker' | 'unnamed';

export interface SearchState {
  document: AnnotatedDocument;
  peopleByIndex: Map<number, PersonMention>;
  /** Tokens before this index are the subject or object of an earlier duty. */
  consumedEnd: number;
}

const MAX_LINK_COUNT = 5;
const MAX_AUXILIARY_DISTANCE = 9;

/** Matches the words that may stand between a duty and its subject, on either side. */
function isSubjectLink(token: Token): boolean {
  const isObjectPronoun = hasType(token, 'firstPersonObject') && !hasType(token, 'firstPerson');
  return isDutyLink(token) || getDuty(token) === 'performed' || isObjectPronoun;
}

/** Returns the index of the last token before the cue that can be its subject. */
function skipLinksBefore({ tokens, kind }: SourceDocument, cueIndex: number): number {
  const [cue, next] = [tokens[cueIndex], tokens[cueIndex + 1]];
  // "my fellow, Mr Cole, performed", "Dr Rao (SpR) operated"
  const isWrittenActiveVerb =
    kind === 'scan' &&
    hasType(cue, 'transitiveVerb') &&
    hasType(cue, 'performed', 'operator') &&
    !hasType(next, 'agentMarker', 'preposition');
  const isRemarkPart = (token: Token, index: number): boolean =>
    isWrittenActiveVerb
      ? hasKey(token, ',', ')') || hasType(token, 'degree')
      : isApposition(tokens, cueIndex) && isDegreePart(tokens, index);
  return (
    skipBackward(
      tokens,
      cueIndex,
      MAX_LINK_COUNT,
      (token, index) => isSubjectLink(token) || isRemarkPart(token, index),
    ) - 1
  );
}

function findSubjectBefore(state: SearchState, cueIndex: number): Subject | undefined {
  const { tokens } = state.document;
  const index = skipLinksBefore(state.document, cueIndex);
  const [token, person] = [tokens[index], state.peopleByIndex.get(index)];
  if (index < state.consumedEnd) {
    // "nurse Delgado helping" gives one person a second duty, unless another subject follows.
    const endsClause = !tokens[cueIndex + 1] || isClauseSeparator(tokens[cueIndex + 1]);
    return person && endsClause && hasType(tokens[cueIndex], 'transitiveVerb')
      ? 'unnamed'
      : undefined;
  }
  if (person) return person.isOblique ? undefined : person;
  if (hasType(token, 'firstPerson', 'firstPersonAuxiliary')) return 'speaker';
  if (includesType(tokens.slice(index, cueIndex), 'thirdPerson', 'nominativeTitle'))
    return 'unnamed';
  const isBareName =
    isCapitalizedUnknownWord(token) &&
    !isUpperCase(token) &&
    !state.document.reservedIndexes.has(index);
  if (isBareName && isAgent(state.document, index, cueIndex))
    return createPerson(state.document, { start: index, end: index + 1 });
  // "Lim was first assistant" is not about the speaker, whoever Lim is.
  const isStatement =
    hasCue(tokens[index + 1], 'pastCopula') && hasType(tokens[cueIndex], 'assistant');
  return isBareName && isStatement ? 'unnamed' : undefined;
}

/** Returns whether the untitled name at `index` has the duty at `cueIndex`. */
function isAgent({ tokens, kind }: SourceDocument, index: number, cueIndex: number): boolean {
  const isPerformed = getDuty(tokens[cueIndex]) === 'performed';
  if (kind === 'scan') return !isPerformed && isApposition(tokens, cueIndex);
  if (startsSentenceOrValue(tokens, index)) return false;
  if (isPerformed)
    return (
      index + 1 === cueIndex &&
      isActiveWithObject(tokens, cueIndex) &&
      (isClauseSeparator(tokens[index - 1]) ||
        hasType(tokens[index - 1], 'stopWord', 'conjunction'))
    );
  // Without a comma before it, the name may be the patient's.
  return isClauseSeparator(tokens[index - 1]);
}

/** Returns the index of the first token after the cue that can be its subject. */
function skipLinksAfter({ tokens, kind }: SourceDocument, cueIndex: number): number {
  // "the operating surgeon, Dr Cho"
  const hasApposition =
    kind === 'scan' &&
    hasType(tokens[cueIndex], 'operator') &&
    hasType(tokens[cueIndex - 1], 'article', 'operator') &&
    tokens[cueIndex + 1]?.key === ',';
  return skipForward(
    tokens,
    cueIndex + (hasApposition ? 2 : 1),
    MAX_LINK_COUNT,
    (token) => isSubjectLink(token) || hasType(token, 'agentMarker'),
  );
}

/** "me" belongs to the next duty in "operating me assisting", not in "surgeon me assistant Lee". */
function isSubjectOfNextDuty(state: SearchState, index: number): boolean {
  const { tokens } = state.document;
  const dutyIndex = findComplementIndex(tokens, index);
  if (!isDutyWord(tokens[dutyIndex])) return false;
  if (
    hasType(tokens[dutyIndex], 'transitiveVerb') ||
    hasType(tokens[index + 1], 'firstPersonAuxiliary')
  )
    return true;
  const nameIndex = skipLinksAfter(state.document, dutyIndex);
  const person = state.peopleByIndex.get(nameIndex);
  return person
    ? person.isOblique
    : !isUnknownWord(tokens[nameIndex]) || state.document.reservedIndexes.has(nameIndex);
}

function findSubjectAfter(state: SearchState, cueIndex: number): Subject | undefined {
  const { tokens } = state.document;
  const cue = tokens[cueIndex];
  const index = skipLinksAfter(state.document, cueIndex);
  const isPassive = includesType(tokens.slice(cueIndex, index), 'agentMarker', 'assistedBy');
  const takesObject =
    hasType(cue, 'transitiveVerb') ||
    (hasType(cue, 'actionVerb') && state.document.language === 'en');
  if (takesObject && !isPassive) return undefined;
  // "provedl 8. dubna MUDr. Vlk"
  const isDateOfVerb = (_: Token, dateIndex: number): boolean =>
    hasEnding(cue, 'pastTense') &&
    state.document.reservedIndexes.get(dateIndex) === 'date' &&
    !tokens[dateIndex + 1]?.startsBlock;
  const personIndex = skipForward(tokens, index, MAX_LINK_COUNT, isDateOfVerb);
  const [token, person] = [tokens[index], state.peopleByIndex.get(personIndex)];
  if (person) {
    // "asistoval doktorovi" names the object; "pod dohľadom docenta" and "operováno doktorem" do not.
    const isObject = person.isOblique && !isPassive && hasType(cue, 'assistant', 'observer');
    return isObject ? undefined : person;
  }
  if (isSubjectOfNextDuty(state, index)) return undefined;
  if (isTrailingFirstPerson(token)) return 'speaker';
  return hasType(token, 'thirdPerson', 'nominativeTitle') ? 'unnamed' : undefined;
}

/** Slovak and Czech put "som" second in the clause, however far its verb is. */
function findDistantAuxiliary(
  { document: { tokens }, consumedEnd }: SearchState,
  cueIndex: number,
): Subject | undefined {
  const maxCount = Math.min(MAX_AUXILIARY_DISTANCE, cueIndex - consumedEnd);
  const start = skipBackward(tokens, cueIndex, maxCount, (token) => !isClauseSeparator(token));
  return tokens.slice(start, cueIndex).some((token) => containsCueWord(token, 'speakerAuxiliary'))
    ? 'speaker'
    : undefined;
}

/** "Operoval Bouček", "surgeon was smith". */
function findBareName(document: AnnotatedDocument, cueIndex: number): Subject | undefined {
  const { tokens, kind } = document;
  const cue = tokens[cueIndex];
  const start = skipLinksAfter(document, cueIndex);
  // Without "som", a singular "robila" is in the third person.
  const isThirdPerson = document.language !== 'en' && hasEnding(cue, 'pastTense');
  const takesObject =
    hasType(cue, 'transitiveVerb', 'observer') || (getDuty(cue) === 'performed' && !isThirdPerson);
  if (takesObject && !hasType(tokens[start - 1], 'agentMarker')) return undefined;
  const isName = (token: Token, index: number): boolean =>
    isUnknownWord(token) && !token.startsCell && !document.reservedIndexes.has(index);
  const end = skipForward(
    tokens,
    start,
    3,
    (token, index) =>
      isName(token, index) && isNameWord(token) && (!isUpperCase(token) || token.key.length === 1),
  );
  const isLowerCaseName =
    kind === 'voice' &&
    (hasType(cue, 'operator') || hasEnding(tokens[start], 'nominativeSurname')) &&
    skipForward(tokens, start, 2, isName) === start + 1;
  if (end === start && !isLowerCaseName) return undefined;
  return createPerson(document, { start, end: Math.max(end, start + 1) });
}

export function findSubject(state: SearchState, cueIndex: number): Subject | undefined {
  const [cue, next] = state.document.tokens.slice(cueIndex, cueIndex + 2);
  const titledPerson = isTitle(cue) ? state.peopleByIndex.get(cueIndex) : undefined;
  if (titledPerson) return titledPerson;
  if (hasType(next, 'firstPersonAuxiliary') || containsCueWord(cue, 'speakerAuxiliary'))
    return 'speaker';
  const isPassive = hasType(cue, 'assistedBy') || hasType(next, 'agentMarker');
  if (isPassive || (hasType(next, 'firstPersonObject') && state.document.language !== 'en')) {
    return findSubjectAfter(state, cueIndex) ?? findBareName(state.document, cueIndex) ?? 'unnamed';
  }
  return (
    findSubjectBefore(state, cueIndex) ??
    findSubjectAfter(state, cueIndex) ??
    findDistantAuxiliary(state, cueIndex) ??
    findBareName(state.document, cueIndex)
  );
}
