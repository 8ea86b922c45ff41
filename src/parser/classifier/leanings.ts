/** A file of leanings holds whole numbers, in these parts of one. */
export const PARTS = 20;

/** Something that a sentence may show, and how far it leans toward each outcome, as log-odds. */
export interface Sign {
  name: string;
  /** Null where it was not seen often enough to tell. */
  leaning: number[] | null;
  /** The last list that it was put in, so that it counts once in each. */
  listedIn: Sign[] | null;
}

/** Looks signs up in a file where each is written as "health 31 life -12", reading each when first met. */
export const signsIn = (
  file: Record<string, string | undefined>,
  outcomes: readonly string[],
): ((name: string) => Sign) => {
  const known = new Map<string, Sign>();
  const read = (parts: string[]): number[] =>
    outcomes.map(outcome => {
      const at = parts.indexOf(outcome);
      return at < 0 ? 0 : Number(parts[at + 1]) / PARTS;
    });
  return name => {
    const text = file[name];
    if (!text) {
      return {name, leaning: null, listedIn: null};
    }
    const sign = known.get(name) ?? {
      name,
      leaning: read(text.split(' ')),
      listedIn: null,
    };
    known.set(name, sign);
    return sign;
  };
};

export const sumLeanings = (
  signs: Pick<Sign, 'leaning'>[],
  outcomes: readonly string[],
): number[] => {
  const odds = outcomes.map(() => 0);
  for (const {leaning} of signs) {
    for (let at = 0; leaning && at < odds.length; at += 1) {
      (odds[at] as number) += leaning[at] as number;
    }
  }
  return odds;
};

export const probabilities = (odds: number[]): number[] => {
  const highest = Math.max(...odds);
  const shares = odds.map(it => Math.exp(it - highest));
  const total = shares.reduce((sum, it) => sum + it, 0);
  return shares.map(it => it / total);
};
