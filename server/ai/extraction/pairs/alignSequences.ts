interface Alignment<Item> {
  score: number;
  matches: (Item | undefined)[];
}

/** Returns the item of `lower` for each of `upper`, in the order-preserving match that scores best. */
export function alignSequences<Upper, Lower>(
  upper: Upper[],
  lower: Lower[],
  scoreMatch: (upperItem: Upper, lowerItem: Lower) => number,
): (Lower | undefined)[] {
  const empty: Alignment<Lower> = { score: 0, matches: [] };
  // `alignments[count]` is the best match of the upper items so far to the first `count` lower ones.
  let alignments = Array.from({ length: lower.length + 1 }, () => empty);
  for (const upperItem of upper) {
    const previous = alignments;
    alignments = [];
    previous.forEach((skipped, count) => {
      const [item, { score, matches } = empty] = [lower[count - 1], previous[count - 1]];
      const options = [
        { score: skipped.score, matches: [...skipped.matches, undefined] },
        ...alignments.slice(-1),
      ];
      if (item)
        options.push({ score: score + scoreMatch(upperItem, item), matches: [...matches, item] });
      alignments.push(options.reduce((best, next) => (next.score > best.score ? next : best)));
    });
  }
  return alignments.at(-1)?.matches ?? [];
}
