import type {Language} from '../../domain/language';
import {readNumeral} from '../../domain/numerals';
import {ENDINGS} from '../lexicon/endings';
import {addOpenings, lexicon} from '../lexicon/lexicon';
import {languageOf, lookUpPhrase, lookUpWord} from '../lexicon/look-up';
import {isGrammar, type Senses} from '../lexicon/vocabulary';
import {joinNumberWords, readCompoundNumber} from './number-words';
import {type Piece, splitPieces} from './pieces';
import {before, plays, type Sentence, Token} from './token';

const NO_SENSES: Senses = {};

interface Names {
  senses: ReadonlyMap<string, Senses>;
  openings: Set<string>;
}

const wordToken = (
  {text, kind, glued}: Piece,
  language: Language,
  named?: Senses,
): Token => {
  const listed =
    kind === 'digits'
      ? NO_SENSES
      : readCompoundNumber(text) ?? lookUpWord(text, language);
  const senses = named && kind === 'word' ? {...listed, ...named} : listed;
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

interface Phrase {
  length: number;
  senses: Senses;
}

/** The longest phrase that starts here, so that "ran into" is not a run. */
const phraseAt = (
  pieces: Piece[],
  start: number,
  language: Language,
  names: Names,
): Phrase | undefined => {
  const {openings} = lexicon();
  let key = pieces[start]?.text ?? '';
  let phrase: Phrase | undefined;
  for (
    let end = start + 1;
    end < pieces.length && (openings.has(key) || names.openings.has(key));
    end += 1
  ) {
    key += `_${pieces[end]?.text}`;
    const senses =
      lookUpPhrase(key, language) ??
      (names.senses.has(key) ? NO_SENSES : undefined);
    if (senses) {
      phrase = {
        length: end + 1 - start,
        senses: {...senses, ...names.senses.get(key)},
      };
    }
  }
  return phrase;
};

const isLinkWord = (token: Token): boolean =>
  plays(
    token,
    'of',
    'at',
    'to',
    'for',
    'from',
    'with',
    'article',
    'self',
    'seconds',
    'copula',
  );

/** One token for a phrase. A topic leaves the small words at its ends to the readers: "hours sleep". */
const joinPhrase = (words: Token[], senses: Senses): Token[] => {
  const isTopic = !isGrammar(senses) && !senses.exercise;
  const inner = isTopic ? words.filter(word => !isLinkWord(word)) : [];
  const start = inner[0] ? words.indexOf(inner[0]) : 0;
  const end = inner[0]
    ? words.lastIndexOf(inner[inner.length - 1] ?? inner[0]) + 1
    : words.length;
  const {
    is: {tense},
    glued,
  } = words[start] ?? {is: NO_SENSES};
  const {label} = words[end - 1]?.is ?? NO_SENSES;
  const text = words
    .slice(start, end)
    .map(word => word.text)
    .join('_');
  return [
    ...words.slice(0, start),
    new Token(
      text,
      'word',
      {...(tense && {tense}), ...(label && senses.note && {label}), ...senses},
      glued,
    ),
    ...words.slice(end),
  ];
};

const matchPhrases = (
  pieces: Piece[],
  language: Language,
  ownNames: ReadonlyMap<string, Senses>,
): Token[] => {
  const names = {senses: ownNames, openings: new Set<string>()};
  ownNames.forEach((_, name) => addOpenings(name, names.openings));
  const words = pieces.map(piece =>
    wordToken(piece, language, ownNames.get(piece.text)),
  );

  const tokens: Token[] = [];
  for (let at = 0; at < words.length; ) {
    const phrase = phraseAt(pieces, at, language, names);
    const span = words.slice(at, at + (phrase?.length ?? 1));
    tokens.push(...(phrase ? joinPhrase(span, phrase.senses) : span));
    at += span.length;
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
        !plays(token.prev, 'article', 'of', 'in', 'to', 'possessive') &&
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

/** A participle after a modal is still to come: "will be held", "va consegnata". */
const tenseOf = (token: Token, language: Language): Senses['tense'] => {
  const tense = token.is.tense ?? tenseByEnding(token, language);
  return tense === 'past' && token.prev.is.modal ? 'future' : tense;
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
    const tense = token.kind === 'word' && tenseOf(token, language);
    if (tense && tense !== token.is.tense) {
      token.is = {...token.is, tense};
    }
  }
  const has = tokens.reduceRight(
    (all, token) => Object.assign(all, token.is),
    {},
  );
  return {tokens, language, has};
};
