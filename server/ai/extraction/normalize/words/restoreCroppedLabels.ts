import { calculateMedian } from '@shared/statistics';
import { capitalizeText } from '@shared/text';
import type { Lexicon } from '../../lexicon/lexicon';
import { isLabelKeyword } from '../../pairs/label';
import { isCompoundNumber, isTitleCase, isUpperCase, type Token } from '../../token';

const MIN_FRAGMENT_LENGTH = 2;
const MIN_EVIDENCE_LENGTH = 3;
const MAX_CROPPED_LETTER_COUNT = 5;
const MIN_CROPPED_LABEL_COUNT = 2;
const MAX_LABEL_LENGTH = 4;

/** Returns the label words that end with the fragment at `index`, if it starts a line. */
function listCompletions(tokens: Token[], index: number, { labelWords }: Lexicon): string[] {
  const token = tokens[index];
  if (!token?.startsLine || token.kind !== 'word' || isTitleCase(token)) return [];
  const precedesValue = tokens
    .slice(index + 1, index + 1 + MAX_LABEL_LENGTH)
    .some(
      (next) =>
        next.lineIndex === token.lineIndex &&
        (next.startsCell || next.key === ':' || isCompoundNumber(next)),
    );
  const isHeading =
    isUpperCase(token) && tokens.slice(index + 1, index + 3).some(({ startsLine }) => startsLine);
  if (!(precedesValue || isHeading) || token.key.length < MIN_FRAGMENT_LENGTH) return [];
  return [...labelWords].flatMap(([word, types]) =>
    word !== token.key &&
    word.length - token.key.length <= MAX_CROPPED_LETTER_COUNT &&
    word.endsWith(token.key) &&
    isLabelKeyword({ types })
      ? [word]
      : [],
  );
}

/** Completes the labels of a page whose left edge is cut off: "agnosis:", "ocedure:", "rgeon:". */
export function restoreCroppedLabels(tokens: Token[], lexicon: Lexicon): Token[] {
  const completions = tokens.map((_, index) => listCompletions(tokens, index, lexicon));
  const croppedCounts = tokens.flatMap(({ key }, index) => {
    const lengths = completions[index]?.map((word) => word.length - key.length) ?? [];
    const isEvidence =
      lengths.length > 0 && key.length >= MIN_EVIDENCE_LENGTH && !lexicon.labelWords.has(key);
    return isEvidence ? [Math.min(...lengths)] : [];
  });
  if (croppedCounts.length < MIN_CROPPED_LABEL_COUNT) return tokens;
  const croppedCount = calculateMedian(croppedCounts);
  return tokens.map((token, index) => {
    const measureDeviation = (word: string): number =>
      Math.abs(word.length - token.key.length - croppedCount);
    const [key] = (completions[index] ?? []).toSorted(
      (first, second) => measureDeviation(first) - measureDeviation(second),
    );
    if (!key) return token.startsLine ? { ...token, isCropped: true } : token;
    const text = isUpperCase(token) ? key.toUpperCase() : capitalizeText(key);
    return { ...token, key, text, startsBlock: true };
  });
}
