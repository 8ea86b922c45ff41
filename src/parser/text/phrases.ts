import type {Language} from '../../domain/language';
import {remembering} from '../../domain/memo';
import type {Role, Senses} from '../lexicon/roles';
import {extend, makeTerm, sensesOf, type Term, TERMS} from './terms';
import {Token} from './token';

const LINK_ROLES: Role[] = [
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
  'day',
];

const isInner = (word: Term): boolean =>
  !LINK_ROLES.some(role => word.is[role]);

/** A topic leaves the small words at its ends to the readers: "hours sleep", "at work". */
const partsOf = (phrase: Term, language: Language): Term[] => {
  const words = phrase.text.split('_').map(word => TERMS[language](word));
  const inner = words.map(isInner);
  const isTrimmed =
    !phrase.isGrammar && !phrase.is.exercise && inner.includes(true);
  const start = isTrimmed ? inner.indexOf(true) : 0;
  const end = isTrimmed ? inner.lastIndexOf(true) + 1 : words.length;

  const core = words.slice(start, end);
  const inherited = {
    tense: core[0]?.is.tense,
    bill: phrase.is.expense && core.find(word => word.is.bill)?.is.bill,
    label: phrase.is.note && core[core.length - 1]?.is.label,
  };
  const text = core.map(word => word.text).join('_');
  return [
    ...words.slice(0, start),
    makeTerm(text, 'word', {...inherited, ...sensesOf(phrase)}, language),
    ...words.slice(end),
  ];
};

const PARTS: Record<Language, (phrase: Term) => Term[]> = {
  en: remembering(phrase => partsOf(phrase, 'en')),
  it: remembering(phrase => partsOf(phrase, 'it')),
};

/** "S$5" is Singapore's, and "Joe's $5" is not. */
const isApart = (opening: Term, next: Token): boolean =>
  next.text === '$' && !next.glued && opening.text.length === 1;

/** "A4" is paper, and "a 4 euro" a price. */
const endsInPrice = (last: Token, following?: Token): boolean =>
  last.kind === 'digits' && !!following?.is.currency;

/** Takes the longest phrase at each place, so that "ran into" is not a run. */
export const joinPhrases = (words: Token[], language: Language): Token[] => {
  const tokens: Token[] = [];
  let at = 0;
  for (let word = words[0]; word; word = words[at]) {
    let phrase: Term | undefined;
    let opening: Term | null = word.term;
    at += 1;
    for (
      let end = at, next = words[at];
      opening?.longer && next;
      next = words[end]
    ) {
      opening = isApart(opening, next)
        ? null
        : extend(opening, next.term, language);
      end += 1;
      if (opening?.listed && !endsInPrice(next, words[end])) {
        phrase = opening;
        at = end;
      }
    }
    if (phrase) {
      const {glued} = word;
      PARTS[language](phrase).forEach((part, place) =>
        tokens.push(new Token(part, glued && place === 0)),
      );
    } else {
      tokens.push(word);
    }
  }
  return tokens;
};

/** Makes one token of each of the user's own names, which keeps what the lexicon says of it too. */
export const joinNames = (
  words: Token[],
  names: [string, Senses][],
  language: Language,
): Token[] => {
  const tokens = [...words];
  for (const [name, senses] of [...names].sort(
    ([a], [b]) => b.length - a.length,
  )) {
    const parts = name.split('_');
    for (let at = 0; /\p{L}/u.test(name) && at < tokens.length; at += 1) {
      if (parts.every((part, place) => tokens[at + place]?.text === part)) {
        const term = makeTerm(
          name,
          'word',
          {...sensesOf(TERMS[language](name)), ...senses},
          language,
        );
        tokens.splice(at, parts.length, new Token(term, tokens[at]?.glued));
      }
    }
  }
  return tokens;
};
