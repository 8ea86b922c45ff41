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

/** Spells out an entry's first choice: `pa(y|id)_(me|us)` is `pay_(me|us)` and `paid_(me|us)`. */
const expand = (entry: string): string[] => {
  const [open, close] = [entry.indexOf('('), entry.indexOf(')')];
  return entry
    .slice(open + 1, close)
    .split('|')
    .map(choice => entry.slice(0, open) + choice + entry.slice(close + 1));
};

/** Longest first, since the shorter ones of a known opening are known too. */
const addOpenings = (phrase: string, openings: Set<string>): void => {
  let end = phrase.lastIndexOf('_');
  while (end > 0 && openings.size < openings.add(phrase.slice(0, end)).size) {
    end = phrase.lastIndexOf('_', end - 1);
  }
};

const index = (
  vocabularies: Vocabulary[],
  openings: Set<string>,
): Map<string, Senses> => {
  const entries = new Map<string, Senses>();
  const addList = (list: string, senses: Senses): void => {
    // Words that were in the same lists before share their senses afterward too.
    const merged = new Map<Senses, Senses>();
    const written = list.trim().split(/\s+/);
    for (let at = 0; at < written.length; at += 1) {
      const entry = written[at] as string;
      if (entry.includes('(')) {
        written.push(...expand(entry));
        continue;
      }
      const earlier = entries.get(entry);
      if (earlier && !merged.has(earlier)) {
        merged.set(earlier, {...earlier, ...senses});
      }
      entries.set(entry, earlier ? (merged.get(earlier) as Senses) : senses);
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
