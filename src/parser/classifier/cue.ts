import type {Category} from '../../domain/categories';

/**
 * Evidence for a category, on the lexicon's scale: 1 is a hint, 2 settles a
 * terse line, 3 outweighs the plain telling of a day, and 5 or more declares.
 */
export type Cue = [Category, number];

export const cueIf = (
  holds: unknown,
  category: Category,
  weight: number,
): Cue[] => (holds ? [[category, weight]] : []);
