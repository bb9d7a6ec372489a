import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as createUuid } from 'uuid';
import { calculateSum } from '@shared/statistics';

/** A deterministic source of random values. */
export class SeededRandom {
  private readonly generator: ReturnType<typeof mersenne>;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  drawBoolean(probability: number): boolean {
    return uniformFloat64(this.generator) < probability;
  }

  drawUuid(): string {
    return createUuid({ random: Uint8Array.from({ length: 16 }, () => this.drawInteger(0, 255)) });
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(uniformFloat64(this.generator) * items.length)];
    if (item === undefined) throw new Error('items must not be empty.');
    return item;
  }

  /** Returns one of `items`, with a probability proportional to `getWeight`. */
  drawWeightedItem<Item>(
    items: readonly Item[],
    getWeight: (item: Item, index: number) => number,
  ): Item {
    const totalWeight = calculateSum(items, getWeight);
    let remainingWeight = uniformFloat64(this.generator) * totalWeight;
    for (const [index, item] of items.entries()) {
      remainingWeight -= getWeight(item, index);
      if (remainingWeight < 0) return item;
    }
    throw new Error('items must contain an item with a positive weight.');
  }
}
