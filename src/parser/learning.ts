import type {Language} from '../domain/language';
import type {LearnedWord} from '../domain/records';

import {entryFor} from './text/pieces';
import {before, plays, type Sentence, type Token} from './text/token';
import {tokenise} from './text/tokenise';

/** In words. A longer name is still learned, through the words of its sentence. */
const LONGEST_NAME = 5;
const SHORTEST_WORD = 3;
/** Teaching has no interface language; the sentence's own words all but always decide. */
const TIE_BREAK: Language = 'en';

/** A learned word, and where it stands. */
export interface Recalled {
  lesson: LearnedWord;
  span: Token[];
}

export interface Lessons {
  /** The learned words of the sentence, latest first. */
  words: LearnedWord[];
  found: Recalled[];
  /** The tokens that agree with the latest. */
  tokens: Token[];
}

const keyOf = (entry: string): string => entry.replace(/_/g, ' ');

const isContent = (token: Token): boolean =>
  token.kind === 'word' &&
  token.text.length >= SHORTEST_WORD &&
  !token.term.isGrammar;

/** "New", "went", "mum": words that turn up beside anything. */
const isEveryday = ({is, tense}: Token): boolean =>
  !!(is.plain ?? is.person ?? is.mood ?? tense === 'past') &&
  !(is.expense ?? is.shop ?? is.sport ?? is.healthKind);

const mayBeName = (token: Token): boolean =>
  isContent(token) &&
  !token.tense &&
  !plays(token, 'expense', 'shop', 'sport', 'exercise', 'healthKind', 'work');

/** The word that introduces a name, or a row of them: "with Marco and Anna Rossi". */
const leadOfName = (token: Token): Token => {
  let lead = token;
  for (let left = LONGEST_NAME; left > 0 && mayBeName(lead); left -= 1) {
    lead = before(lead, 'possessive', 'article', 'and');
  }
  return lead;
};

const isCompanion = (token: Token): boolean => !!leadOfName(token).is.with;

/** "With Marco", "a Milano", "per Anna". A shop is "at Zorblax", "al Zorblax" or "da Zorblax". */
export const isCircumstance = (token: Token): boolean => {
  const lead = leadOfName(token);
  return plays(lead, 'with', 'in', 'for') || (!!lead.is.to && !lead.is.place);
};

/** Each kind of word counts only in a sentence that has none of a more telling kind. */
const LESS_TELLING = [isEveryday, isCompanion, isCircumstance];

const distinctive = (tokens: Token[]): Token[] =>
  LESS_TELLING.reduce((kept, isLess) => {
    const telling = kept.filter(token => !isLess(token));
    return telling.length > 0 ? telling : kept;
  }, tokens.filter(isContent));

export const lexiconKey = (name: string): string => keyOf(entryFor(name));

export const teachableWords = (text: string): string[] => [
  ...new Set(
    distinctive(tokenise(text, TIE_BREAK).tokens).map(token =>
      keyOf(token.text),
    ),
  ),
];

export const recall = (
  {tokens}: Sentence,
  learned: ReadonlyMap<string, LearnedWord> | undefined,
): Lessons => {
  if (!learned?.size) {
    return {words: [], found: [], tokens: []};
  }
  const words = tokens.flatMap(token =>
    token.text.split('_').map(text => ({text, token})),
  );
  const found: Recalled[] = [];
  words.forEach((_, start) => {
    let key = '';
    const span: Token[] = [];
    for (const {text, token} of words.slice(start, start + LONGEST_NAME)) {
      key = key ? `${key} ${text}` : text;
      span.push(token);
      const lesson = learned.get(key);
      if (lesson) {
        found.push({lesson, span: [...span]});
      }
    }
  });
  found.sort(
    (a, b) =>
      Date.parse(b.lesson.lastUsed) - Date.parse(a.lesson.lastUsed) ||
      b.span.length - a.span.length,
  );

  const agreeing = new Set(
    found
      .filter(({lesson}) => lesson.category === found[0]?.lesson.category)
      .flatMap(({span}) => span),
  );
  return {
    words: found.map(({lesson}) => lesson),
    found,
    tokens: [...agreeing],
  };
};
