const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded generator (MINSTD), so that every developer gets the same demo shop. */
export class RandomSource {
  constructor(private state = 20_260_112) {}

  /** From 0 to `limit`, exclusive. */
  drawInteger(limit: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return Math.floor((this.state / MODULUS) * limit);
  }

  drawBoolean(percent: number): boolean {
    return this.drawInteger(100) < percent;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(items.length)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }
}
