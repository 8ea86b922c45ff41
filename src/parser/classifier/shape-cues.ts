import type {Findings} from '../findings';
import {ENDINGS} from '../lexicon/endings';
import {isGrammar} from '../lexicon/vocabulary';
import {after, isTerse, plays, type Sentence, type Token} from '../text/token';
import {type Cue, cueIf} from './cue';

/** From this many words, a line is a sentence and not a label. */
const SENTENCE_WORDS = 4;
const LONG_WORDS = 10;

/** In seconds: so many hours at one thing are mostly work. */
const LONG_STINT = 3 * 3600;

const wordsIn = (tokens: Token[]): number =>
  tokens.reduce(
    (count, token) =>
      count + (token.kind === 'mark' ? 0 : token.text.split('_').length),
    0,
  );

const opensWithTask = ({tokens, language}: Sentence): boolean => {
  const first = tokens.find(
    ({is, claimed}) =>
      !is.filler &&
      !is.pause &&
      !claimed &&
      !is.clock &&
      !is.deadline &&
      !is.on,
  );
  return (
    !!first &&
    (first.is.task === true ||
      (!first.is.expense &&
        !isGrammar(first.is) &&
        ENDINGS[language].infinitive.test(first.text)))
  );
};

/** "Learn Spanish", "run a marathon next year". */
const isResolution = ({tokens, has}: Sentence): boolean => {
  const [first] = tokens;
  const isYearly = tokens.some(
    token =>
      token.is.period === 'years' &&
      token.prev.is.which &&
      token.prev.is.which !== 'last',
  );
  return (
    Number(first?.is.goals) >= 3 ||
    (isYearly &&
      !has.self &&
      !!first &&
      plays(first, 'task', 'sport', 'goals', 'negation'))
  );
};

const isList = ({tokens}: Sentence): boolean => {
  const commas = tokens.filter(token => token.text === ',').length;
  const goods = tokens.filter(token => token.is.expense).length;
  const words = tokens.filter(token => token.kind === 'word').length;
  return (
    (commas >= 2 && words <= (commas + 1) * 2.5) ||
    (goods >= 3 && goods >= words * 0.6)
  );
};

/** "The key is under the mat", "la lettura è 1.482". */
const statesFact = ({tokens}: Sentence): boolean =>
  tokens.some(token => {
    const next = after(token, 'about');
    return (
      token.is.copula &&
      !token.is.self &&
      (next.is.place ||
        (next.numeral && !next.next.is.period) ||
        next.is.currency)
    );
  });

const hasLooseNumber = ({tokens}: Sentence): boolean =>
  tokens.some(
    token =>
      token.numeral &&
      (token.prev.is.label ||
        (!token.claimed &&
          (token.next.is.unit ||
            token.next.is.kilos ||
            token.next.is.metres ||
            token.glued))),
  );

/** "Um, hang on", "ah sure look": words that only fill a silence. */
export const isMereTalk = ({
  sentence: {tokens, has},
  lessons,
}: Findings): boolean => {
  const said = tokens.filter(token =>
    token.kind === 'mark'
      ? token.listed && !isGrammar(token.is)
      : token.claimed || !plays(token, 'stop', 'filler'),
  );
  const isSlight =
    said.length === 1 &&
    tokens.length <= SENTENCE_WORDS &&
    has.filler &&
    said[0]?.kind === 'word' &&
    !said[0].claimed &&
    !plays(said[0], 'healthKind', 'sport', 'mood');
  const isSigh = tokens.length === 1 && has.mood === '0';
  const isCounting =
    said.every(token => token.numeral && token.value < 10) && has.filler;
  return (
    (said.length === 0 || !!isSlight || isSigh || !!isCounting) &&
    lessons.words.length === 0
  );
};

/** What the build of a sentence says, whatever its words are about. */
export const shapeCues = ({
  sentence,
  setting,
  dates,
  hasDeadline,
  hasClockTime,
}: Findings): Cue[] => {
  const {tokens, has} = sentence;
  const words = wordsIn(tokens);
  const isTask = opensWithTask(sentence) && !(setting.past && has.mood);
  const isDated = dates.some(date => !date.isDeadline) || hasClockTime;
  const isImpersonal = !setting.past && !has.mood;
  const isPersonal =
    setting.past || isDated || !!(has.self ?? has.mood ?? has.person);
  const isSentence = words >= SENTENCE_WORDS;
  const telling = isSentence
    ? (setting.past ? 1.1 : 0.5) +
      (has.self ? 0.3 : 0) +
      (words >= LONG_WORDS && isPersonal ? 0.25 : 0)
    : setting.past
    ? 0.6
    : 0;
  return [
    ...cueIf(!isTask, 'life', telling),
    ...cueIf(
      tokens.some(
        token =>
          token.is.with && token.next.kind === 'word' && !token.next.listed,
      ),
      'life',
      1,
    ),
    ...cueIf(isTask, 'note', 2.2),
    ...cueIf(!setting.past && isResolution(sentence), 'goals', 5.5),
    ...cueIf(hasDeadline, 'note', has.person || has.expense ? 1.8 : 1),
    ...cueIf(isImpersonal && isList(sentence), 'note', 2.2),
    ...cueIf(isImpersonal && !isDated && statesFact(sentence), 'note', 2),
    ...cueIf(isImpersonal && !isDated && hasLooseNumber(sentence), 'note', 1.7),
    ...cueIf(isSentence && !isPersonal, 'note', 1.4),
    ...cueIf(
      isImpersonal &&
        tokens.some(token => token.text === ':' && !token.next.glued),
      'note',
      1.5,
    ),
  ];
};

export const detailCues = ({
  sentence,
  setting,
  measurement,
  sets,
  distanceM,
  durationSec,
  hasDeadline,
}: Findings): Cue[] => [
  ...cueIf(measurement, 'health', 4),
  ...cueIf(sets.length > 0, 'training', 5),
  ...cueIf(
    distanceM,
    'training',
    setting.sport ? 3 : isTerse(sentence) && !sentence.has.person ? 2.2 : 1.5,
  ),
  ...cueIf(distanceM && durationSec, 'training', 2.5),
  ...cueIf(
    durationSec && setting.sport && !sentence.has.spectator,
    'training',
    2.2,
  ),
  ...cueIf(durationSec && sentence.has.work, 'work', 1.5),
  ...cueIf(
    durationSec &&
      isTerse(sentence) &&
      Number(durationSec) < LONG_STINT &&
      !sentence.has.self,
    'training',
    1.2,
  ),
  ...cueIf(durationSec && sentence.has.healthKind === 'sleep', 'health', 5),
  ...cueIf(
    Number(durationSec) >= LONG_STINT &&
      !sentence.has.mood &&
      !sentence.has.person,
    'work',
    1.9,
  ),
  ...cueIf(
    hasDeadline,
    'work',
    sentence.has.work
      ? 2.5
      : sentence.has.person || sentence.has.expense
      ? 0.8
      : 1.9,
  ),
  ...cueIf(
    hasDeadline && (sentence.has.intention || sentence.has.goals),
    'goals',
    3,
  ),
];
