export class Multiset {
  private readonly counts = new Map<string, number>();

  getCount(key: string): number {
    return this.counts.get(key) ?? 0;
  }

  addKey(key: string): void {
    this.counts.set(key, this.getCount(key) + 1);
  }

  /** Removes one occurrence of `key`, and returns whether there was one. */
  removeKey(key: string): boolean {
    const count = this.getCount(key);
    if (count > 0) this.counts.set(key, count - 1);
    return count > 0;
  }
}
