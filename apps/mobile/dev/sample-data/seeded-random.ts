const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** The MINSTD generator. Equal seeds give equal sequences on every JavaScript engine. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  }

  /** Returns a number in [`min`, `max`). */
  getNumber(min = 0, max = 1): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + (this.state / MODULUS) * (max - min);
  }

  /** Returns an integer from `min` to `max` inclusive. */
  getInteger(min: number, max: number): number {
    return Math.floor(this.getNumber(min, max + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getNumber() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)] as Item;
  }

  createUuid(): string {
    const template = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';
    return template.replace(/x/g, () => this.getInteger(0, 15).toString(16));
  }
}
