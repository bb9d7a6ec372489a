import { isGivenName } from '@shared/redaction';
import { isNameWord, isTitle } from '../mentions/people/personNames';
import { isLabelKeyword, isLabelWord } from '../pairs/label';
import { skipBackward, skipForward, sliceSpan } from '../span';
import { hasType, isLowerCase, isNumericDate, isUnknownWord, MID_LINE, type Token } from '../token';

/** The tokens around a line break. `before` ends with the last token of the upper line. */
interface LineBreak {
  before: Token[];
  after: Token[];
}

const CONTEXT_LENGTH = 5;

function startsField({ after }: LineBreak): boolean {
  const end = after.findIndex(
    ({ key, startsCell }, index) => [':', '.', ','].includes(key) || (index > 0 && startsCell),
  );
  return after[end]?.key === ':';
}

/** "MUDr. Eva" above "Malá, PhD.", or "SURGEON: Priya" above "Rao, MD". */
function splitsName(lineBreak: LineBreak): boolean {
  const { before, after } = lineBreak;
  const [introducer, last] = [before.at(-2), before.at(-1)];
  const [first] = after;
  if (!first || !last || !isNameWord(first) || isLabelKeyword(first) || startsField(lineBreak))
    return false;

  if (
    !isNameWord(last) ||
    !(isTitle(introducer) || introducer?.key === ':' || last.key.length === 1)
  )
    return false;
  const nameEnd = skipForward(
    after,
    1,
    CONTEXT_LENGTH,
    (token, index) => token.separator === '-' || hasType(after[index - 1], 'nameParticle'),
  );
  const [next, second] = after.slice(nameEnd);
  const hasDegree = hasType(next?.key === ',' ? second : next, 'degree');
  if (!isTitle(introducer)) return hasDegree;
  const endsName = !next || next.kind === 'punctuation';
  const clues = [
    endsName,
    isGivenName(last),
    first.followsFullLine,
    isUnknownWord(first) && (next ? hasType(second, 'assistant', 'supervisor') : first.column > 0),
  ];
  return hasDegree || clues.filter(Boolean).length >= 2;
}

/** "1 h" above "15 min", or "74" above "minutes". */
function splitsDuration({ before, after: [first, second] }: LineBreak): boolean {
  const isTimeBelowDate =
    !second &&
    /^\d\d?:\d\d$/.test(first?.key ?? '') &&
    before.at(-2)?.key === ':' &&
    before.slice(-1).some(isNumericDate);
  if (isTimeBelowDate) return true;
  return hasType(before.at(-1), 'hourUnit') ||
    (hasType(before.at(-1), 'time') && before.length > 2) ||
    (before.slice(-2).some((word) => hasType(word, 'duration')) && isLowerCase(before.at(-1)))
    ? first?.kind === 'number' && hasType(second, 'minuteUnit')
    : before.at(-1)?.kind === 'number' &&
        isLowerCase(first) &&
        hasType(first, 'minuteUnit', 'hourUnit');
}

/** "DATE OF" above "SERVICE:", or "Duration" above "(min):". */
function splitsLabel({ before, after }: LineBreak): boolean {
  const [last, [first]] = [before.at(-1), after];
  const words = after.slice(
    0,
    Math.max(
      0,
      after.findIndex(({ key }) => key === ':'),
    ),
  );
  const isLabelEnd =
    words.length > 0 &&
    words.every(
      (word) => isLabelWord(word) || word.kind === 'punctuation' || hasType(word, 'minuteUnit'),
    );
  const isUnfinished = hasType(last, 'labelFiller', 'preoperative', 'postoperative');
  return (
    isLabelEnd &&
    isLabelWord(last) &&
    (isUnfinished
      ? (first?.followsFullLine === true || hasType(last, 'preposition')) &&
        (!hasType(last, 'preposition', 'conjunction') || isLabelWord(before.at(-2)))
      : first?.kind === 'punctuation')
  );
}

/** A label that ends a line of running text has its value on the next line. */
function splitsField(lineBreak: LineBreak): boolean {
  const { before } = lineBreak;
  const labelStart = skipBackward(before, before.length - 1, CONTEXT_LENGTH, isLabelWord);
  return (
    before.at(-1)?.key === ':' &&
    labelStart > 0 &&
    labelStart < before.length - 1 &&
    (before[labelStart - 1]?.key === '.' || lineBreak.after.length === 1) &&
    !startsField(lineBreak)
  );
}

/** The upper line ends with a word that cannot end a sentence. */
function splitsSentence(lineBreak: LineBreak): boolean {
  const last = lineBreak.before.at(-1);
  return (
    isLowerCase(last) &&
    !last?.text.endsWith('.') &&
    hasType(last, 'preposition', 'conjunction', 'article', 'reason', 'agentMarker') &&
    !startsField(lineBreak)
  );
}

/** Removes each line break inside a name, a duration or a label, and marks those inside a sentence. */
export function joinWrappedLines(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    if (!token.startsLine) return token;
    const nearby = sliceSpan(tokens, {
      start: index - CONTEXT_LENGTH,
      end: index + CONTEXT_LENGTH,
    });
    const lineBreak = {
      before: nearby.filter(({ lineIndex }) => lineIndex === token.lineIndex - 1),
      after: nearby.filter(({ lineIndex }) => lineIndex === token.lineIndex),
    };
    if ([splitsName, splitsDuration, splitsLabel, splitsField].some((splits) => splits(lineBreak)))
      return { ...token, ...MID_LINE };
    return splitsSentence(lineBreak) ? { ...token, startsBlock: false } : token;
  });
}
