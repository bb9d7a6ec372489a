import { isGivenName } from '@shared/redaction';
import { capitalizeText } from '@shared/text';
import { toNominativeName, type NameAgreement } from '../../morphology/nominativeNames';
import { isLabelKeyword } from '../../pairs/label';
import { sliceSpan, type Span } from '../../span';
import {
  hasType,
  isCapitalized,
  isUnknownWord,
  isUpperCase,
  joinTokens,
  type Token,
} from '../../token';
import type { NormalizedText } from '../../types';
import type { TermType } from '../../vocabulary/types';
import { hasEnding, hasSpelling } from '../../wordClasses';

export interface PersonName {
  /** In the nominative, with its written titles. */
  name: string;
  /** The titles and the name as the text has them. */
  words: Token[];
}

export interface PersonMention extends Span, PersonName {
  /** The name is in a case other than the nominative, so it is not the subject of a verb. */
  isOblique: boolean;
}

export const MAX_TITLE_COUNT = 4;
export const MAX_NAME_LENGTH = 4;
const MAX_WRAP_OFFSET = 30;
export const STAFF_TYPES: TermType[] = [
  'title',
  'spokenTitle',
  'operator',
  'assistant',
  'anaesthetist',
  'supervisor',
  'otherStaff',
  'doctor',
  'seniorDoctor',
];

/** Returns whether the capitalized `token` can be a part of a name. Surnames are often words. */
export function isNameWord(token: Token): boolean {
  if (
    token.kind !== 'word' ||
    /\d/.test(token.key.replace(/(?<=\p{L}{3})\d(?=\p{L})|(?<=^[ae])1$/u, ''))
  )
    return false;
  if (hasType(token, 'nameParticle')) return !hasSpelling(token, 'degree');
  return /^(?:[dl0]')?\p{Lu}/u.test(token.text) && !hasType(token, 'degree', ...STAFF_TYPES);
}

/** An anatomical stem may match a surname: "žil*" and "Žilinčík". */
export function hasOnlyNameTypes({ types }: Token): boolean {
  return types.every((type) => type === 'modifier' || type === 'nameParticle');
}

export function isTitle(token: Token | undefined): boolean {
  return hasType(token, 'title', 'spokenTitle');
}

export function isInitial(token: Token | undefined): boolean {
  return /^\p{Lu}\.$/u.test(token?.text ?? '');
}

export function isAcronym(token: Token): boolean {
  return /^(?!I+$)[A-Z]{2,3}$/.test(token.text);
}

/** Returns whether the word at `index` is a degree or the next field: "Ann Reed ACCS", "Ann Reed Ward 4". */
export function followsCompleteName(tokens: Token[], index: number): boolean {
  const [first, previous, token, next] = [-2, -1, 0, 1].map((offset) => tokens[index + offset]);
  if (!previous || !token || token.separator === '-' || isGivenName(token)) return false;
  // The first cell of the next row, which may hold the patient, does not continue the last column.
  const isJoinedLine = !token.startsLine && token.lineIndex > previous.lineIndex;
  const isInRow = [first, next].some((word) => word?.startsCell && !word.startsLine);
  const isFarLeft = token.column > 0 && previous.column - token.column > MAX_WRAP_OFFSET;
  if (isJoinedLine && isInRow && isFarLeft) return true;
  const isFullWord = (word: Token | undefined): boolean =>
    word !== undefined && isNameWord(word) && word.key.length > 1 && !hasType(word, 'nameParticle');
  const hasSurname =
    hasEnding(previous, 'feminineSurname') ||
    (isFullWord(first) && isFullWord(previous) && !isGivenName(previous));
  if (isLabelKeyword(token) || hasType(token, 'urgency')) return hasSurname;
  return isAcronym(token) && !isUpperCase(previous) && (hasSurname || !isUnknownWord(token));
}

function getAgreement(titles: Token[]): NameAgreement {
  const title = titles.findLast((token) => hasType(token, 'spokenTitle'));
  if (!title) return 'unknown';
  if (hasType(title, 'nominativeTitle')) return 'nominative';
  return hasEnding(title, 'obliqueFeminineTitle') ? 'obliqueFeminine' : 'obliqueMasculine';
}

/** `span` holds any titles, then the name. */
export function createPerson(
  { tokens, language, kind }: NormalizedText,
  span: Span,
): PersonMention {
  const titles = sliceSpan(tokens, span).filter(isTitle);
  const nameTokens = tokens.slice(span.start + titles.length, span.end);
  const written = joinTokens(
    nameTokens.map((token) =>
      hasType(token, 'nameParticle') ? token : { ...token, text: capitalizeText(token.text) },
    ),
  );
  // A signature or a field is in the nominative, whatever its ending: "MUDr. Salem".
  const next = tokens[span.end];
  const isField =
    kind === 'scan' &&
    (next?.startsCell !== false || next.key === ',') &&
    (tokens[span.start]?.startsBlock || tokens[span.start - 1]?.key === ':');
  const agreement = language === 'en' || isField ? 'nominative' : getAgreement(titles);
  const name = toNominativeName(written.replace(/'s$/, '').split(' '), agreement).join(' ');
  const writtenTitles = titles.filter((token) => hasType(token, 'title'));
  return {
    ...span,
    name: [...writtenTitles.map(({ text }) => (isField ? text : capitalizeText(text))), name].join(
      ' ',
    ),
    words: sliceSpan(tokens, span),
    isOblique: agreement.startsWith('oblique') || name !== written,
  };
}

/** Returns whether `token` can be the first word of a name after a title. */
export function startsName(token: Token | undefined): boolean {
  if (token?.kind !== 'word') return token?.kind === 'number' && isCapitalized(token);
  if (isCapitalized(token)) return isNameWord(token) && !hasSpelling(token, 'subjectPronoun');
  return (
    hasOnlyNameTypes(token) ||
    (hasEnding(token, 'adjectivalSurname') && token.key.length > 3 && !hasType(token, 'stopWord'))
  );
}
