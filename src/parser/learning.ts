import type {Language} from '../domain/language';
import type {LearnedWord} from '../domain/records';

import {entryFor} from './text/pieces';
import type {Sentence, Token} from './text/token';
import {tokenise} from './text/tokenise';

/** In words. A longer name is still learned, through the words of its sentence. */
const LONGEST_NAME = 5;
const SHORTEST_WORD = 3;
/** Teaching has no interface language; the sentence's own words all but always decide. */
const TIE_BREAK: Language = 'en';

export interface Lessons {
  /** The learned words of the sentence, latest first. */
  words: LearnedWord[];
  /** The tokens that agree with the latest. */
  tokens: Token[];
  /** How much of what is distinctive in the sentence those are, from 0 to 1. */
  share: number;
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

/** Everyday words count only in a sentence that has no others. */
const distinctive = (tokens: Token[]): Token[] => {
  const content = tokens.filter(isContent);
  const telling = content.filter(token => !isEveryday(token));
  return telling.length > 0 ? telling : content;
};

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
    return {words: [], tokens: [], share: 0};
  }
  const words = tokens.flatMap(token =>
    token.text.split('_').map(text => ({text, token})),
  );
  const found: {lesson: LearnedWord; span: Token[]}[] = [];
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
  const counted = new Set([...agreeing, ...distinctive(tokens)]);
  return {
    words: found.map(({lesson}) => lesson),
    tokens: [...agreeing],
    share: agreeing.size / (counted.size || 1),
  };
};
