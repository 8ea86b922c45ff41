import {CATEGORIES, type Category} from '../../domain/categories';

/** Each further cue for a category counts this much of the one before. */
const FADING = 0.5;
/** Diary lines are full of people and feelings: short of an event, together they weigh no more than this. */
const EVERYDAY_LIFE = 2.9;
/** Orders the choices when the sentence gives no reason to. */
const PRIOR: Record<Category, number> = {
  note: 0.06,
  life: 0.05,
  work: 0.04,
  money: 0.03,
  health: 0.02,
  training: 0.01,
  goals: 0,
};

export const STRONG = 3;

interface Scored {
  category: Category;
  score: number;
}

/** Keeps a list in order, largest first. The lists here are too short for `sort` to pay. */
const insert = <Item>(
  list: Item[],
  item: Item,
  sizeOf: (item: Item) => number,
): void => {
  let at = list.length;
  for (; at > 0 && sizeOf(list[at - 1] as Item) < sizeOf(item); at -= 1) {
    list[at] = list[at - 1] as Item;
  }
  list[at] = item;
};

/**
 * The cues for each category, on the lexicon's scale: 1 is a hint, 2 settles a
 * terse line, 3 outweighs the plain telling of a day, and 5 or more declares.
 */
export class Evidence {
  private readonly weights: number[][] = CATEGORIES.map(() => []);

  add(category: Category, weight: number): void {
    insert(
      this.weights[CATEGORIES.indexOf(category)] ?? [],
      weight,
      size => size,
    );
  }

  addIf(holds: unknown, category: Category, weight: number): void {
    if (holds) {
      this.add(category, weight);
    }
  }

  /** Best first. */
  rank(): Scored[] {
    const ranked: Scored[] = [];
    CATEGORIES.forEach((category, at) => {
      const weights = this.weights[at] ?? [];
      const sum = weights.reduceRight(
        (rest, weight) => weight + rest * FADING,
        0,
      );
      const isEveryday = category === 'life' && (weights[0] ?? 0) < STRONG;
      const score =
        PRIOR[category] + (isEveryday ? Math.min(sum, EVERYDAY_LIFE) : sum);
      insert(ranked, {category, score}, it => it.score);
    });
    return ranked;
  }
}
