import { createHash } from 'node:crypto';

/** A reproducible sequence of choices. Equal seeds give equal sequences. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an independent sequence, so that one consumer's draws do not shift another's. */
  createChild(name: string): Random {
    return new Random(`${this.seed}/${name}`);
  }

  drawFraction(): number {
    const digest = createHash('sha256').update(`${this.seed}#${this.drawCount++}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** Both bounds are included. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('pickItem needs at least one item');
    return item;
  }

  pickWeighted<Name extends string>(weights: Record<Name, number>): Name {
    const entries = Object.entries<number>(weights);
    let remainder = this.drawFraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    for (const [name, weight] of entries) {
      remainder -= weight;
      if (remainder < 0) return name as Name;
    }
    throw new Error('pickWeighted needs a positive weight');
  }
}
