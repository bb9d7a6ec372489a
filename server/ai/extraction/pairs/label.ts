import { skipForward, sliceSpan, type Span } from '../span';
import { hasKey, hasType, includesType, type Token } from '../token';
import { en } from '../vocabulary/en';
import type { TermType } from '../vocabulary/types';

export type LabelCategory = 'diagnosis' | 'timing' | 'staff' | 'procedure' | 'other';

export interface Label extends Span {
  category: LabelCategory;
  /** The types of all its words. */
  types: TermType[];
  hasUnknownWord: boolean;
  /** A colon, a dash, a column gap or the end of the line follows the label. */
  isDelimited: boolean;
}

export const MAX_LABEL_LENGTH = 7;
export const MAX_REMARK_LENGTH = 6;
const LABEL_TYPES = Object.keys(en.labels) as TermType[];

/** The types of the words that name a field by themselves. */
export const FIELD_TYPES: TermType[] = [
  ...(['date', 'time', 'duration', 'start', 'end'] as const),
  ...(['procedure', 'diagnosis', 'indication', 'secondary'] as const),
  ...(['operator', 'doctor', 'assistant', 'anaesthetist', 'otherStaff'] as const),
];

export const DIAGNOSIS_LABEL_TYPES: TermType[] = ['diagnosis', 'indication', 'conclusion'];

/** The first category with a type that the label has applies. */
const CATEGORY_TYPES: [LabelCategory, TermType[]][] = [
  ['timing', ['date', 'time', 'start', 'end', 'from', 'minuteUnit']],
  ['diagnosis', DIAGNOSIS_LABEL_TYPES],
  ['timing', ['duration']],
  ['staff', ['assistant', 'team', 'doctor', 'seniorDoctor', 'supervisor', 'otherStaff']],
  ['staff', ['signature', 'agentMarker']],
  ['other', ['otherLabel', 'document', 'documentEvent', 'preoperative', 'postoperative']],
  ['staff', ['operator']],
  ['procedure', ['procedure', 'method']],
  ['staff', ['anaesthetist', 'performed']],
];

export function isClinicalCategory(category: LabelCategory | undefined): boolean {
  return category === 'procedure' || category === 'diagnosis';
}

export function isLabelWord(token: Pick<Token, 'types'> | undefined): boolean {
  return hasType(token, ...LABEL_TYPES);
}

/** Returns whether `types` include that of a label word with a meaning of its own. */
export function isLabelKeyword({ types }: Pick<Token, 'types'>): boolean {
  return types.some((type) => type !== 'labelFiller' && LABEL_TYPES.includes(type));
}

/** "1. asistent", "II. asistence", "Assistant 2". */
export function isRank(token: Token): boolean {
  return (token.value !== undefined && token.value <= 3) || /^i{1,3}$/.test(token.key);
}

export function isLabelPart(token: Token): boolean {
  const isOrdinalRank = isRank(token) && (token.isOrdinal === true || token.kind === 'word');
  return isLabelWord(token) || isOrdinalRank || hasKey(token, '/', '&') || token.separator === '-';
}

/** Returns the index after a qualifier that ends a heading ("at operation"), or else `start`. */
export function skipQualifier(tokens: Token[], start: number): number {
  if (!hasType(tokens[start - 1], 'diagnosis') || !hasType(tokens[start], 'at', 'offset'))
    return start;
  const end = skipForward(tokens, start + 1, 2, (token) => !token.startsCell && isLabelWord(token));
  return tokens[end]?.startsCell && !tokens[start]?.startsCell ? end : start;
}

/** Returns the category of label that the content of `value` suits, if it shows one. */
export function inferCategory(tokens: Token[], value: Span): LabelCategory | undefined {
  const words = sliceSpan(tokens, value);
  if (words.some((word) => word.kind === 'placeholder')) return 'other';
  if (includesType(words, 'title', 'degree')) return 'staff';
  if (includesType(words, 'procedureName', 'procedureAction')) return 'procedure';
  if (includesType(words, 'condition')) return 'diagnosis';
  return /^\d/.test(words[0]?.key ?? '') ? 'timing' : undefined;
}

/** "For:" and "Léčena pro:", but not "Planned again for:". */
function isReasonLabel(words: Token[]): boolean {
  const last = words.findLast(({ key }) => key !== ':');
  const otherTypes = ['planned', 'document', 'otherLabel', 'time', 'duration', 'date'] as const;
  return hasType(last, 'reason') && !includesType(words.slice(0, -2), ...otherTypes);
}

export function createLabel(tokens: Token[], span: Span, isDelimited: boolean): Label {
  const allWords = sliceSpan(tokens, span);
  const remarkIndex = allWords.findIndex((token) => token.key === '(');
  const words = remarkIndex > 0 ? allWords.slice(0, remarkIndex) : allWords;
  const isReason = isReasonLabel(words);
  const [category = isReason ? 'diagnosis' : 'other'] =
    CATEGORY_TYPES.find(([, types]) => includesType(words, ...types)) ?? [];
  return {
    start: span.start,
    end: span.end,
    category,
    // "Last" dates an event in a sentence ("last Monday"), but marks a past one in a label.
    types: allWords.flatMap((word) => {
      if (isReason) return ['indication'];
      return hasType(word, 'previous') ? ['past'] : word.types;
    }),
    hasUnknownWord: words.some(
      (word) =>
        word.kind === 'word' &&
        !/^(?:..?|[ivx]+)$/.test(word.key) &&
        !isLabelWord(word) &&
        !hasType(word, 'minuteUnit', 'reason'),
    ),
    isDelimited,
  };
}

/** Returns whether the first clinical term of `words` suits a label of `category`. */
export function namesTerm(words: Token[], category: LabelCategory): boolean {
  const terms = words.filter((token) =>
    hasType(token, 'procedureName', 'procedureAction', 'condition', 'past'),
  );
  return category === 'diagnosis'
    ? hasType(terms[0], 'condition', 'past')
    : includesType(terms, 'procedureName', 'procedureAction');
}
