import type {Findings} from '../findings';
import {after, countOf, plays, type Sentence, type Token} from '../text/token';
import type {Evidence} from './evidence';

/** From this many words, a line is a sentence and not a label. */
const SENTENCE_WORDS = 4;
const LONG_WORDS = 10;

/** "Um, hang on", "ah sure look", "ugh": words that only fill a silence. */
export const isMereTalk = ({
  sentence: {tokens, has},
  lessons,
}: Findings): boolean => {
  const said = tokens.filter(({kind, is, term, claimed}) =>
    kind === 'mark'
      ? term.listed && !term.isGrammar
      : claimed || !(is.stop ?? is.filler),
  );
  const [first] = said;
  if (lessons.words.length > 0 || !first) {
    return lessons.words.length === 0;
  }
  const isSlight =
    said.length === 1 &&
    tokens.length <= SENTENCE_WORDS &&
    first.kind === 'word' &&
    !first.claimed &&
    !plays(first, 'healthKind', 'sport', 'mood');
  const isCounting = said.every(token => token.value < 10);
  return has.filler
    ? isSlight || isCounting
    : tokens.length === 1 && first.term.words <= 1 && has.mood === '0';
};

const opensWithTask = ({tokens}: Sentence): boolean => {
  const first = tokens.find(
    ({is, claimed}) =>
      !claimed && !(is.filler ?? is.pause ?? is.clock ?? is.deadline ?? is.on),
  );
  const isInfinitive =
    first?.term.verbForm === 'infinitive' &&
    !first.is.expense &&
    !first.term.isGrammar;
  return isInfinitive || first?.is.task === true;
};

const isYearAhead = ({is, prev}: Token): boolean =>
  is.period === 'years' &&
  (prev.is.which === 'this' || prev.is.which === 'next');

/** "Learn Spanish", "run a marathon next year". */
const isResolution = ({tokens, has}: Sentence): boolean => {
  const first = tokens[0];
  return (
    !!first &&
    (Number(first.is.goals) >= 3 ||
      (!!has.which &&
        !has.self &&
        tokens.some(isYearAhead) &&
        plays(first, 'task', 'sport', 'goals', 'negation')))
  );
};

const isList = ({tokens}: Sentence): boolean => {
  const commas = countOf(tokens, token => token.text === ',');
  const goods = countOf(tokens, token => token.is.expense);
  const words = countOf(tokens, token => token.kind === 'word');
  return (
    (commas >= 2 && words <= (commas + 1) * 2.5) ||
    (goods >= 3 && goods >= words * 0.6)
  );
};

/** "The key is under the mat", "la lettura è 1.482". */
const statesFact = (token: Token): unknown => {
  const next = token.is.copula && !token.is.self ? after(token, 'about') : null;
  return (
    next &&
    (next.is.place ??
      next.is.currency ??
      (next.numeral && !next.next.is.period))
  );
};

/** A size, a code or a quantity that no reader wanted. */
const isLooseNumber = ({numeral, claimed, glued, prev, next}: Token): unknown =>
  numeral &&
  (prev.is.label ??
    (!claimed && (next.is.unit ?? next.is.kilos ?? next.is.metres ?? glued)));

const isHeadingColon = (token: Token): boolean =>
  token.text === ':' && !token.next.glued;

const isWithSomeone = ({is, next}: Token): unknown =>
  is.with && next.kind === 'word' && !next.listed;

/** How much a line reads like a diary: a sentence, in the past, in the first person, at length. */
const tellingOf = (
  {past, has}: Sentence,
  words: number,
  isPersonal: boolean,
): number => {
  if (words < SENTENCE_WORDS) {
    return past ? 0.6 : 0;
  }
  return (
    (past ? 1.1 : 0.5) +
    (has.self ? 0.3 : 0) +
    (words >= LONG_WORDS && isPersonal ? 0.25 : 0)
  );
};

/** What the build of a sentence says, whatever its words are about. */
export const weighShape = (
  {sentence, dates, hasDeadline, hasClockTime}: Findings,
  evidence: Evidence,
): void => {
  const {tokens, has, past} = sentence;
  const words = tokens.reduce((count, token) => count + token.term.words, 0);
  const isTask = opensWithTask(sentence) && !(past && has.mood);
  const isDated = hasClockTime || dates.some(date => !date.isDeadline);
  const isPersonal = past || isDated || !!(has.self ?? has.mood ?? has.person);

  evidence.add(
    isTask ? 'note' : 'life',
    isTask ? 2.2 : tellingOf(sentence, words, isPersonal),
  );
  evidence.addIf(has.with && tokens.some(isWithSomeone), 'life', 1);
  evidence.addIf(!past && isResolution(sentence), 'goals', 5.5);
  evidence.addIf(!past && has.which && tokens.some(isYearAhead), 'goals', 2.4);
  evidence.addIf(hasDeadline, 'note', has.person || has.expense ? 1.8 : 1);
  evidence.addIf(
    words >= SENTENCE_WORDS && !isPersonal && !hasDeadline,
    'note',
    1.4,
  );
  // "The good scissors are in the hall": with nobody in it, a mild word is no feeling.
  if (
    !past &&
    (!has.mood || (has.mood === '0' && !has.self && !has.person && !!has.place))
  ) {
    evidence.addIf(tokens.length > 2 && isList(sentence), 'note', 2.2);
    evidence.addIf(
      !isDated && has.copula && tokens.some(statesFact),
      'note',
      2,
    );
    evidence.addIf(
      !isDated && sentence.hasNumber && tokens.some(isLooseNumber),
      'note',
      1.7,
    );
    evidence.addIf(has.pause && tokens.some(isHeadingColon), 'note', 1.5);
  }
};
