import type { Lexicon } from '../../lexicon/lexicon';
import { findLines, sliceSpan } from '../../span';
import {
  hasKey,
  hasType,
  includesKey,
  isRomanOrdinal,
  isUnknownWord,
  isUpperCase,
  type Token,
} from '../../token';
import { hasSpelling, isConnective, isNarrative } from '../../wordClasses';
import { tokenizeText } from '../tokenize';
import { findNameWords } from './findNameWords';

const MIN_PROSE_WORD_COUNT = 7;
const MAX_COLON_INDEX = 4;
const MAX_DEGREE_LENGTH = 5;

/** Matches two letters, a code, a Roman numeral and a word without a vowel. */
const ACRONYM_SHAPE = /^..?$|^(?=.{1,5}$).*\d|^[IVX]+\.?$|^[BCDFGHJ-NP-TV-XZ]{2,5}$/;

function isAlwaysUpperCase(token: Token, { procedureAcronyms }: Lexicon): boolean {
  const { key, text } = token;
  if (
    hasSpelling(token, 'subjectPronoun') ||
    hasSpelling(token, 'imaging') ||
    isRomanOrdinal(token)
  )
    return true;
  if (isConnective(token)) return false;
  return (
    procedureAcronyms.has(key) ||
    (hasType(token, 'degree') && key.length <= MAX_DEGREE_LENGTH) ||
    (isUnknownWord(token) && ACRONYM_SHAPE.test(text))
  );
}

function isProseLine(line: Token[]): boolean {
  const words = line.filter(({ kind }) => kind === 'word');
  const hasColumns = line.slice(1).some(({ startsCell }) => startsCell);
  if (words.length < MIN_PROSE_WORD_COUNT || hasColumns) return false;
  const hasLabel = includesKey(line.slice(0, MAX_COLON_INDEX + 1), ':');
  return !hasLabel || isNarrative(words) || includesKey(line, '.');
}

/** Matches the short last line of a paragraph. */
function completesSentence(line: Token[], previousLine: Token[]): boolean {
  const isOpen = isProseLine(previousLine) && !hasKey(previousLine.at(-1), '.');
  const firstDelimiter = line.find((token) => hasKey(token, '.', ':'));
  return isOpen && hasKey(firstDelimiter, '.');
}

function listProseTokens(tokens: Token[]): Token[] {
  const lines = findLines(tokens).map((span) => sliceSpan(tokens, span));
  return lines
    .filter((line, index) => isProseLine(line) || completesSentence(line, lines[index - 1] ?? []))
    .flat();
}

function startsSentence(token: Token, previous: Token | undefined): boolean {
  if (!previous || token.lineIndex > previous.lineIndex + 1) return true;
  const followsItemNumber = previous.startsLine && previous.isOrdinal === true;
  const followsShortLine = token.startsLine && !token.followsFullLine && !isConnective(previous);
  return hasKey(previous, '.', ':', '!', '?') || followsItemNumber || followsShortLine;
}

/**
 * Gives the running text of an upper-case report its usual letter case, by which later steps find
 * names, acronyms and wrapped sentences. Fields and headings need none, and stay as they are.
 */
export function restoreLetterCase(text: string, lexicon: Lexicon): string {
  const { abbreviations, phrases } = lexicon;
  const tokens = tokenizeText(text, { abbreviations, hasSentenceCase: false });
  for (const match of phrases.findMatches(tokens)) {
    for (const token of sliceSpan(tokens, match)) token.types = match.types;
  }
  const nameWords = findNameWords(tokens);
  const lines = text.split('\n').map((line) => line.split(''));
  listProseTokens(tokens).forEach((token, index, proseTokens) => {
    const isName = nameWords.has(token);
    if (!isUpperCase(token) || (!isName && isAlwaysUpperCase(token, lexicon))) return;
    const keepsInitial = isName || startsSentence(token, proseTokens[index - 1]);
    const characters = lines[token.lineIndex] ?? [];
    for (let offset = keepsInitial ? 1 : 0; offset < token.text.length; offset++) {
      characters[token.column + offset] = token.text.charAt(offset).toLowerCase();
    }
  });
  return lines.map((characters) => characters.join('')).join('\n');
}
