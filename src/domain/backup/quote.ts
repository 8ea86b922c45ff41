const LONGEST = 60;

/** A value from a file, as short as a message needs it. */
export const quote = (value: unknown): string => {
  const text = JSON.stringify(value);
  return text.length > LONGEST ? `${text.slice(0, LONGEST)}…` : text;
};
