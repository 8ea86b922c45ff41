import type {Category} from '../../domain/categories';

/** Each further cue for a category counts this much of the one before. */
const FADING = 0.5;
/** Diary lines are full of people and feelings: short of an event, together they weigh no more than this. */
const EVERYDAY_LIFE = 2.9;
/** Orders the choices when the sentence gives no reason to. */
const PRIORS = (
  ['goals', 'training', 'health', 'money', 'work', 'life', 'note'] as const
).map((category, place) => ({category, score: place / 100}));

export const STRONG = 3;

interface Scored {
  category: Category;
  score: number;
}

/** Keeps a list in order, largest first. The lists here are too short for `sort` to pay. */
const insert = (list: Scored[], item: Scored): void => {
  let at = list.length;
  for (; at > 0 && (list[at - 1] as Scored).score < item.score; at -= 1) {
    list[at] = list[at - 1] as Scored;
  }
  list[at] = item;
};

/**
 * The cues for each category, on the lexicon's scale: 1 is a hint, 2 settles a
 * terse line, 3 outweighs the plain telling of a day, and 5 or more declares.
 */
export class Evidence {
  private readonly cues: Scored[] = [];

  add(category: Category, weight: number): void {
    insert(this.cues, {category, score: weight});
  }

  addIf(holds: unknown, category: Category, weight: number): void {
    if (holds) {
      this.add(category, weight);
    }
  }

  /** The three likeliest categories, best first. */
  rank(): Scored[] {
    const ranked: Scored[] = [];
    for (const {category, score: prior} of PRIORS) {
      let sum = 0;
      let share = 1;
      let strongest = 0;
      for (const cue of this.cues) {
        if (cue.category === category) {
          strongest ||= cue.score;
          sum += cue.score * share;
          share *= FADING;
        }
      }
      const isEveryday = category === 'life' && strongest < STRONG;
      insert(ranked, {
        category,
        score: prior + (isEveryday ? Math.min(sum, EVERYDAY_LIFE) : sum),
      });
    }
    return ranked.slice(0, 3);
  }
}
