import { capitalizeText } from '@shared/text';
import { createLabel, inferCategory, isLabelKeyword } from '../../pairs/label';
import { splitLines, type Line } from '../../pairs/lines';
import { sliceSpan, type Span } from '../../span';
import { hasType, includesKey, MID_LINE, type Token } from '../../token';
import { createColon } from './restoreDictatedColons';

const MAX_CAPTION_LENGTH = 7;
const MIN_VOTE_MARGIN = 2;

function isCaptionLine(tokens: Token[], line: Line | undefined): line is Line {
  const cells = line?.cells.map((cell) => sliceSpan(tokens, cell)) ?? [];
  const isValueWord = (word: Token): boolean =>
    word.kind === 'placeholder' ||
    /^(?:[:.]|\d.)/.test(word.key) ||
    hasType(word, 'title', 'narrative') ||
    (hasType(word, 'procedureName', 'condition') && !isLabelKeyword(word));
  return (
    cells.every((words) => words.length <= MAX_CAPTION_LENGTH && !words.some(isValueWord)) &&
    cells.filter((words) => words.some(isLabelKeyword)).length * 2 >= Math.max(1, cells.length)
  );
}

/** Returns the number of `captions` whose cell of `values` has content of their category. */
function countMatches(tokens: Token[], captions: Line, values: Line | undefined): number {
  if (values?.cells.length !== captions.cells.length) return 0;
  return values.cells.filter((value, index) => {
    const caption = captions.cells[index];
    return caption && createLabel(tokens, caption, true).category === inferCategory(tokens, value);
  }).length;
}

function createField(tokens: Token[], caption: Span, value: Span): Token[] {
  const [first, ...others] = sliceSpan(tokens, value);
  const isEnclosed = tokens[caption.start]?.key === '(' && tokens[caption.end - 1]?.key === ')';
  const [head, ...words] = sliceSpan(tokens, caption).slice(...(isEnclosed ? [1, -1] : []));
  if (!first || !head) return sliceSpan(tokens, value);
  const { lineIndex, startsLine } = first;

  return [
    {
      ...head,
      text: capitalizeText(head.text),
      lineIndex,
      startsLine,
      startsCell: true,
      startsBlock: true,
    },
    ...[...words, createColon(head), first, ...others].map((token) => ({
      ...token,
      ...MID_LINE,
      lineIndex,
    })),
  ];
}

/** On a form whose captions are printed below their values, turns each caption into a label. */
export function moveCaptions(tokens: Token[]): Token[] {
  const lines = splitLines(tokens, []);
  const areCaptions = lines.map((line) => isCaptionLine(tokens, line));
  const voteMargin = lines.reduce(
    (margin, line, index) =>
      areCaptions[index]
        ? margin +
          countMatches(tokens, line, lines[index - 1]) -
          countMatches(tokens, line, lines[index + 1])
        : margin,
    0,
  );
  if (voteMargin < MIN_VOTE_MARGIN) return tokens;
  const areCaptioned = lines.map(
    (line, index) =>
      !areCaptions[index] &&
      areCaptions[index + 1] &&
      line.cells.length === lines[index + 1]?.cells.length &&
      !includesKey(sliceSpan(tokens, line), ':'),
  );
  return lines.flatMap((line, index) => {
    if (areCaptioned[index - 1]) return [];
    if (!areCaptioned[index]) return sliceSpan(tokens, line);
    return line.cells.flatMap((value, column) =>
      createField(tokens, lines[index + 1]?.cells[column] ?? value, value),
    );
  });
}
