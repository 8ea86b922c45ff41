import type {Category} from '../../domain/categories';

/** Each further cue for a category counts this much of the one before. */
const FADING = 0.5;

export const STRONG = 3;
/** Money that has moved is Money, whatever it was for: no sum of other cues reaches this. */
export const MOVED = 40;

interface Cue {
  category: Category;
  weight: number;
}

/**
 * The cues for each category, on the lexicon's scale: 1 is a hint, 2 settles a
 * terse line, 3 outweighs the plain telling of a day, and 5 or more declares.
 */
export class Evidence {
  /** Strongest first. The list is too short for `sort` to pay. */
  private readonly cues: Cue[] = [];

  add(category: Category, weight: number): void {
    const {cues} = this;
    let at = cues.length;
    for (; at > 0 && (cues[at - 1] as Cue).weight < weight; at -= 1) {
      cues[at] = cues[at - 1] as Cue;
    }
    cues[at] = {category, weight};
  }

  addIf(holds: unknown, category: Category, weight: number): void {
    if (holds) {
      this.add(category, weight);
    }
  }

  scoreOf(category: Category): number {
    let score = 0;
    let share = 1;
    for (const cue of this.cues) {
      if (cue.category === category) {
        score += cue.weight * share;
        share *= FADING;
      }
    }
    return score;
  }
}
