import type {Language} from '../../domain/language';

import type {Senses} from './roles';

interface Endings {
  /** An ending, and what may stand in its place in the listed form. */
  inflections: [RegExp, string[]][];
  /** The same for verbs, whose other forms share only what they are about. */
  conjugations: [RegExp, string[]][];
  /** Endings that tell what an unlisted word is. */
  telltales: [RegExp, Senses][];
  past: RegExp;
  /** Past only after an auxiliary, or in a word that is not listed as a thing. */
  participle: RegExp;
  future: RegExp;
  /** A verb form that opens a to-do. */
  infinitive: RegExp;
}

const NEVER = /(?!)/;

export const ENDINGS: Record<Language, Endings> = {
  en: {
    inflections: [
      [/(..)ies$/, ['$1y']],
      [/(..[^s])s$/, ['$1']],
      [/(..[hosx])es$/, ['$1']],
    ],
    conjugations: [
      [/(..)ied$/, ['$1y']],
      [/(..([^aeiou]))\2(?:ed|ing)$/, ['$1', '$1$2', '$1$2ed', '$1$2ing']],
      [/(...)(?:ed|ing)$/, ['$1e', '$1', '$1ed', '$1ing']],
    ],
    telltales: [
      [
        /..(?:itis|osis|algia|a?emia|opathy|rrho?ea|aches?)$|^hyp(?:er|o)(?:[a-z]{4,}(?:ia|ity|ion|ism))$/,
        {healthKind: 'symptom'},
      ],
      [
        /..(?:ectomy|oscopy|otomy|plasty|ologist|iatrist|ogram|therapy)$/,
        {healthKind: 'visit'},
      ],
      [
        /..(?:pril|olol|statin|azole|mycin|cillin|sartan|dipine|azepam|oxetine|profen|floxacin|sone|triptan|mab|tidine)$/,
        {healthKind: 'medicine'},
      ],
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

      [/(....)(?:in|ett|on)([oaie])$/, ['$1$2', '$1o', '$1a']],
    ],
    conjugations: [
      [/(...[aei]r)(?:[mtsc]i|l[oaie]|ne|gli)$/, ['$1e']],
      [
        /(...)(?:at[oaie]|are|ando|iamo|av[oa]|ano|ero|eremo)$/,
        ['$1are', '$1ato', '$1iare', '$1arsi'],
      ],
      [/(...)(?:it[oaie]|ire|isco|isce)$/, ['$1ire', '$1ito']],
      [/(...)(?:ut[oaie]|endo|ev[oa])$/, ['$1ere', '$1ire']],
    ],
    telltales: [
      [
        /...(?:[rlnc]osi|algia|emia|patia|rrea|..ite)$/,
        {healthKind: 'symptom'},
      ],
      [
        /..(?:ectomia|scopia|tomia|ometria|olog[oa]|iatra|terapia|doppler)$/,
        {healthKind: 'visit'},
      ],
      [
        /..(?:pril|ololo|statina|azolo|micina|cillina|sartan|dipina|azepam|oxetina|profene|oxacina|sone)$/,
        {healthKind: 'medicine'},
      ],
      [/...(?:zione|aggio|atura)$/, {work: '0.8'}],
    ],
    past: /..(?:a|[^i]e)v(?:o|a|amo|ano)$/,
    participle: /...[aiu]t[oaie]$/,
    future: /..[ei]r(?:emo|anno)$|...[cghlmnprtv]er[oa]$/,
    infinitive: /...[aei]r(?:e|[mtsc]i|l[oaie]|gli)$/,
  },
};
