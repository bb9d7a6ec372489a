import { capitalizeText } from '@shared/text';
import { toNominativeName, type NameAgreement } from '../morphology/personalNames';
import {
  hasType,
  isCapitalized,
  isClauseSeparator,
  isLowerCase,
  isUnknownWord,
  isUpperCase,
  joinTokens,
  scanSpans,
  skipBackward,
  skipForward,
  sliceSpan,
  type Span,
  type Token,
} from '../token';
import type { NormalizedText, ReservedIndexes } from '../types';
import type { TermType } from '../vocabulary/types';
import { isGivenName } from '@shared/redaction';
import { isLabelKeyword } from '../pairs/label';

export interface PersonMention extends Span {
  /** In the nominative, with its written titles. */
  name: string;
  /** The name is in a case other than the nominative, so it is not the subject of a verb. */
  isOblique: boolean;
}

const MEDICAL_DEGREE = /^(?:M\.?D|D\.?O|DPM|DDS|DMD|M[UD]Dr)\.?$/;
const TRAINING_GRADE = /^(?:[SC]T\d|IMT\d|SpR)$/;
const MAX_TITLE_COUNT = 4;
const MAX_NAME_LENGTH = 4;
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
  if (hasType(token, 'nameParticle')) return token.text !== 'ST';
  return /^(?:[dl0]')?\p{Lu}/u.test(token.text) && !hasType(token, 'degree', ...STAFF_TYPES);
}

export function isTitle(token: Token | undefined): boolean {
  return hasType(token, 'title', 'spokenTitle');
}

function getAgreement(titles: Token[]): NameAgreement {
  const title = titles.findLast((token) => hasType(token, 'spokenTitle'));
  if (!title) return 'unknown';
  if (hasType(title, 'nominativeTitle')) return 'nominative';
  return /(?:k[eouy]|kou|ce|yn\w+)$/.test(title.key) ? 'obliqueFeminine' : 'obliqueMasculine';
}

/** `span` holds any titles, then the name. */
export function createPerson({ tokens, language }: NormalizedText, span: Span): PersonMention {
  const titles = sliceSpan(tokens, span).filter(isTitle);
  const nameTokens = tokens.slice(span.start + titles.length, span.end);
  const written = joinTokens(
    nameTokens.map((token) =>
      hasType(token, 'nameParticle') ? token : { ...token, text: capitalizeText(token.text) },
    ),
  );
  const agreement = language === 'en' ? 'nominative' : getAgreement(titles);
  const name = toNominativeName(written.replace(/'s$/, '').split(' '), agreement).join(' ');
  const writtenTitles = titles.filter((token) => hasType(token, 'title'));
  return {
    ...span,
    name: [...writtenTitles.map((token) => capitalizeText(token.text)), name].join(' '),
    isOblique: agreement.startsWith('oblique') || name !== written,
  };
}

/** Returns whether `token` can be the first word of a name after a title. */
export function startsName(token: Token | undefined): boolean {
  if (token?.kind !== 'word') return token?.kind === 'number' && isCapitalized(token);
  if (isCapitalized(token)) return isNameWord(token) && token.text !== 'I';
  const isOrdinaryWord = token.types.every(
    (type) => type === 'modifier' || type === 'nameParticle',
  );
  return (
    isOrdinaryWord ||
    (/(?:[áý]|ov[aeiou]+j?)$/.test(token.text) &&
      token.key.length > 3 &&
      !hasType(token, 'stopWord'))
  );
}

function continuesName(tokens: Token[], index: number): boolean {
  const [title, previous, token, next] = tokens.slice(index - 2, index + 2);
  const isWrappedSurname =
    isTitle(title) &&
    token?.lineIndex === (previous?.lineIndex ?? 0) + 1 &&
    next?.startsLine !== false;
  if (token?.kind !== 'word' || (token.startsBlock && !isWrappedSurname)) return false;
  if (token.separator === '-' || hasType(previous, 'nameParticle')) return true;
  if (!isNameWord(token)) return false;
  if (/^\p{Lu}\.$/u.test(token.text) || previous?.key.length === 1) return true;
  if (isTitle(title) && isGivenName(previous) && !isLabelKeyword(token)) return true;
  const isAcronym = isUpperCase(token) && !isUpperCase(previous);
  return isUnknownWord(token) ? !isAcronym : hasType(token, 'nameParticle', 'modifier');
}

/** "asistoval som kováčovi", "s Novákom": the case ending marks a surname without a title. */
function isUntitledColleague({ tokens, kind, language }: NormalizedText, index: number): boolean {
  const token = tokens[index];
  if (kind !== 'voice' || language === 'en' || !token || !isUnknownWord(token)) return false;
  const introducer = tokens[index - (hasType(tokens[index - 1], 'firstPersonAuxiliary') ? 2 : 1)];
  if (hasType(introducer, 'assistant')) return /(?:ovi|ovej|ové|ému)$/.test(token.text);
  const isEponym =
    hasType(tokens[index + 1], 'procedureName', 'procedureAction', 'condition', 'modifier') &&
    token.key.endsWith('ovou');
  return (
    hasType(introducer, 'companion') &&
    /^\p{Lu}\p{Ll}+(?:om|em|ým|ovou)$/u.test(token.text) &&
    !isEponym
  );
}

/** "Priya Rao, MD", "Novák, traumatológ", "Okafor ST5", or the name below "Kind regards". */
function isUntitledDoctor(tokens: Token[], { start, end }: Span): boolean {
  const [previous, next] = [tokens[start - 1], tokens[end]];
  if (next?.startsLine !== false) {
    const closing = tokens[skipBackward(tokens, start, 1, ({ key }) => key === ',') - 1];
    return end > start + 1 && tokens[start]?.startsLine === true && hasType(closing, 'closing');
  }
  const qualification = [',', '('].includes(next.key) ? tokens[end + 1] : next;
  if (end > start + 1 && MEDICAL_DEGREE.test(qualification?.text ?? '')) return true;
  const startsClause = tokens[start]?.startsCell === true || isClauseSeparator(previous);
  const isSpecialist =
    next.key === ',' &&
    isLowerCase(qualification) &&
    hasType(qualification, 'doctor', 'operator') &&
    !/la?$/.test(qualification?.key ?? '');
  return (
    startsClause &&
    !isUpperCase(tokens[end - 1]) &&
    (isSpecialist || TRAINING_GRADE.test(qualification?.text ?? ''))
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
    if (reservedIndexes.has(nameStart) || !startsName(tokens[nameStart])) return undefined;
    if (
      !isTitled &&
      (text.kind === 'voice' || !isCapitalized(tokens[start]) || !isUnknownWord(tokens[start]))
    )
      return undefined;
    const end = skipForward(
      tokens,
      nameStart + 1,
      MAX_NAME_LENGTH - 1,
      (_, index) => !reservedIndexes.has(index) && continuesName(tokens, index),
    );
    const isTrailingTitle =
      tokens[start - 1]?.key === ',' && tokens[nameStart]?.startsLine === true;
    return (isTitled ? !isTrailingTitle : isUntitledDoctor(tokens, { start, end }))
      ? createPerson(text, { start, end })
      : undefined;
  });
}
