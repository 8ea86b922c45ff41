import type {Language} from '../../domain/language';
import {keep, remembering} from '../../domain/memo';
import {type Numeral, readNumeral} from '../../domain/numerals';
import type {Face} from '../classifier/faces';
import {ENDINGS} from '../lexicon/endings';
import {lexicon} from '../lexicon/lexicon';
import {lookUpPhrase, lookUpWord} from '../lexicon/look-up';
import type {Role, Senses} from '../lexicon/roles';
import {isGrammar} from '../lexicon/vocabulary';
import {readCompoundNumber} from './compound-numbers';

/** All that is known of a word, phrase, number or mark, wherever it stands. */
export interface Term {
  /** Folded, with `_` between the words of a phrase. */
  text: string;
  kind: 'word' | 'digits' | 'spelled' | 'mark' | 'edge';
  is: Senses;
  /** The roles that `is` fills, alone and with their values. */
  roles: Role[];
  fills: {role: Role; value: unknown}[];
  listed: boolean;
  isGrammar: boolean;
  words: number;
  numeral: Numeral | null;
  value: number;
  /** What its first word looks like, by its ending. */
  verbForm: 'past' | 'participle' | 'future' | 'infinitive' | undefined;
  /** Where a listed phrase begins with it: what it makes with each next word met so far, if anything. */
  longer: Map<Term, Term | null> | null;
  /** How the leanings see it, free and once a reader has claimed it. Worked out when first asked. */
  face: Face | null;
  claimedFace: Face | null;
}

const VERB_FORMS = ['participle', 'past', 'future', 'infinitive'] as const;

/** Every role is a key, so that all senses have one shape, which engines read many times faster. */
export const blankSenses = (): Senses => ({...lexicon().blank});

export const valueOf = ({whole, fraction}: Numeral): number =>
  Number(`${whole}.${fraction}`);

const NO_SENSES: Senses = {};

const meaningWritten = remembering((written: string) => {
  const senses: Senses = JSON.parse(written);
  const roles = (Object.keys(senses) as Role[]).filter(role => senses[role]);
  return {
    is: Object.assign(blankSenses(), senses),
    roles,
    fills: roles.map(role => ({role, value: senses[role]})),
    isGrammar: isGrammar(senses),
  };
});

// Words that mean the same share all this, which keeps it in the processor's cache.
const meaningOf = remembering((senses: Senses) =>
  meaningWritten(JSON.stringify(senses)),
);

export const makeTerm = (
  text: string,
  kind: Term['kind'],
  senses: Senses | undefined,
  language: Language,
  numeral: Numeral | null = null,
): Term => {
  const words = kind === 'mark' ? [] : text.split('_');
  const meaning = meaningOf(senses ?? NO_SENSES);
  return {
    text,
    kind,
    is: meaning.is,
    roles: meaning.roles,
    fills: meaning.fills,
    isGrammar: meaning.isGrammar,
    listed: senses !== undefined,
    words: words.length,
    numeral,
    value: numeral ? valueOf(numeral) : NaN,
    verbForm: VERB_FORMS.find(form =>
      ENDINGS[language][form].test(words[0] ?? ''),
    ),
    longer: lexicon().openings.has(text) ? new Map() : null,
    face: null,
    claimedFace: null,
  };
};

/** Only the roles that a term fills, to build another term from. */
export const sensesOf = ({fills}: Term): Senses =>
  Object.fromEntries(fills.map(({role, value}) => [role, value]));

const lookUp = (text: string, language: Language): Term => {
  if (text.includes('_') && text.length > 1) {
    return makeTerm(text, 'word', lookUpPhrase(text, language), language);
  }
  if (/\d/.test(text)) {
    return makeTerm(text, 'digits', NO_SENSES, language, readNumeral(text));
  }
  const kind = /\p{L}/u.test(text) ? 'word' : 'mark';
  return makeTerm(
    text,
    kind,
    readCompoundNumber(text) ?? lookUpWord(text, language),
    language,
  );
};

export const TERMS: Record<Language, (text: string) => Term> = {
  en: remembering(text => lookUp(text, 'en')),
  it: remembering(text => lookUp(text, 'it')),
};

/** The phrase, or start of one, that the opening of a phrase makes with the next word. */
export const extend = (
  {text, longer}: Term,
  next: Term,
  language: Language,
): Term | null => {
  let phrase = longer ? longer.get(next) : null;
  if (longer && phrase === undefined) {
    const key = `${text}_${next.text}`;
    phrase =
      lexicon().openings.has(key) || lookUpPhrase(key, language)
        ? TERMS[language](key)
        : null;
    keep(longer, next, phrase);
  }
  return phrase ?? null;
};
