import type {Language} from '../../domain/language';
import {lexicon} from './lexicon';

const SHORTEST = 5;
/** In shorter words a changed letter too often makes another real word. */
const SHORTEST_FOR_ANY_SLIP = 7;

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

const isSlipOf = (typed: string, word: string): boolean => {
  let at = 1;
  while (at < typed.length && typed[at] === word[at]) {
    at += 1;
  }
  const agreeFrom = (inTyped: number, inWord: number): boolean =>
    typed.slice(at + inTyped) === word.slice(at + inWord);

  if (typed.length < word.length) {
    return word.length >= SHORTEST_FOR_ANY_SLIP && agreeFrom(0, 1);
  }
  if (typed.length > word.length) {
    return (
      (word.length >= SHORTEST_FOR_ANY_SLIP || typed[at] === typed[at - 1]) &&
      agreeFrom(1, 0)
    );
  }
  return typed[at] === word[at + 1] && typed[at + 1] === word[at]
    ? agreeFrom(2, 2)
    : word.length > SHORTEST_FOR_ANY_SLIP && agreeFrom(1, 1);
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
