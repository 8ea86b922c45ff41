/** A file of leanings holds whole numbers, in these parts of one. */
export const PARTS = 20;

/** Something that a sentence may show, and how far it leans toward each outcome, as log-odds. */
export interface Sign {
  name: string;
  /** Null where it was not seen often enough to tell. */
  leaning: Float64Array | null;
  /** The last list that it was put in, so that it counts once in each. */
  listedIn: Sign[] | null;
}

/** Looks signs up in a file where each is written as "health 31 life -12", reading each when first met. */
export const signsIn = (
  file: Record<string, string | undefined>,
  outcomes: readonly string[],
): ((name: string) => Sign) => {
  const known = new Map<string, Sign>();
  const read = (parts: string[]): Float64Array =>
    Float64Array.from(outcomes, outcome => {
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
  const sums = new Float64Array(outcomes.length);
  for (let sign = 0; sign < signs.length; sign += 1) {
    const leaning = signs[sign]?.leaning;
    for (let at = 0; leaning && at < leaning.length; at += 1) {
      (sums[at] as number) += leaning[at] as number;
    }
  }
  return outcomes.map((_, at) => sums[at] as number);
};

export const probabilities = (odds: number[]): number[] => {
  const highest = Math.max(...odds);
  const shares = odds.map(it => Math.exp(it - highest));
  const total = shares.reduce((sum, it) => sum + it, 0);
  return shares.map(it => it / total);
};
