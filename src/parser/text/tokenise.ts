import type {Language} from '../../domain/language';
import {readNumeral} from '../../domain/numerals';
import {ENDINGS} from '../lexicon/endings';
import {addOpenings, lexicon} from '../lexicon/lexicon';
import {languageOf, lookUpPhrase, lookUpWord} from '../lexicon/look-up';
import {isGrammar, type Senses} from '../lexicon/vocabulary';
import {joinNumberWords, readCompoundNumber} from './number-words';
import {type Piece, splitPieces} from './pieces';
import {before, type Sentence, Token} from './token';

const NO_SENSES: Senses = {};

const wordToken = ({text, kind, glued}: Piece, language: Language): Token => {
  const senses =
    kind === 'digits'
      ? NO_SENSES
      : readCompoundNumber(text) ?? lookUpWord(text, language);
  const token = new Token(
    text,
    kind,
    senses ?? NO_SENSES,
    glued,
    senses !== undefined,
  );
  const numeral = kind === 'digits' && readNumeral(text);
  if (numeral) {
    token.setNumeral(numeral);
  }
  return token;
};

/** Takes the longest phrase at each place, so that "ran into" is not a run. */
const matchPhrases = (
  pieces: Piece[],
  language: Language,
  names: ReadonlyMap<string, Senses>,
): Token[] => {
  const {openings} = lexicon();
  const nameOpenings = new Set<string>();
  names.forEach((_, name) => addOpenings(name, nameOpenings));

  const tokens: Token[] = [];
  let at = 0;
  for (let piece = pieces[0]; piece; piece = pieces[at]) {
    let token = wordToken(piece, language);
    const {tense} = token.is;
    let key = piece.text;
    at += 1;
    for (
      let end = at;
      end < pieces.length && (openings.has(key) || nameOpenings.has(key));
      end += 1
    ) {
      key += `_${pieces[end]?.text}`;
      const senses = lookUpPhrase(key, language) ?? names.get(key);
      if (senses) {
        token = new Token(
          key,
          'word',
          tense ? {tense, ...senses} : senses,
          piece.glued,
        );
        at = end + 1;
      }
    }
    if (token.kind === 'word' && names.has(token.text)) {
      token.is = {...token.is, ...names.get(token.text)};
    }
    tokens.push(token);
  }
  return tokens;
};

const link = (tokens: Token[]): void => {
  let previous = new Token('', 'edge', NO_SENSES);
  tokens.forEach((token, index) => {
    token.index = index;
    token.prev = previous;
    if (index > 0) {
      previous.next = token;
    }
    previous = token;
  });
  previous.next = new Token('', 'edge', NO_SENSES);
};

const tenseByEnding = (token: Token, language: Language): Senses['tense'] => {
  const {past, participle, future} = ENDINGS[language];
  const word = token.text.split('_', 1)[0] ?? '';
  if (participle.test(word)) {
    const isVerb =
      before(token, 'about').is.auxiliary ||
      (word.endsWith('o') &&
        !token.is.expense &&
        !token.is.shop &&
        !token.is.person &&
        !isGrammar(token.is));
    return isVerb ? 'past' : undefined;
  }
  return past.test(word)
    ? 'past'
    : future.test(word) && !token.listed
    ? 'future'
    : undefined;
};

/** `names` are the user's own: wallets and exercises. */
export const tokenise = (
  text: string,
  preferred: Language,
  names: ReadonlyMap<string, Senses> = new Map(),
): Sentence => {
  const pieces = splitPieces(text);
  const language = languageOf(
    pieces.map(piece => piece.text),
    preferred,
  );
  const tokens = joinNumberWords(matchPhrases(pieces, language, names));
  link(tokens);
  for (const token of tokens) {
    const tense =
      token.kind === 'word' &&
      !token.is.tense &&
      tenseByEnding(token, language);
    if (tense) {
      token.is = {...token.is, tense};
    }
  }
  const has = tokens.reduceRight(
    (all, token) => Object.assign(all, token.is),
    {},
  );
  return {tokens, language, has};
};
