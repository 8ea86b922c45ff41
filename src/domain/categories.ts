export const CATEGORIES = [
  'life',
  'money',
  'note',
  'training',
  'goals',
  'work',
  'health',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** At this confidence or more a sentence is filed; below it the app asks. */
export const FILING_CONFIDENCE = 0.7;
