import {type Language, LANGUAGES} from '../../domain/language';
import {COMMON} from './common';
import {ENGLISH} from './en';
import {ITALIAN} from './it';
import {referenceVocabulary} from './reference';
import type {Senses} from './roles';
import type {Vocabulary} from './vocabulary';

interface Lexicon extends Record<Language | 'common', Map<string, Senses>> {
  /** The first words of every phrase, so that matching knows when to read on. */
  openings: Set<string>;
  /** Every role, with no value. */
  blank: Senses;
}

const expand = (entry: string): string[] => {
  const open = entry.indexOf('(');
  if (open < 0) {
    return [entry];
  }
  const close = entry.indexOf(')');
  const tails = expand(entry.slice(close + 1));
  return entry
    .slice(open + 1, close)
    .split('|')
    .flatMap(choice => tails.map(tail => entry.slice(0, open) + choice + tail));
};

const addOpenings = (phrase: string, openings: Set<string>): void => {
  for (
    let end = phrase.indexOf('_');
    end > 0;
    end = phrase.indexOf('_', end + 1)
  ) {
    openings.add(phrase.slice(0, end));
  }
};

const index = (
  vocabularies: Vocabulary[],
  openings: Set<string>,
): Map<string, Senses> => {
  const entries = new Map<string, Senses>();
  const addList = (list: string, senses: Senses): void => {
    const written = list.trim().split(/\s+/);
    for (const entry of list.includes('(')
      ? written.flatMap(expand)
      : written) {
      const earlier = entries.get(entry);
      entries.set(entry, earlier ? {...earlier, ...senses} : senses);
      if (entry.includes('_')) {
        addOpenings(entry, openings);
      }
    }
  };

  for (const [role, lists] of vocabularies.flatMap(it => Object.entries(it))) {
    if (typeof lists === 'string') {
      addList(lists, {[role]: true});
    } else {
      Object.entries(lists).forEach(([value, list = '']) =>
        addList(list, {[role]: value}),
      );
    }
  }
  return entries;
};

let loaded: Lexicon | undefined;

/** Built on first use, so that starting the app does not pay for it. */
export const lexicon = (): Lexicon => {
  if (!loaded) {
    const openings = new Set<string>();
    const common = [referenceVocabulary(), ...COMMON];
    const roles = [...ENGLISH, ...ITALIAN, ...common].flatMap(Object.keys);
    loaded = {
      blank: Object.fromEntries(
        [...roles, 'walletId'].map(role => [role, undefined]),
      ),
      en: index(ENGLISH, openings),
      it: index(ITALIAN, openings),
      common: index(common, openings),
      openings,
    };
  }
  return loaded;
};

export const otherLanguage = (language: Language): Language =>
  LANGUAGES.find(other => other !== language) ?? language;
