import { toKey } from '../lexicon/phraseList';
import { getEndColumn, hasOpenParenthesis, includesKey, isLowerCase, type Token } from '../token';
import { insertWords } from './text/repairs';

const PLACEHOLDER = /\[[A-Z]{2,12}\](?:'s)?/;
const NUMBER = insertWords(/\d{1,4}-\d\d?-\d{2,4}\b|\d+(?:[.,:/]\d+)*(?:<ordinalSuffix>\b)?/);
const WORD = /[A-Z]\d\d\.\d+|[A-Z][A-Za-z]:YAG|\p{L}[\p{L}\p{M}\d]*(?:'\p{L}+)?/u;
const TOKEN = new RegExp(`(${PLACEHOLDER.source})|(${NUMBER.source})|(${WORD.source})|\\S`, 'gu');
const PLAIN_NUMBER = /^(\d+(?:[.,]\d+)?)([a-z]{2})?$/i;
const TIMESTAMP = /^\d\d?[:./]?\d\d/;
const MAX_REMARK_LENGTH = 4;
const MIN_COLUMN_GAP = 2;
/** A line of this length is full on a page of any width. */
const FULL_LINE_LENGTH = 60;
const MIN_PAGE_WIDTH = 28;
const MIN_FULL_LINE_SHARE = 0.78;

interface TokenizerOptions {
  abbreviations: ReadonlySet<string>;
  /** Sentences start with a capital letter, so a period before lower case ends an abbreviation. */
  hasSentenceCase: boolean;
}

function getTokenKind([, placeholder, number, word]: RegExpExecArray): Token['kind'] {
  if (placeholder) return 'placeholder';
  if (number) return 'number';
  return word ? 'word' : 'punctuation';
}

/** Returns whether the period between `token` and `following` is a part of `token`. */
function includesPeriod(token: Token, following: string, options: TokenizerOptions): boolean {
  if (token.kind === 'number') {
    const isDayAndMonth = /^\d\d?\.\d\d?$/.test(token.text);
    return isDayAndMonth || (/^\d\d?$/.test(token.text) && /^ *[-,]? ?[\p{L}\d]/u.test(following));
  }
  if (token.kind !== 'word' || token.text.endsWith('.')) return false;
  if (/^(?:.|[ivx]{2,4})$/.test(token.key) || options.abbreviations.has(token.key)) return true;
  if (/^[\p{Ll}\d:)]/u.test(following)) return true;
  return options.hasSentenceCase && /^,? \p{Ll}/u.test(following);
}

/** No sentence ends after the first words of a remark: "(kreat. 118)". */
function isInRemark(tokens: Token[]): boolean {
  return isLowerCase(tokens.at(-1)) && hasOpenParenthesis(tokens.slice(-MAX_REMARK_LENGTH));
}

function tokenizeLine(line: string, lineIndex: number, options: TokenizerOptions): Token[] {
  const tokens: Token[] = [];
  for (const match of line.matchAll(TOKEN)) {
    const { 0: text, index: column } = match;
    const previous = tokens.at(-1);
    const gap = line.slice(previous ? previous.column + previous.text.length : 0, column);
    const following = line.slice(column + text.length, column + text.length + 4);
    if (previous && gap === '') {
      if (text === '-' && previous.kind === 'word' && /^[\p{L}\d]/u.test(following)) continue;
      if (text === '.' && (includesPeriod(previous, following, options) || isInRemark(tokens))) {
        previous.text += text;
        previous.isOrdinal = previous.kind === 'number';
        continue;
      }
    }
    const kind = getTokenKind(match);
    const [, digits, suffix] = PLAIN_NUMBER.exec(text) ?? [];
    // Typists put two spaces after punctuation.
    const minGap = MIN_COLUMN_GAP + (/[.,:]$/.test(previous?.text.slice(-1) ?? '') ? 1 : 0);
    const startsCell = !previous || (gap.length >= minGap && text !== ':');
    tokens.push({
      kind,
      text,
      key: kind === 'word' ? toKey(text) : text,
      separator: previous && (gap === '' || gap === '-') ? gap : ' ',
      lineIndex,
      column,
      startsLine: !previous,
      startsCell,
      startsBlock: startsCell,
      types: [],
      value: digits ? Number(digits.replace(',', '.')) : undefined,
      isOrdinal: suffix !== undefined,
    });
  }
  return tokens;
}

function measureLine(line: Token[]): number {
  return getEndColumn(line.at(-1));
}

/** Returns the ninth decile of the line lengths. The longest line may be a fax header. */
function estimatePageWidth(lines: Token[][]): number {
  const lengths = lines.map(measureLine).sort((first, second) => second - first);
  return Math.max(
    MIN_PAGE_WIDTH,
    lengths[Math.floor(lengths.length / 10)] ?? 0,
    (lengths[0] ?? 0) / 2,
  );
}

/** Returns whether `line` continues the running text of `previousLine`. */
function isWrapped(previousLine: Token[], line: Token[]): boolean {
  const startsWithField = line
    .slice(0, 4)
    .some((token, index) => token.key === ':' || (index > 0 && token.startsCell));
  const isLogEntry = [previousLine, line].every(([first]) => TIMESTAMP.test(first?.key ?? ''));
  if (previousLine.length === 0 || startsWithField || isLogEntry) return false;
  if (isLowerCase(line[0]) || hasOpenParenthesis(previousLine)) return true;
  // The last sentence of the line above, or what follows its label.
  const tail = previousLine.slice(previousLine.findLastIndex(({ key }) => key === ':') + 1);
  const lowerCaseCount = tail.filter(isLowerCase).length;
  const isProse =
    lowerCaseCount * 3 > tail.filter(({ kind }) => kind === 'word').length &&
    (tail.length === previousLine.length || includesKey(tail, '.'));
  // A short line that ends no sentence is a heading or a signature.
  const isRunningText =
    measureLine(line) >=
      Math.min(FULL_LINE_LENGTH, measureLine(previousLine) * MIN_FULL_LINE_SHARE) ||
    includesKey(line, '.') ||
    line.at(-1)?.text.endsWith('.') === true;
  const followsFullLine =
    line[0]?.followsFullLine === true || measureLine(previousLine) >= FULL_LINE_LENGTH;
  return isProse && followsFullLine && isRunningText;
}

export function tokenizeText(text: string, options: TokenizerOptions): Token[] {
  const lines = text.split('\n').map((line, lineIndex) => tokenizeLine(line, lineIndex, options));
  const fullLineLength = MIN_FULL_LINE_SHARE * estimatePageWidth(lines);
  lines.forEach((line, index) => {
    const [[first], previousLine = []] = [line, lines[index - 1]];
    if (!first) return;
    first.followsFullLine = measureLine(previousLine) + 1 + first.text.length >= fullLineLength;
    first.startsBlock = !isWrapped(previousLine, line);
  });
  return lines.flat();
}
