import type {Senses} from '../lexicon/roles';

/** Adds up number words as they come: "two", "hundred", "six". */
export class Tally {
  private done = 0;
  private current = 0;
  /** The next word must be below this to belong to the same number. */
  private room = Infinity;

  get total(): number {
    return this.done + this.current;
  }

  /** "A hundred and six", but not "twenty and six". */
  get takesAnd(): boolean {
    return this.room >= 100;
  }

  /** False if the word starts another number, or is none. */
  add({number, scale}: Senses): boolean {
    if (number && Number(number) < this.room) {
      const value = Number(number);
      this.current += value;
      this.room =
        [1000, 100, 10].find(unit => value % unit === 0 && value > 10) ?? 0;
      return true;
    }
    if (scale === '100' && this.current < 100) {
      this.current = (this.current || 1) * 100;
    } else if (
      scale &&
      scale !== '100' &&
      (this.current > 0 || this.done === 0)
    ) {
      this.done += (this.current || 1) * Number(scale);
      this.current = 0;
    } else {
      return false;
    }
    this.room = Number(scale);
    return true;
  }
}
