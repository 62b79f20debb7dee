import { createHash } from 'node:crypto';

/** A sequence of random choices that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.drawFraction() * (maximum - minimum + 1));
  }

  drawBoolean(probability = 0.5): boolean {
    return this.drawFraction() < probability;
  }

  drawElement<const Element>(elements: readonly Element[]): Element {
    const element = elements[this.drawInteger(0, elements.length - 1)];
    if (element === undefined) throw new RangeError('elements is empty');
    return element;
  }

  drawWeighted<Element>(choices: readonly (readonly [weight: number, element: Element])[]): Element {
    return this.drawElement(choices.flatMap(([weight, element]) => Array<Element>(weight).fill(element)));
  }

  private drawFraction(): number {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }
}
