import type {Language} from '../../domain/language';
import {remembering} from '../../domain/memo';
import {lexicon, otherLanguage} from '../lexicon/lexicon';
import type {Senses} from '../lexicon/roles';
import {joinNumberWords} from './number-words';
import {joinNames, joinPhrases} from './phrases';
import {cutUp, spell} from './pieces';
import {tenseOf} from './tenses';
import {blankSenses, makeTerm, type Term, TERMS} from './terms';
import {type Sentence, Token} from './token';

/** A piece of text, with its first term in each language that has asked for it. */
interface Piece extends Record<Language, Term | null> {
  glued: boolean;
  /** 1 where only English lists it, and -1 where only Italian does. */
  vote: number;
  first: string;
  /** Only digits that are no numeral fall into several terms. */
  rest: string[] | null;
}

const pieceOf = remembering((written: string): Piece => {
  const [first = '', ...rest] = spell(written);
  const voteOf = (language: Language): number =>
    lexicon()[language].has(first) ? 1 : 0;
  return {
    glued: !/^\s/.test(written),
    vote: voteOf('en') - voteOf('it'),
    en: null,
    it: null,
    rest: rest.length > 0 ? rest : null,
    first,
  };
});

/** The language with more words of its own in the sentence. */
const languageOf = (pieces: Piece[], preferred: Language): Language => {
  const lead = pieces.reduce((sum, {vote}) => sum + vote, 0);
  const isOutvoted = preferred === 'en' ? lead < 0 : lead > 0;
  return isOutvoted ? otherLanguage(preferred) : preferred;
};

const wordsOf = (pieces: Piece[], language: Language): Token[] => {
  const words: Token[] = [];
  const lookUp = TERMS[language];
  for (const piece of pieces) {
    const term =
      language === 'en'
        ? (piece.en ??= lookUp(piece.first))
        : (piece.it ??= lookUp(piece.first));
    words.push(new Token(term, piece.glued && words.length > 0));
    piece.rest?.forEach(text => words.push(new Token(lookUp(text), true)));
  }
  return words;
};

const edgeTerm = remembering((language: Language) =>
  makeTerm('', 'edge', {}, language),
);

const link = (tokens: Token[], language: Language): void => {
  const edge = new Token(edgeTerm(language));
  let previous = edge;
  for (const token of tokens) {
    token.index = previous.index + 1;
    token.prev = previous;
    token.next = edge;
    if (previous !== edge) {
      previous.next = token;
    }
    previous = token;
  }
};

const summarise = (tokens: Token[], language: Language): Sentence => {
  const has: Record<string, unknown> = blankSenses();
  let past = false;
  let numbers = 0;
  for (const token of tokens) {
    token.tense =
      token.is.tense || token.term.verbForm ? tenseOf(token) : undefined;
    past ||= token.tense === 'past';
    numbers += token.numeral ? 1 : 0;
  }
  // Backwards, so that the first token to have a role has the last word.
  for (let at = tokens.length - 1; at >= 0; at -= 1) {
    for (const {role, value} of (tokens[at] as Token).term.fills) {
      has[role] = value;
    }
  }
  return {tokens, language, has, past, numbers};
};

/** `names` are the user's own, wallets and exercises, each with what it means. */
export const tokenise = (
  text: string,
  preferred: Language,
  names: [string, Senses][] = [],
): Sentence => {
  const pieces = cutUp(text).map(piece => pieceOf(piece));
  const language = languageOf(pieces, preferred);
  const words = wordsOf(pieces, language);
  const named = names.length > 0 ? joinNames(words, names, language) : words;
  const tokens = joinNumberWords(joinPhrases(named, language));
  link(tokens, language);
  return summarise(tokens, language);
};
