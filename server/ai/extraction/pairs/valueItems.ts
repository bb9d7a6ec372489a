import { splitSpan } from '../span';
import {
  hasKey,
  hasType,
  includesKey,
  isIcdCode,
  isLowerCase,
  isTitleCase,
  joinTokens,
  type Token,
} from '../token';
import { isIncomplete, isNarrative } from '../wordClasses';

const BULLETS = ['-', '•', '*', '·', '>'];
const BILLING_CODE = /^\d{4,6}$/;
const EDGE_PUNCTUATION = /^[^()[\]%?]$/u;

/** Returns whether `tokens[index]` numbers or bullets an item: "1.", "2)", "-", a billing code. */
export function isListMarker(tokens: Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || !next) return false;
  const startsLine = index === 0 || token.startsLine;
  if (BULLETS.includes(token.key) || BILLING_CODE.test(token.key)) return startsLine;
  if (/^[a-h]\.?$/.test(token.text))
    return startsLine && (next.key === ')' || (token.text.length > 1 && !isLowerCase(next)));
  if (!/^\d\d?$/.test(token.key)) return false;
  const followsItem = startsLine || /[.,;]$/.test(tokens[index - 1]?.text ?? '');
  if (next.key === ')') return followsItem || tokens[1]?.key === ')';
  if (next.key === '/') return startsLine;
  if (!token.isOrdinal) return false;
  // "2. typu" and "5. metakarpu" are ordinals unless the value is a numbered list.
  const isInList = includesKey(tokens.slice(0, 2), '1');
  return isInList ? followsItem || !isLowerCase(next) : followsItem && !isLowerCase(next);
}

/** A list without markers has one item on each line, in sentence case or with an ICD code. */
function startsUnmarkedItem(value: Token[], index: number): boolean {
  const token = value[index];
  if (!token?.startsLine || isIncomplete(value.slice(0, index))) return false;
  return isIcdCode(token) || (isTitleCase(token) && !hasType(value[index - 1], 'modifier'));
}

function isEdgeToken(token: Token): boolean {
  return token.kind === 'punctuation' && EDGE_PUNCTUATION.test(token.key);
}

function trimItem(item: Token[]): Token[] {
  const start = item.findIndex((token) => !isEdgeToken(token) && token.key !== ')');
  const end = item.findLastIndex(
    (token) =>
      !isEdgeToken(token) &&
      token.key !== '(' &&
      !(
        isLowerCase(token) &&
        !token.text.endsWith('.') &&
        hasType(token, 'conjunction', 'preposition', 'article', 'stopWord')
      ),
  );
  return start === -1 ? [] : item.slice(start, end + 1);
}

/** Splits a value into its list items and sentences, up to where the narrative begins. */
export function splitItems(value: Token[]): Token[][] {
  const startsItem = (_: Token, index: number): boolean =>
    isListMarker(value, index) || value[index - 1]?.key === '.' || startsUnmarkedItem(value, index);
  const items = splitSpan(value, { start: 0, end: value.length }, startsItem)
    .map(({ start, end }) =>
      trimItem(value.slice(start + (isListMarker(value, start) ? 1 : 0), end)),
    )
    .filter((item) => item.length > 0);
  const narrativeIndex = items.findIndex(isNarrative);
  return narrativeIndex === -1 ? items : items.slice(0, narrativeIndex);
}

/** Cuts an item that is too long at its last comma or conjunction, or else at a word boundary. */
function truncateItem(item: Token[], maxLength: number): string {
  let length = 0;
  const fitting = item.filter(
    (token) => (length += token.separator.length + token.text.length) <= maxLength,
  );
  const boundary = fitting.findLastIndex(
    (token) => hasKey(token, ',', ';', '+') || hasType(token, 'conjunction'),
  );
  return joinTokens(trimItem(boundary > 0 ? fitting.slice(0, boundary) : fitting));
}

/** Joins as many whole `items` as fit in `maxLength` characters. */
export function joinItems(items: Token[][], maxLength: number): string {
  const [first = [], ...others] = items;
  let text = joinTokens(first);
  if (text.length > maxLength) return truncateItem(first, maxLength);
  for (const item of others) {
    const extended = `${text}; ${joinTokens(item)}`;
    if (extended.length > maxLength) break;
    text = extended;
  }
  return text;
}
