import type {Language} from '../../domain/language';
import {ENDINGS} from './endings';
import {lexicon, otherLanguage} from './lexicon';
import {mendSlip} from './slips';
import type {Senses} from './roles';
import {isGrammar} from './vocabulary';

/** Shorter units, numbers and months of the other language are mostly something else in this one. */
const SHORTEST_BORROWED = 4;

const listedIn = (key: string, language: Language): Senses | undefined => {
  const own = lexicon()[language].get(key);
  const common = lexicon().common.get(key);
  return own && common ? {...common, ...own} : own ?? common;
};

const borrowed = (key: string, language: Language): Senses | undefined => {
  const senses = lexicon()[otherLanguage(language)].get(key);
  const isSafe =
    key.length >= SHORTEST_BORROWED ||
    (senses && (!isGrammar(senses) || (senses.stop && key.length > 1)));
  return isSafe && !senses?.ambiguous ? senses : undefined;
};

const listedForm = (
  key: string,
  rules: [RegExp, string[]][],
  language: Language,
): Senses | undefined => {
  for (const [ending, replacements] of rules) {
    for (const replacement of ending.test(key) ? replacements : []) {
      const senses = listedIn(key.replace(ending, replacement), language);
      // An everyday word is listed in one form only, so that "Rossi" stays a name.
      if (
        senses &&
        !isGrammar(senses) &&
        Object.keys(senses).some(role => role !== 'plain' || language === 'en')
      ) {
        return senses;
      }
    }
  }
  return undefined;
};

const inflected = (key: string, language: Language): Senses | undefined =>
  listedForm(key, ENDINGS[language].inflections, language);

const conjugated = (word: string, language: Language): Senses | undefined => {
  const senses = listedForm(word, ENDINGS[language].conjugations, language);
  if (!senses) {
    return undefined;
  }
  const {life, health, training, sport, healthKind, mood} = senses;
  // A noun of some trade is often an everyday verb: "a shoot", "shooting stars".
  const work = senses.work && (`${Math.min(Number(senses.work), 2)}` as const);
  const task = ENDINGS[language].infinitive.test(word) ? true : undefined;
  return {
    life,
    work,
    health,
    training,
    sport,
    healthKind,
    task,
    mood: mood && '0',
  };
};

const told = (word: string, language: Language): Senses | undefined =>
  ENDINGS[language].telltales.find(([ending]) => ending.test(word))?.[1];

/** A slip is not taken for a small word or a declaration, where a wrong guess costs most. */
const mended = (word: string, language: Language): Senses | undefined => {
  const undrawn = word.replace(/(.)\1\1+/, '$1');
  const senses =
    listedIn(mendSlip(word, language), language) ??
    listedIn(undrawn, language) ??
    borrowed(undrawn, language);
  return senses?.stop || senses?.intention || senses?.number
    ? undefined
    : senses;
};

export const lookUpPhrase = (
  key: string,
  language: Language,
): Senses | undefined =>
  listedIn(key, language) ??
  borrowed(key, language) ??
  (key.endsWith('s') ? inflected(key, 'en') : undefined);

export const lookUpWord = (
  word: string,
  language: Language,
): Senses | undefined =>
  listedIn(word, language) ??
  borrowed(word, language) ??
  inflected(word, language) ??
  (word.endsWith('s') ? inflected(word, 'en') : undefined) ??
  conjugated(word, language) ??
  told(word, language) ??
  mended(word, language);
