import { isGivenName } from '@shared/redaction';
import { hasCue } from '../../lexicon/cues';
import { isPossessive } from '../../morphology/adjectives';
import { isLabelKeyword } from '../../pairs/label';
import { findIndexBefore, scanSpans, skipForward, skipKey, type Span } from '../../span';
import {
  hasKey,
  hasType,
  isCapitalized,
  isCapitalizedUnknownWord,
  isClauseSeparator,
  isLowerCase,
  isTitleCase,
  isUnknownWord,
  isUpperCase,
  type Token,
} from '../../token';
import type { NormalizedText, ReservedIndexes } from '../../types';
import { hasEnding } from '../../wordClasses';
import {
  createPerson,
  followsCompleteName,
  isInitial,
  isNameWord,
  isTitle,
  MAX_NAME_LENGTH,
  MAX_TITLE_COUNT,
  STAFF_TYPES,
  startsName,
  type PersonMention,
} from './personNames';

const MAX_JOB_TITLE_LENGTH = 4;
const MAX_FOOTER_LENGTH = 20;

function continuesName({ tokens, kind }: NormalizedText, index: number): boolean {
  const [title, previous, token, next] = [-2, -1, 0, 1].map((offset) => tokens[index + offset]);
  if (!previous || token?.kind !== 'word') return false;
  const isWrappedSurname =
    isTitle(title) && token.lineIndex === previous.lineIndex + 1 && next?.startsLine !== false;
  const followsParticle = hasType(previous, 'nameParticle');
  if (token.startsBlock && !isWrappedSurname && !(followsParticle && isLowerCase(previous)))
    return false;
  if (token.separator === '-' || followsParticle) return true;
  const lacksSurname = previous.key.length === 1 || (isTitle(title) && isGivenName(previous));
  if (isLowerCase(token) && isLowerCase(previous))
    return kind === 'scan' && lacksSurname && isUnknownWord(token);
  if (!isNameWord(token) || followsCompleteName(tokens, index)) return false;
  if (token.key.length === 1)
    return (
      isInitial(token) ||
      (isCapitalizedUnknownWord(next) && next?.separator === ' ' && !next.startsCell)
    );
  if (previous.key.length === 1 || (lacksSurname && !isLabelKeyword(token))) return true;
  const endsName =
    next?.startsCell !== false || hasKey(next, ',', '.', ')') || hasType(next, 'degree');
  const isFinalSurname = kind === 'scan' && endsName && !token.startsLine;
  // A stamp has "MUDr. Belo KRAJČOVIČ".
  if (isUpperCase(token) && !isUpperCase(previous)) return isFinalSurname && isTitle(title);
  // A vocabulary word is a surname in "Dr Catriona Ward, FRCS".
  return isUnknownWord(token) || hasType(token, 'nameParticle', 'modifier') || isFinalSurname;
}

/** "asistoval som kováčovi", "s Novákom": the case ending marks a surname without a title. */
function isUntitledColleague({ tokens, kind, language }: NormalizedText, index: number): boolean {
  const token = tokens[index];
  if (kind !== 'voice' || language === 'en' || !token || !isUnknownWord(token)) return false;
  const introducer = tokens[findIndexBefore(tokens, index, 'firstPersonAuxiliary')];
  if (hasType(introducer, 'assistant')) return hasEnding(token, 'dativeSurname');
  const isEponym =
    hasType(tokens[index + 1], 'procedureName', 'procedureAction', 'condition', 'modifier') &&
    isPossessive(token.text);
  return (
    hasType(introducer, 'companion') &&
    isTitleCase(token) &&
    hasEnding(token, 'instrumentalSurname') &&
    !isEponym
  );
}

/** Matches "MD", "ST5", "v. r." and a "MUDr." that no name follows, but not the verb "Do". */
function isQualification(tokens: Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || token.startsCell || /^\p{L}\p{Ll}*$/u.test(token.text)) return false;
  const isTrailingTitle =
    hasCue(token, 'trailingTitle') && (next?.startsCell !== false || next.kind === 'punctuation');
  return hasType(token, 'medicalDegree') || isTrailingTitle;
}

/** Matches "traumatológ" and "Consultant Surgeon", but not a label with its value, or a verb. */
function isJobTitle(tokens: Token[], start: number): boolean {
  const end = skipForward(tokens, start + 1, MAX_JOB_TITLE_LENGTH, ({ startsLine }) => !startsLine);
  const words = tokens.slice(start, end);
  return (
    words
      .slice(0, 2)
      .some(
        (word) =>
          hasType(word, 'doctor', 'operator', 'medicalDegree', 'grade') &&
          !hasType(word, 'performed') &&
          !hasEnding(word, 'pastTense'),
      ) && !words.some((word) => word.key === ':' || isTitle(word))
  );
}

/** "Priya Rao, MD", "K. Reed", "/Novák/", "Novák, traumatológ", or the name below "Kind regards". */
function isUntitledDoctor(tokens: Token[], { start, end }: Span): boolean {
  const [previous, first, last, next] = [start - 1, start, end - 1, end].map(
    (index) => tokens[index],
  );
  const isFullName = end > start + 1 && !isInitial(last);
  const remarkIndex = skipKey(tokens, end, ',', '(');
  if (isFullName && isQualification(tokens, remarkIndex)) return true;
  const startsClause =
    first?.startsCell === true || isClauseSeparator(previous) || previous?.key === '/';
  if (!startsClause || (isUpperCase(last) && !isFullName)) return false;
  const endsDocument = tokens.length - end <= MAX_FOOTER_LENGTH;
  const isInitialed = isFullName && isInitial(first) && !isLabelKeyword(last ?? { types: [] });
  if (next?.startsLine !== false) {
    const closing = tokens[findIndexBefore(tokens, start, ',')];
    return (
      isInitialed ||
      (isFullName && (hasType(closing, 'closing') || (endsDocument && isJobTitle(tokens, end))))
    );
  }
  const isInSlashes =
    previous?.key === '/' &&
    (previous.startsCell || tokens[start - 2]?.key === '.') &&
    next.key === '/' &&
    next.separator === '';
  const remark = tokens[remarkIndex];
  const isSpecialist =
    remarkIndex > end &&
    (isLowerCase(remark) ? next.key === ',' : isFullName && endsDocument) &&
    isJobTitle(tokens, remarkIndex);
  // One word is only the given name in "Reed, Ann MD".
  const isGradedSurname = previous?.key !== ',' && isQualification(tokens, remarkIndex);
  return (
    isInSlashes ||
    isSpecialist ||
    isGradedSurname ||
    (isInitialed && hasType(remark, 'degree', ...STAFF_TYPES))
  );
}

/** Returns the names of staff that start outside `reservedIndexes`. */
export function findPeople(
  text: NormalizedText,
  reservedIndexes: ReservedIndexes,
): PersonMention[] {
  const { tokens } = text;
  return scanSpans(tokens, (start) => {
    if (isUntitledColleague(text, start)) return createPerson(text, { start, end: start + 1 });
    const nameStart = skipForward(tokens, start, MAX_TITLE_COUNT, isTitle);
    const isTitled = nameStart > start;
    const first = tokens[nameStart];
    const startsUntitledName =
      text.kind === 'scan' &&
      isCapitalized(first) &&
      (isUnknownWord(first) || isInitial(first) || isGivenName(first));
    if (reservedIndexes.has(nameStart) || !startsName(first) || !(isTitled || startsUntitledName))
      return undefined;
    const end = skipForward(
      tokens,
      nameStart + 1,
      MAX_NAME_LENGTH - 1,
      (_, index) => !reservedIndexes.has(index) && continuesName(text, index),
    );
    const isTrailingTitle =
      tokens[start - 1]?.key === ',' && tokens[nameStart]?.startsLine === true;
    return (isTitled ? !isTrailingTitle : isUntitledDoctor(tokens, { start, end }))
      ? createPerson(text, { start, end })
      : undefined;
  });
}
