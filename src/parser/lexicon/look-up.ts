import type {Language} from '../../domain/language';
import {ENDINGS} from './endings';
import {lexicon, otherLanguage} from './lexicon';
import {mendSlip} from './slips';
import {isGrammar, type Senses} from './vocabulary';

/** Shorter words of the other language are mostly something else in this one. */
const SHORTEST_BORROWED = 4;

const listedIn = (key: string, language: Language): Senses | undefined => {
  const own = lexicon()[language].get(key);
  const common = lexicon().common.get(key);
  return own && common ? {...common, ...own} : own ?? common;
};

const borrowed = (key: string, language: Language): Senses | undefined => {
  const senses = lexicon()[otherLanguage(language)].get(key);
  const isSafe =
    key.length >= SHORTEST_BORROWED || (senses && !isGrammar(senses));
  return isSafe && !senses?.ambiguous ? senses : undefined;
};

const inflected = (key: string, language: Language): Senses | undefined => {
  for (const [ending, replacements] of ENDINGS[language].inflections) {
    if (ending.test(key)) {
      for (const replacement of replacements) {
        const senses = listedIn(key.replace(ending, replacement), language);
        if (senses && !isGrammar(senses)) {
          return senses;
        }
      }
    }
  }
  return undefined;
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
  listedIn(mendSlip(word, language), language);

/** The language with more words of its own in the sentence. */
export const languageOf = (words: string[], preferred: Language): Language => {
  const count = (language: Language): number =>
    words.filter(word => lexicon()[language].has(word)).length;
  const other = otherLanguage(preferred);
  return count(other) > count(preferred) ? other : preferred;
};
