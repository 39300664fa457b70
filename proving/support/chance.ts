import { createHash } from 'node:crypto';
import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';

const FINEST_ODDS = 1_000_000;

/** Every choice in a run, drawn from its seed. */
export class Chance {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    // Hashed, because neighbouring seeds would otherwise begin with much the same draws.
    const digest = createHash('sha256').update(String(seed)).digest();
    this.generator = xoroshiro128plus.fromState([0, 4, 8, 12].map((at) => digest.readInt32LE(at)));
  }

  /** A whole number, both ends included. */
  between(least: number, most: number): number {
    return unsafeUniformIntDistribution(least, most, this.generator);
  }

  odds(share: number): boolean {
    return this.between(1, FINEST_ODDS) <= share * FINEST_ODDS;
  }

  pick<Item>(items: readonly [Item, ...Item[]]): Item;
  pick<Item>(items: readonly Item[]): Item | undefined;
  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.between(0, Math.max(0, items.length - 1))];
  }

  weighted<Item extends { weight: number }>(items: readonly Item[]): Item | undefined {
    let left = this.between(
      1,
      Math.max(
        1,
        items.reduce((sum, { weight }) => sum + weight, 0),
      ),
    );
    return items.find(({ weight }) => (left -= weight) <= 0);
  }

  bytes = (count: number): Buffer => Buffer.from(Array.from({ length: count }, () => this.between(0, 255)));

  uuid = (): string =>
    this.bytes(15)
      .toString('hex')
      .replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-');
}
