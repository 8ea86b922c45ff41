import {keep, remembering} from '../../domain/memo';
import type {Role} from '../lexicon/roles';
import type {Term} from '../text/terms';
import type {Token} from '../text/token';
import {type Signs, signsNamed} from './leanings';

/** What the leanings see of a token: the signs that it shows wherever it stands, and what others are made from. */
export interface Face extends Signs {
  /** The word itself, or a mark for a number, a price or an edge. */
  word: string;
  /** A small word is a sort of its own; any other goes by its most telling role. */
  sort: string;
  roles: string[];
  /** The signs worked out so far, by pose, and by the face that follows. */
  posed: (Signs | undefined)[];
  paired: Map<Face, Signs> | null;
}

const STEMS = [4, 6];
const ENDING = 3;
/** Of these roles it matters that a word has one, not which number, month or currency it is. */
const NAMELESS = /^(number|ordinal|month|weekday|exercise|currency)/;
const TELLING: Role[] = [
  'payer',
  'person',
  'income',
  'paperwork',
  'bill',
  'wallet',
  'expense',
  'shop',
  'healthKind',
  'sport',
  'exercise',
  'work',
  'money',
  'task',
  'label',
  'mood',
];

const makeFace = (
  word: string,
  sort: string,
  roles: string[] = [],
  spelling: string[] = [],
): Face => {
  const {names, place, turn} = signsNamed([
    ...spelling,
    ...roles.map(role => `role:${role}`),
  ]);
  return {names, place, turn, paired: null, posed: [], word, sort, roles};
};

const markFace = (mark: string): Face =>
  makeFace(mark, mark, [], [`word:${mark}`]);

const EDGE = markFace('^');
const NUMBER = markFace('#');
const PRICE = markFace('<price>');

/** No sentence that was fitted on names the user's own wallets, so each looks like any account. */
const OWN_WALLET = makeFace('account', '<wallet>', [
  'wallet',
  'wallet=account',
]);

const rolesOf = ({fills}: Term): string[] =>
  fills.flatMap(({role, value}) =>
    value === true || NAMELESS.test(role) ? role : [role, `${role}=${value}`],
  );

const spellingOf = ({text, words}: Term): string[] => [
  `word:${text}`,
  ...(words > 1 ? text.split('_').map(part => `word:${part}`) : []),
  ...STEMS.filter(length => text.length >= length).map(
    length => `stem:${text.slice(0, length)}`,
  ),
  ...(text.length > ENDING + 1 ? [`end:${text.slice(-ENDING)}`] : []),
];

const wordFace = (term: Term): Face => {
  const {text, is, listed, verbForm} = term;
  const look = `${listed ? 'listed' : 'unlisted'}=${verbForm ?? 'word'}`;
  const sort =
    term.isGrammar || term.kind === 'mark'
      ? text
      : `<${TELLING.find(role => is[role]) ?? look}>`;
  return makeFace(text, sort, [...rolesOf(term), look], spellingOf(term));
};

// Which month or unit a reader took says nothing more than its role does.
const claimedFace = remembering((roles: string) =>
  makeFace('<read>', '<read>', roles ? roles.split(' ') : []),
);

/** A face for a word that is known only by its roles, as a learned one is. */
export const standIn = (sort: string, roles: string[]): Face =>
  makeFace(`<${sort}>`, `<${sort}>`, roles);

export const faceOf = ({term, claimed, inFigure}: Token): Face => {
  if (inFigure) {
    return PRICE;
  }
  if (term.kind === 'edge') {
    return EDGE;
  }
  if (claimed) {
    return (term.claimedFace ??= claimedFace(
      rolesOf(term)
        .map(role => role.replace(/ /g, '_'))
        .join(' '),
    ));
  }
  if (term.numeral || term.kind === 'digits') {
    return NUMBER;
  }
  return (term.face ??= term.is.walletId ? OWN_WALLET : wordFace(term));
};

export const pairOf = (first: Face, second: Face): Signs => {
  const paired = (first.paired ??= new Map());
  let signs = paired.get(second);
  if (!signs) {
    signs = signsNamed([
      `pair:${first.word} ${second.word}`,
      `sorts:${first.sort} ${second.sort}`,
    ]);
    keep(paired, second, signs);
  }
  return signs;
};
