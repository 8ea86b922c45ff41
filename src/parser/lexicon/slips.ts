import type {Language} from '../../domain/language';
import {lexicon} from './lexicon';

const SHORTEST = 5;
const LONG = 8;
const KEYBOARD = 'qwertyuiop asdfghjkl zxcvbnm';

const shelves: Partial<Record<Language, Map<string, string[]>>> = {};

// Slips in the first or last letter are not mended: those are mostly other words.
const shelfOf = (word: string, length: number): string =>
  word.charAt(0) + length + word.charAt(word.length - 1);

const shelve = (language: Language): Map<string, string[]> => {
  const shelved = new Map<string, string[]>();
  const add = (_: unknown, word: string): void => {
    if (word.length >= SHORTEST && !word.includes('_')) {
      const key = shelfOf(word, word.length);
      shelved.get(key)?.push(word) ?? shelved.set(key, [word]);
    }
  };
  lexicon()[language].forEach(add);
  lexicon().common.forEach(add);
  return shelved;
};

const areNeighbours = (a = '', b = ''): boolean =>
  KEYBOARD.includes(a + b) || KEYBOARD.includes(b + a);

/** Only slips that fingers really make, since any other change too often gives a real word. */
const isSlipOf = (typed: string, word: string): boolean => {
  let at = 1;
  while (at < typed.length && typed[at] === word[at]) {
    at += 1;
  }
  const agreeFrom = (inTyped: number, inWord: number): boolean =>
    typed.slice(at + inTyped) === word.slice(at + inWord);
  const isLong = word.length >= LONG;

  if (typed.length < word.length) {
    return (
      agreeFrom(0, 1) &&
      (isLong || (word.length > SHORTEST + 1 && word[at] === word[at - 1]))
    );
  }
  if (typed.length > word.length) {
    const isStray =
      areNeighbours(typed[at], typed[at - 1]) ||
      areNeighbours(typed[at], typed[at + 1]);
    return (
      agreeFrom(1, 0) && (typed[at] === typed[at - 1] || (isLong && isStray))
    );
  }
  return typed[at] === word[at + 1] && typed[at + 1] === word[at]
    ? agreeFrom(2, 2)
    : isLong && areNeighbours(typed[at], word[at]) && agreeFrom(1, 1);
};

/** The listed word that is one slip of the finger away, else the word itself. */
export const mendSlip = (typed: string, language: Language): string => {
  if (typed.length < SHORTEST) {
    return typed;
  }
  const shelved = (shelves[language] ??= shelve(language));
  for (const longer of [0, 1, -1]) {
    const mended = shelved
      .get(shelfOf(typed, typed.length + longer))
      ?.find(word => isSlipOf(typed, word));
    if (mended) {
      return mended;
    }
  }
  return typed;
};
