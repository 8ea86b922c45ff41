/** More than a person's whole vocabulary, and still little memory. */
const MOST_KEPT = 30_000;

export const keep = <Key, Value>(
  kept: Map<Key, Value>,
  key: Key,
  value: Value,
): void => {
  if (kept.size >= MOST_KEPT) {
    kept.clear();
  }
  kept.set(key, value);
};

/** Remembers the answers of a pure function. */
export const remembering = <Key, Value>(
  work: (key: Key) => Value,
): ((key: Key) => Value) => {
  const kept = new Map<Key, Value>();
  return key => {
    let value = kept.get(key);
    if (value === undefined) {
      value = work(key);
      keep(kept, key, value);
    }
    return value;
  };
};
