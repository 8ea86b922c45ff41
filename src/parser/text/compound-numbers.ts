import {lexicon} from '../lexicon/lexicon';
import type {Senses} from '../lexicon/roles';
import {Tally} from './tally';

const COMPOUND =
  /^(?:un|d[uio]|tre|qu|c[ie]n|se|ott|nov|ven|mill).{3,}(?:[eiaou]|un)$/;
const LONGEST_PART = 11;
const LONGEST_WORD = 60;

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
  // Before a noun, "uno" loses its vowel: "quarantun euro".
  const parts =
    word.length <= LONGEST_WORD && COMPOUND.test(word)
      ? partsOf(word.replace(/un$/, 'uno'))
      : null;
  const tally = new Tally();
  return parts?.every(part => tally.add(part))
    ? {number: `${tally.total}`}
    : undefined;
};
