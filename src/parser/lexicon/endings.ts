import type {Language} from '../../domain/language';

interface Endings {
  /** An ending, and what may stand in its place in the listed form. */
  inflections: [RegExp, string[]][];
  past: RegExp;
  /** Past only after an auxiliary, or in a word that is not listed as a thing. */
  participle: RegExp;
  future: RegExp;
  /** A verb form that opens a to-do. */
  infinitive: RegExp;
}

const NEVER = /^$/;

export const ENDINGS: Record<Language, Endings> = {
  en: {
    inflections: [
      [/(..)ies$/, ['$1y']],
      [/(..[^s])s$/, ['$1']],
      [/(..[hosx])es$/, ['$1']],
    ],
    past: /..[^e]ed$/,
    participle: NEVER,
    future: NEVER,
    infinitive: NEVER,
  },
  it: {
    inflections: [
      [/(..[cg])h[ie]$/, ['$1o', '$1a']],
      [/(....)i$/, ['$1o', '$1e', '$1io', '$1a']],
      [/(....)e$/, ['$1a', '$1ia', '$1o']],
      [/(....)a$/, ['$1o']],
      [/(...)issim[oaie]$/, ['$1o', '$1e']],
      [/(...[aei]r)(?:[mtsc]i|l[oaie]|ne|gli)$/, ['$1e']],
      [/(....)(?:in|ett|on)([oaie])$/, ['$1$2', '$1o', '$1a']],
    ],
    past: /..[ae]v(?:o|a|amo|ano)$/,
    participle: /...[aiu]t[oaie]$/,
    future: /..[ei]r(?:emo|anno)$|...[cghlmnrtv]ero$/,
    infinitive: /...[aei]r(?:e|[mtsc]i|l[oaie]|gli)$/,
  },
};
