export const LANGUAGES = ['en', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A name of reference data, in every language. */
export type Names = Record<Language, string>;
