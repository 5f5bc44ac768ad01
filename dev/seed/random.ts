import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';

/** A repeatable source of sample data. */
export class SeededRandom {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  hasChance(percent: number): boolean {
    return this.getInteger(1, 100) <= percent;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)] as Item;
  }

  pickDistinctItems<Item>(items: readonly Item[], count: number): Item[] {
    const pickedItems = new Set<Item>();
    while (pickedItems.size < Math.min(count, items.length)) pickedItems.add(this.pickItem(items));
    return [...pickedItems];
  }
}
