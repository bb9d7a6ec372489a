// Distances in character widths.
const MAX_VERTICAL_DISTANCE = 1.3;
const MAX_OVERLAP = 0.5;

/** The cost of a horizontal gap, relative to the same vertical distance. */
const GAP_COST = 0.3;

/** A word on the straightened page. */
export interface AlignedWord {
  text: string;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

interface Link<Word> {
  word: Word;
  nextWord: Word;
  cost: number;
}

function listLinks<Word extends AlignedWord>(
  words: Word[],
  characterWidth: number,
  maxGap: number,
): Link<Word>[] {
  const sortedWords = [...words].sort((first, second) => first.centerY - second.centerY);
  const links: Link<Word>[] = [];
  sortedWords.forEach((upper, upperIndex) => {
    for (let lowerIndex = upperIndex + 1; lowerIndex < sortedWords.length; lowerIndex++) {
      const lower = sortedWords[lowerIndex] ?? upper;
      const distance = (lower.centerY - upper.centerY) / characterWidth;
      if (distance > MAX_VERTICAL_DISTANCE) break;
      const [word, nextWord] = upper.left < lower.left ? [upper, lower] : [lower, upper];
      const gap = (nextWord.left - word.right) / characterWidth;
      if (gap < -MAX_OVERLAP || gap > maxGap) continue;
      links.push({ word, nextWord, cost: distance + GAP_COST * gap });
    }
  });
  return links;
}

/**
 * Returns the runs of two or more `words` that follow one another on a row, with gaps of at most
 * `maxGap` character widths.
 */
export function findChains<Word extends AlignedWord>(
  words: Word[],
  characterWidth: number,
  maxGap: number,
): Word[][] {
  const links = listLinks(words, characterWidth, maxGap);
  const nextWords = new Map<Word, Word>();
  const firstWords = new Set(words);
  for (const { word, nextWord } of links.sort((first, second) => first.cost - second.cost)) {
    if (!nextWords.has(word) && firstWords.delete(nextWord)) nextWords.set(word, nextWord);
  }
  return [...firstWords]
    .filter((word) => nextWords.has(word))
    .map((firstWord) => {
      const chain = [firstWord];
      for (let word = nextWords.get(firstWord); word; word = nextWords.get(word)) chain.push(word);
      return chain;
    });
}
