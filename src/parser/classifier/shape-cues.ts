import type {Findings} from '../findings';
import {ENDINGS} from '../lexicon/endings';
import {isGrammar} from '../lexicon/vocabulary';
import {after, type Sentence, type Token} from '../text/token';
import {type Cue, cueIf} from './cue';

/** From this many words, a line is a sentence and not a label. */
const SENTENCE_WORDS = 4;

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
      (!first.listed && ENDINGS[language].infinitive.test(first.text)))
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
      (next.is.place || next.numeral || next.is.currency)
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

/** What the build of a sentence says, whatever its words are about. */
export const shapeCues = ({
  sentence,
  setting,
  dates,
  hasDeadline,
  hasClockTime,
}: Findings): Cue[] => {
  const {tokens, has} = sentence;
  const saysSomething = tokens.some(
    token =>
      token.kind === 'word' &&
      (!isGrammar(token.is) || (token.is.tense === 'past' && !token.is.stop)),
  );
  if (!saysSomething) {
    return [];
  }
  const words = wordsIn(tokens);
  const isTask = opensWithTask(sentence) && !(setting.past && has.mood);
  const isDated = dates.some(date => !date.isDeadline) || hasClockTime;
  const isImpersonal = !setting.past && !has.mood;
  const telling =
    (words >= SENTENCE_WORDS ? 0.9 : 0) +
    (setting.past ? (words > 1 ? 0.9 : 0.4) : 0) +
    (has.self ? 0.4 : 0) +
    (isDated ? 0.4 : 0);
  return [
    ...cueIf(!isTask, 'life', Math.min(telling, 1.8)),
    ...cueIf(isTask, 'note', 2.2),
    ...cueIf(hasDeadline, 'note', 1.8),
    ...cueIf(isImpersonal && isList(sentence), 'note', 2.2),
    ...cueIf(isImpersonal && !isDated && statesFact(sentence), 'note', 2),
    ...cueIf(isImpersonal && !isDated && hasLooseNumber(sentence), 'note', 1.7),
    ...cueIf(
      isImpersonal && !isDated && !has.self && words >= SENTENCE_WORDS,
      'note',
      0.3,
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
  ...cueIf(distanceM, 'training', setting.sport ? 3 : 1.5),
  ...cueIf(distanceM && durationSec, 'training', 2.5),
  ...cueIf(
    durationSec && setting.sport && !sentence.has.spectator,
    'training',
    1.5,
  ),
  ...cueIf(durationSec && sentence.has.work, 'work', 1.5),
  ...cueIf(hasDeadline, 'work', sentence.has.work ? 2.5 : 1),
  ...cueIf(
    hasDeadline && (sentence.has.intention || sentence.has.goals),
    'goals',
    3,
  ),
];
