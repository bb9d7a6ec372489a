import { isGivenName } from '@shared/redaction';
import { isNameWord, isTitle } from '../../mentions/people/personNames';
import { isLabelKeyword } from '../../pairs/label';
import { skipForward, sliceSpan } from '../../span';
import {
  hasType,
  includesType,
  isLowerCase,
  isUnknownWord,
  MID_LINE,
  type Token,
} from '../../token';
import { isTimeUnit } from '../../wordClasses';

/** The tokens around a line break. `before` ends with the last token of the upper line. */
interface LineBreak {
  before: Token[];
  after: Token[];
}

const CONTEXT_LENGTH = 5;

function precedesField({ after }: LineBreak): boolean {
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
  if (!first || !last || !isNameWord(last) || !isNameWord(first)) return false;
  const isOpenName = isTitle(introducer) || introducer?.key === ':' || last.key.length === 1;
  if (!isOpenName || isLabelKeyword(first) || precedesField(lineBreak)) return false;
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
  const cues = [
    endsName,
    isGivenName(last),
    first.followsFullLine,
    isUnknownWord(first) && (next ? hasType(second, 'assistant', 'supervisor') : first.column > 0),
  ];
  return hasDegree || cues.filter(Boolean).length >= 2;
}

/** "1 h" above "15 min", or "74" above "minutes". */
function splitsDuration({ before, after: [first, second] }: LineBreak): boolean {
  const last = before.at(-1);
  if (last?.kind === 'number') return isLowerCase(first) && isTimeUnit(first);
  const expectsMinutes =
    hasType(last, 'hourUnit') ||
    (hasType(last, 'time') && before.length > 2) ||
    (includesType(before.slice(-2), 'duration') && isLowerCase(last));
  return expectsMinutes && first?.kind === 'number' && hasType(second, 'minuteUnit');
}

/** The upper line ends with a word that cannot end a sentence. */
function splitsSentence(lineBreak: LineBreak): boolean {
  const last = lineBreak.before.at(-1);
  return (
    isLowerCase(last) &&
    !last?.text.endsWith('.') &&
    hasType(last, 'preposition', 'conjunction', 'article', 'reason', 'agentMarker') &&
    !precedesField(lineBreak)
  );
}

/** Removes each line break inside a name or a duration, and marks those inside a sentence. */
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
    if (splitsName(lineBreak) || splitsDuration(lineBreak)) return { ...token, ...MID_LINE };
    return splitsSentence(lineBreak) ? { ...token, startsBlock: false } : token;
  });
}
