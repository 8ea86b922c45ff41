import type {Language} from '../../domain/language';
import type {Numeral} from '../../domain/numerals';
import type {Role, Senses} from '../lexicon/vocabulary';

/** A word, phrase, number or mark, linked to its neighbours. */
export class Token {
  /** Past either end of the sentence lies an edge, whose neighbours are edges. */
  prev: Token = this;
  next: Token = this;
  index = -1;
  numeral: Numeral | null = null;
  /** NaN where the token is no number, so that every comparison fails. */
  value = NaN;
  /** A reader has used it, and no other may. */
  claimed = false;
  /** Part of a figure that may be money. */
  inFigure = false;

  constructor(
    /** Folded, with `_` between the words of a phrase. */
    public text: string,
    public kind: 'word' | 'digits' | 'spelled' | 'mark' | 'edge',
    public is: Senses,
    public glued = false,
    public listed = true,
  ) {}

  setNumeral(numeral: Numeral): void {
    this.numeral = numeral;
    this.value = Number(`${numeral.whole}.${numeral.fraction}`);
  }
}

export interface Sentence {
  tokens: Token[];
  language: Language;
  /** Every role that some token has, with the value of the first to have it. */
  has: Senses;
}

export const plays = ({is}: Token, ...roles: Role[]): boolean => {
  for (let at = 0; at < roles.length; at += 1) {
    if (is[roles[at] as Role]) {
      return true;
    }
  }
  return false;
};

export const isFreeNumber = (token: Token): boolean =>
  token.numeral !== null && !token.claimed;

export const isWhole = (token: Token, least: number, most: number): boolean =>
  token.value >= least &&
  token.value <= most &&
  !token.claimed &&
  token.numeral?.fraction === '';

/** A unit follows, so the number is a measure of that and of nothing else. */
export const isMeasured = ({next}: Token): boolean =>
  plays(
    next,
    'currency',
    'cent',
    'metres',
    'kilos',
    'seconds',
    'period',
    'unit',
  ) &&
  !next.is.each &&
  (!next.is.ambiguous || next.glued) &&
  // These belong to the number after them: "ore 8", "€ 12".
  !(plays(next, 'clock', 'currency') && next.next.numeral);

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

const walk = (from: Token, way: 'next' | 'prev', roles: Role[]): Token => {
  let token = from[way];
  // Bounded, so that a long run of such words costs no more than a short one.
  for (let left = 4; left > 0 && plays(token, ...roles); left -= 1) {
    token = token[way];
  }
  return token;
};

/** The next token, passing over any that have these roles. */
export const after = (token: Token, ...passing: Role[]): Token =>
  walk(token, 'next', passing);
export const before = (token: Token, ...passing: Role[]): Token =>
  walk(token, 'prev', passing);

/** The nearest token of the same clause, within reach, that passes the test. */
export const nearby = (
  from: Token,
  way: 'next' | 'prev',
  reach: number,
  test: (token: Token) => unknown,
): Token | undefined => {
  let token = from[way];
  for (let left = reach; left > 0 && !endsClause(token); left -= 1) {
    if (test(token)) {
      return token;
    }
    token = token[way];
  }
  return undefined;
};

/** Only small words may part a negation from what it denies: "non l'ho ancora pagato". */
export const isNegated = (token: Token): boolean =>
  nearby(
    token,
    'prev',
    4,
    it =>
      plays(it, 'negation', 'and', 'contrast') ||
      !plays(it, 'stop', 'about', 'auxiliary', 'modal', 'spend'),
  )?.is.negation === true;

/** In words that carry meaning: a line this short is a jotting, which leaves out what a sentence would say. */
const TERSE = 6;

export const isTerse = ({tokens}: Sentence): boolean =>
  tokens.filter(
    token =>
      token.kind === 'word' &&
      !token.claimed &&
      !plays(token, 'stop', 'filler'),
  ).length <= TERSE;

/** Tries a reader at every unclaimed token, and gathers what it finds. */
export const gather = <Found>(
  {tokens}: Sentence,
  readAt: (token: Token) => Found | null,
): Found[] => {
  const found: Found[] = [];
  for (const token of tokens) {
    const one = token.claimed ? null : readAt(token);
    if (one !== null) {
      found.push(one);
    }
  }
  return found;
};
