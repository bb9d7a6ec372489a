import { readDate } from '../parsing/dates';
import { hasNonPatientLabel } from '../parsing/fields';
import { isFollowedByColon, isUpperCase, type Token } from '../parsing/tokens';
import { EPONYMS } from '../vocabulary/eponyms';
import { CLINICAL_WORDS } from '../vocabulary/medicalTerms';
import { SHORT_NAMES, SURNAME_SHAPES } from '../vocabulary/people';
import { isGivenName, isUnambiguousGivenName } from './inflection';
import type { NameCandidate } from './nameCandidates';
import { isAbbreviation, isInitial, isPossibleProperNoun, isUnlistedWord } from './nameWords';

export function hasNameShape({ tokens }: NameCandidate): boolean {
  return tokens.some((token) => isGivenName(token) || SURNAME_SHAPES.hasWord(token));
}

export function isFullName({ tokens }: NameCandidate): boolean {
  return tokens.filter((token) => !isInitial(token)).length > 1 && tokens.some(isGivenName);
}

/** Matches `p.`, `pí` and `sl.`, whose keys are ambiguous, but not `st. p.`, status post. */
function followsShortHonorific({ gap, previous }: Token): boolean {
  if (previous?.text === 'p') return gap === '. ' && !previous.gap.includes('.');
  return /^([Ss][l1]\.|(pi|[Pp]í)\.?) $/.test(`${previous?.text}${gap}`);
}

/** Matches the rest of a heading, the time after a label, and the date after a town. */
function precedesNonPersonalText({ next }: Token): boolean {
  if (!next || next.isLineStart) return false;
  if (next.type === 'word') return next.gap === ' ' && next.isCapitalized && !next.label;
  return next.next?.gap === ':' || (next.gap === ', ' && readDate(next) !== undefined);
}

/**
 * Matches a given name, or several capitalized words that no vocabulary lists. A run in upper case
 * must fill its cell.
 */
export function isUnexplainedName({ tokens, first, last }: NameCandidate): boolean {
  const { next } = last;
  const isOneWord = tokens.slice(1).every(({ gap }) => gap === '-');
  if (!first.isCapitalized || hasNonPatientLabel(first)) return false;
  const words = tokens.filter((token) => !SHORT_NAMES.hasWord(token) && !isInitial(token));
  // After a first name, an eponym is a surname like any other.
  const areUnlisted = words.every(
    (word, index) => isUnlistedWord(word) || (index > 0 && !isOneWord && EPONYMS.hasWord(word)),
  );
  if (isFollowedByColon(last) || !areUnlisted || !words.some(isPossibleProperNoun)) return false;
  const fillsCell = (first.isCellStart || first.gap.includes(':')) && next?.gap !== ' ';
  if (isOneWord)
    return (
      !isUpperCase(first) &&
      (followsShortHonorific(first) ||
        (first.gap === ' ' && isGivenName(first)) ||
        ((first.isCellStart || /[.:]/.test(first.gap)) && isUnambiguousGivenName(first)))
    );
  if (last.gap === '^') return true;
  if (precedesNonPersonalText(last) || words.every(isAbbreviation)) return false;
  return fillsCell || words.filter((word) => !isUpperCase(word)).length > 1;
}

/** Matches a cell such as `HRAŠKOVÁ Svetlana`, whose given name is not in the tables. */
export function isStandaloneName(name: NameCandidate): boolean {
  const { tokens, start, first, last } = name;
  if (tokens.length !== 2 || !start.isCellStart || last.next?.gap === ' ') return false;
  if (isFollowedByColon(last) || tokens.some(CLINICAL_WORDS.hasWord)) return false;
  const hasUpperCaseSurname =
    isUpperCase(first) !== isUpperCase(last) && tokens.every(({ text }) => text.length > 4);
  return hasUpperCaseSurname || hasNameShape(name) || last.next?.identifier === 'address';
}
