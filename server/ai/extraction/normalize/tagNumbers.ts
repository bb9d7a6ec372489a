import type { Lexicon } from '../lexicon/lexicon';
import { mergeSpans, scanSpans, skipForward } from '../span';
import { hasType, type Token } from '../token';
import { hasEnding } from '../wordClasses';

const MAX_NUMBER_WORD_COUNT = 4;

/** Returns the number that `next` forms with the preceding `value`, if they form one. */
function combineValues(value: number, next: number, hasConjunction: boolean): number | undefined {
  if (!Number.isInteger(value) || value === 0 || next === 0) return undefined;
  if (value % 100 === 0 && next < 100) return value + next;
  if (hasConjunction) return next < 1 ? value + next : undefined;
  if (value < 10 && (next === 100 || next === 1000)) return value * next;
  return value >= 20 && value % 10 === 0 && next >= 1 && next < 10 ? value + next : undefined;
}

function isNumberWord(token: Token | undefined): token is Token & { value: number } {
  return token?.value !== undefined && !/^\d/.test(token.key);
}

function mergeThreeQuarters(tokens: Token[]): Token[] {
  const matches = scanSpans(tokens, (start) =>
    tokens[start]?.value === 3 && tokens[start + 1]?.value === 0.25
      ? { start, end: start + 2, properties: { value: 0.75 } }
      : undefined,
  );
  return mergeSpans(tokens, matches);
}

function mergeCompounds(tokens: Token[]): Token[] {
  const matches = scanSpans(tokens, (start) => {
    let { value, isOrdinal } = tokens[start] ?? {};
    let end = start + 1;
    for (let wordCount = 1; value !== undefined && wordCount < MAX_NUMBER_WORD_COUNT; wordCount++) {
      const index = skipForward(tokens, end, 2, (token) =>
        hasType(token, 'conjunction', 'article'),
      );
      const next = tokens[index];
      if (!isNumberWord(next) || (isOrdinal && !next.isOrdinal)) break;
      // Two ordinals without a month after them are a day and a month: "dvacátého pátý".
      if (isOrdinal && !hasEnding(next, 'genitiveOrdinal')) break;
      const combined = combineValues(value, next.value, index > end);
      if (combined === undefined) break;
      [value, isOrdinal, end] = [combined, next.isOrdinal, index + 1];
    }
    return end > start + 1 ? { start, end, properties: { value, isOrdinal } } : undefined;
  });
  return mergeSpans(tokens, matches);
}

/** Gives number words their value: "forty five", "dve a pol", "tři čtvrtě". The text stays. */
export function tagNumbers(tokens: Token[], { numberWords }: Lexicon): Token[] {
  const tagged = tokens.map((token): Token => {
    const number = numberWords.get(token.key);
    return number ? { ...token, ...number, kind: 'number', types: [] } : token;
  });
  return mergeCompounds(mergeThreeQuarters(tagged));
}
