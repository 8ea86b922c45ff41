/** Gives whole numbers below a bound, the same ones in every run. */
export const seededRandom = (): ((bound: number) => number) => {
  let state = 20270106;
  return bound => {
    state = (state * 48271) % 2147483647;
    return state % bound;
  };
};
