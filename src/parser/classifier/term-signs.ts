import type {Role} from '../lexicon/roles';
import type {Term} from '../text/terms';

const STEM_LETTERS = 5;
/** Of these roles it matters that a word has one, not which number, month or wallet it is. */
const NAMELESS = /^(number|ordinal|month|weekday|exercise|walletId|currency)/;

const spelling = ({kind, text}: Term): string =>
  kind === 'digits' || kind === 'spelled' ? '#' : text;

const roleName = (role: Role, value: unknown): string =>
  value === true || NAMELESS.test(role) ? role : `${role}=${value}`;

/** The names of the signs that a word shows wherever it stands. */
export const termSigns = (term: Term): string[] => {
  const {text, kind, listed, verbForm, fills} = term;
  const isWord = kind === 'word';
  return [
    `word:${spelling(term)}`,
    ...fills.map(({role, value}) => `role:${roleName(role, value)}`),
    ...(isWord && text.length >= STEM_LETTERS
      ? [`stem:${text.slice(0, STEM_LETTERS)}`]
      : []),
    ...(isWord && !listed ? [`role:unlisted=${verbForm ?? 'word'}`] : []),
  ];
};

/** Those that it shows by opening the sentence. */
export const openingSigns = (term: Term): string[] =>
  [
    spelling(term),
    ...term.roles.map(role => `<${role}>`),
    `<${term.verbForm ?? 'plain'}>`,
  ].map(name => `first:${name}`);
