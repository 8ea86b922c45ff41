import type {Language} from '../../domain/language';
import type {Numeral} from '../../domain/numerals';
import type {Role, Senses} from '../lexicon/roles';
import type {Term} from './terms';

/** A term at its place in a sentence. */
export class Token {
  readonly term: Term;
  readonly text: string;
  readonly kind: Term['kind'];
  readonly listed: boolean;
  readonly numeral: Numeral | null;

  /** No space parts it from the token before. */
  readonly glued: boolean;
  is: Senses;
  /** Past either end of the sentence lies an edge, whose neighbours are edges. */
  prev: Token = this;
  next: Token = this;
  index = -1;
  tense: 'past' | 'future' | undefined = undefined;
  /** A reader has used it, and no other may. */
  claimed = false;
  /** Part of a figure that may be money. */
  inFigure = false;

  constructor(term: Term, glued = false) {
    this.term = term;
    this.text = term.text;
    this.kind = term.kind;
    this.listed = term.listed;
    this.numeral = term.numeral;

    this.glued = glued;
    this.is = term.is;
  }

  /** NaN where the token is no number, so that every comparison fails. */
  get value(): number {
    return this.term.value;
  }
}

export interface Sentence {
  tokens: Token[];
  language: Language;
  /** Every role that some token has, with the value of the first to have it. */
  has: Senses;
  /** Some verb is in the past. */
  past: boolean;
  numbers: number;
}

/** In words that carry meaning: a line this short is a jotting, which leaves much unsaid. */
const TERSE = 6;
/** In tokens of any kind. */
const LONGEST_TERSE = 40;
/** So that a long run of small words costs no more than a short one. */
const MOST_PASSED = 4;

const playsAny = ({term}: Token, roles: Role[]): boolean => {
  const own = term.roles;
  for (let at = 0; at < own.length; at += 1) {
    for (let wanted = 0; wanted < roles.length; wanted += 1) {
      if (own[at] === roles[wanted]) {
        return true;
      }
    }
  }
  return false;
};

export const plays = (token: Token, ...roles: Role[]): boolean =>
  playsAny(token, roles);

export const isFreeNumber = (token: Token): boolean =>
  token.numeral !== null && !token.claimed;

export const isWhole = (token: Token, least: number, most: number): boolean =>
  token.value >= least &&
  token.value <= most &&
  !token.claimed &&
  token.numeral?.fraction === '';

/** A unit follows, so the number is a measure of that and of nothing else. */
export const isMeasured = ({next, next: {is}}: Token): boolean =>
  !!(
    is.currency ??
    is.cent ??
    is.metres ??
    is.kilos ??
    is.seconds ??
    is.period ??
    is.unit
  ) &&
  (!is.ambiguous || next.glued) &&
  // These belong to the number after them: "ore 8", "€ 12".
  !(is.clock && next.next.numeral) &&
  !(is.currency && next.next.kind === 'digits');

export const endsClause = (token: Token): boolean =>
  token.kind === 'edge' || token.is.pause === true;

export const claim = (first: Token, last: Token = first): void => {
  for (
    let token = first;
    token !== last.next && token.kind !== 'edge';
    token = token.next
  ) {
    token.claimed = true;
  }
};

const step = (token: Token, way: 'next' | 'prev'): Token =>
  way === 'next' ? token.next : token.prev;

const walk = (from: Token, way: 'next' | 'prev', passing: Role[]): Token => {
  let token = step(from, way);
  for (
    let left = MOST_PASSED;
    left > 0 && playsAny(token, passing);
    left -= 1
  ) {
    token = step(token, way);
  }
  return token;
};

/** The next token, passing over any that have these roles. */
export const after = (token: Token, ...passing: Role[]): Token =>
  walk(token, 'next', passing);
export const before = (token: Token, ...passing: Role[]): Token =>
  walk(token, 'prev', passing);

/** "For my sister", "con il cliente": whoever is named there is no subject. */
export const isObject = (token: Token): boolean =>
  plays(before(token, 'article', 'possessive'), 'for', 'with', 'to', 'of');

/** The nearest token of the same clause, within reach, that passes the test. */
export const nearby = (
  from: Token,
  way: 'next' | 'prev',
  reach: number,
  test: (token: Token) => unknown,
): Token | undefined => {
  let token = step(from, way);
  for (let left = reach; left > 0 && !endsClause(token); left -= 1) {
    if (test(token)) {
      return token;
    }
    token = step(token, way);
  }
  return undefined;
};

// "È" folds to "e": after a negation it is the verb.
const endsDenial = ({is, prev}: Token): unknown =>
  is.negation ??
  (is.auxiliary && prev.is.negation ? undefined : is.and) ??
  is.contrast ??
  !(is.stop ?? is.about ?? is.auxiliary ?? is.modal ?? is.spend);

/** Only small words may part a negation from what it denies: "non l'ho ancora pagato". */
export const isNegated = (token: Token): boolean =>
  nearby(token, 'prev', MOST_PASSED, endsDenial)?.is.negation === true;

export const countOf = (
  tokens: Token[],
  test: (token: Token) => unknown,
): number =>
  tokens.reduce((count, token) => (test(token) ? count + 1 : count), 0);

export const isTerse = ({tokens}: Sentence): boolean =>
  tokens.length <= TERSE ||
  (tokens.length <= LONGEST_TERSE &&
    countOf(
      tokens,
      ({kind, claimed, is}) =>
        kind === 'word' && !claimed && !is.stop && !is.filler,
    ) <= TERSE);

/** Tries a reader at every unclaimed token that could start its find. */
export const gather = <Found>(
  {tokens}: Sentence,
  couldStart: (token: Token) => unknown,
  readAt: (token: Token) => Found | null,
): Found[] => {
  const found: Found[] = [];
  for (const token of tokens) {
    const one = !token.claimed && couldStart(token) ? readAt(token) : null;
    if (one !== null) {
      found.push(one);
    }
  }
  return found;
};
