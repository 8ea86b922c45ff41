import {lexicon} from '../lexicon/lexicon';
import type {Senses} from '../lexicon/vocabulary';
import {Token} from './token';

/** Adds up number words as they come: "two", "hundred", "six". */
class Tally {
  private done = 0;
  private current = 0;
  /** The next word must be below this to belong to the same number. */
  private room = Infinity;

  get total(): number {
    return this.done + this.current;
  }

  add({number, scale}: Senses): boolean {
    if (number && Number(number) < this.room) {
      const value = Number(number);
      this.current += value;
      this.room =
        [1000, 100, 10].find(unit => value % unit === 0 && value > 10) ?? 0;
      return true;
    }
    if (scale === '100' && this.current < 100) {
      this.current = (this.current || 1) * 100;
    } else if (
      scale &&
      scale !== '100' &&
      (this.current > 0 || this.done === 0)
    ) {
      this.done += (this.current || 1) * Number(scale);
      this.current = 0;
    } else {
      return false;
    }
    this.room = Number(scale);
    return true;
  }

  get takesAnd(): boolean {
    return this.room >= 100;
  }
}

const COMPOUND =
  /^(?:un|du|tre|qua|cin|se[dit]|ott|nov|di[ec]|dod|quin|ven|cent|mill).{3,}[eiaou]$/;
const LONGEST_PART = 11;

/** Italian writes a number as one word, and drops a vowel at the joins: "centottanta". */
const partsOf = (word: string): Senses[] | null => {
  for (
    let length = Math.min(word.length, LONGEST_PART);
    length >= 3;
    length -= 1
  ) {
    const head = word.slice(0, length);
    const rest = word.slice(length);
    const forms = /^[uo]/.test(rest)
      ? [head, `${head}a`, `${head}i`, `${head}o`]
      : [head];
    const part = forms
      .map(form => lexicon().it.get(form))
      .find(it => it?.number || it?.scale);
    const others = part && (rest ? partsOf(rest) : []);
    if (part && others) {
      return [part, ...others];
    }
  }
  return null;
};

export const readCompoundNumber = (word: string): Senses | undefined => {
  const parts = word.length < 60 && COMPOUND.test(word) ? partsOf(word) : null;
  const tally = new Tally();
  return parts?.every(part => tally.add(part))
    ? {number: `${tally.total}`}
    : undefined;
};

const startsNumber = (token: Token, previous?: Token): boolean =>
  token.is.number !== undefined ||
  (token.is.scale !== undefined &&
    !token.is.ambiguous &&
    previous?.kind !== 'digits');

/** Makes one token of each number that is spelled out. */
export const joinNumberWords = (tokens: Token[]): Token[] => {
  const joined: Token[] = [];
  const sensesAt = (at: number): Senses => tokens[at]?.is ?? {};
  let at = 0;
  for (let first = tokens[0]; first; first = tokens[at]) {
    if (!startsNumber(first, tokens[at - 1])) {
      joined.push(first);
      at += 1;
      continue;
    }
    const start = at;
    const tally = new Tally();
    for (;;) {
      const bridged =
        at > start && tally.takesAnd && sensesAt(at).and && sensesAt(at).stop
          ? 1
          : 0;
      const senses = sensesAt(at + bridged);
      if (
        (at > start && senses.scale && senses.ambiguous) ||
        !tally.add(senses)
      ) {
        break;
      }
      at += 1 + bridged;
    }
    let fraction = '';
    if (sensesAt(at).point && sensesAt(at + 1).number) {
      for (at += 1; sensesAt(at).number; at += 1) {
        fraction = /^[2-9]0$/.test(fraction)
          ? fraction.charAt(0) + sensesAt(at).number
          : fraction + sensesAt(at).number;
      }
    }
    if (
      first.is.scale &&
      joined[joined.length - 1]?.is.article === 'indefinite'
    ) {
      joined.pop();
    }
    const text = tokens
      .slice(start, at)
      .map(it => it.text)
      .join('_');
    const number = new Token(
      text,
      'spelled',
      {ambiguous: at === start + 1 ? first.is.ambiguous : undefined},
      first.glued,
    );
    number.setNumeral({whole: tally.total.toFixed(0), fraction});
    joined.push(number);
  }
  return joined;
};
