import type {Findings} from '../findings';

import {isPaidByAnother} from '../money/verbs';
import {isMoneyVerb} from '../readers/setting';
import {plays, type Sentence} from '../text/token';
import {type Cue, cueIf} from './cue';

/** Money that has moved is Money, whatever it was for: no sum of other cues reaches this. */
const MOVED = 40;
/** In tokens. */
const LONGEST_JOTTING = 7;

/** "Paid the rent" is Money with its amount still to come; "bought a new bike" is a diary line. */
const withoutAmount = ({
  sentence,
  movement,
  durationSec,
  support,
}: Findings): Cue[] => {
  const {tokens, has} = sentence;
  const isJotting = tokens.length <= LONGEST_JOTTING && !has.mood;
  const isPaid = tokens.some(
    token =>
      isMoneyVerb(token) &&
      !isPaidByAnother(token) &&
      plays(token, 'give', 'receive'),
  );
  const isPayment =
    isPaid &&
    !durationSec &&
    (has.bill ??
      (has.give && has.expense) ??
      has.income ??
      has.wallet ??
      tokens.length <= 3);
  return [
    ...cueIf(isPayment, 'money', isJotting ? 4.5 : 2),
    ...cueIf(
      has.spend === 'bought' && !has.self,
      'money',
      isJotting ? 1.6 : 0.5,
    ),
    ...cueIf(
      movement.state === 'owed' &&
        (has.owed === 'out'
          ? has.bill ?? (!has.person && has.expense)
          : has.bill && !has.task),
      'money',
      4,
    ),
    ...cueIf(
      has.income && !has.expense,
      'money',
      isJotting && has.receive ? 4 : 1,
    ),
    ...cueIf(has.bill ?? has.money, 'money', 1.2),
    ...cueIf(movement.direction === 'transfer', 'money', isJotting ? 3.5 : 1),
    ...cueIf(support === 'possible', 'money', 1.6),
  ];
};

const isTarget = ({sentence: {has}, hasDeadline}: Findings): boolean =>
  Number(has.intention) >= 2 ||
  has.heading === 'goals' ||
  (!!has.goals && hasDeadline && !has.bill && !has.owed);

/** Words of work, with nothing named that could have been bought. */
const isOfWork = ({tokens}: Sentence): boolean =>
  !tokens.some(token => plays(token, 'expense', 'shop')) &&
  tokens.some(token => Number(token.is.work) >= 3 || token.is.payer);

/** A quote, an invoice sent, or a figure from the day's work. */
const isBusiness = ({sentence, setting, movement}: Findings): boolean => {
  const {has} = sentence;
  const isOwnBill = has.bill ?? (has.owed === 'out' && !has.payer);
  const isWorkFigure =
    setting.work &&
    !has.income &&
    (movement.state === 'owed'
      ? !(has.expense ?? has.shop)
      : isOfWork(sentence) || (movement.state !== 'implied' && !!has.payer));
  return (
    has.paperwork === 'quote' ||
    (!!has.paperwork && !isOwnBill) ||
    (isWorkFigure && !isOwnBill && has.owed !== 'out')
  );
};

export const moneyCues = (findings: Findings): Cue[] => {
  const {
    sentence,
    movement: {state},
    support,
  } = findings;
  if (support !== 'sure') {
    return withoutAmount(findings);
  }
  const isSurelyMoved =
    sentence.tokens.find(
      token =>
        token.is.intention || (isMoneyVerb(token) && token.is.tense === 'past'),
    )?.is.intention === undefined;
  if (isTarget(findings) && !(state === 'stated' && isSurelyMoved)) {
    return [
      ['goals', 3],
      ['money', 2],
    ];
  }
  if (state === 'stated') {
    return [['money', MOVED]];
  }
  if (isBusiness(findings)) {
    return [
      ['work', 4],
      ['money', 3],
    ];
  }
  if (state === 'unspent') {
    return [
      ['note', 4],
      ['money', 1.5],
    ];
  }
  // A price beside a thing has moved too, unless the line declares itself a note.
  const isDeclared =
    state === 'implied' &&
    (sentence.has.heading === 'note' ||
      sentence.tokens.some(token => Number(token.is.note) >= 6));
  return [['money', isDeclared ? 6 : MOVED / 2]];
};
