import type {Findings} from '../findings';
import {isPaidByAnother} from '../money/flows';
import {isMoneyVerb} from '../readers/setting';
import {plays, type Sentence} from '../text/token';
import {type Evidence, MOVED} from './evidence';
import {DECLARING} from './word-cues';

/** In tokens. */
const LONGEST_JOTTING = 7;

/** In cents: a smaller "offerta" is a donation, or a round of drinks. */
const LEAST_OFFER = 50_000;

const isPayment = ({
  sentence: {tokens, has, hasNumber},
  movement,
  durationSec,
}: Findings): boolean =>
  movement.verbs.some(
    verb =>
      isMoneyVerb(verb) &&
      plays(verb, 'give', 'receive') &&
      !isPaidByAnother(verb),
  ) &&
  !durationSec &&
  !!(
    has.bill ??
    (has.give && has.expense) ??
    has.income ??
    has.wallet ??
    (tokens.length <= 3 && !hasNumber)
  );

const isBillToPay = ({sentence: {has}, movement}: Findings): unknown =>
  movement.state === 'owed' &&
  (has.owed === 'out'
    ? has.bill ?? (!has.person && has.expense)
    : has.bill && !has.task);

/** "Paid the rent" is Money with its amount still to come; "I bought a new bike" is a diary line. */
const weighWithoutAmount = (findings: Findings, evidence: Evidence): void => {
  const {
    sentence: {tokens, has},
    movement,
    support,
  } = findings;
  const isJotting = tokens.length <= LONGEST_JOTTING && !has.mood;
  evidence.addIf(isPayment(findings), 'money', isJotting ? 4.5 : 2);
  evidence.addIf(isBillToPay(findings), 'money', 4);
  evidence.addIf(
    has.spend === 'bought' && !has.self,
    'money',
    isJotting ? 1.6 : 0.5,
  );
  evidence.addIf(
    has.income && !has.expense,
    'money',
    isJotting && has.receive ? 4 : 1,
  );
  evidence.addIf(
    movement.direction === 'transfer',
    'money',
    isJotting ? 3.5 : 1,
  );
  evidence.addIf(has.bill ?? has.money, 'money', 1.2);
  evidence.addIf(support === 'possible', 'money', 1.6);
};

/** A wish that comes before any verb of payment: "want to have 10k invested". */
const isTarget = ({
  sentence: {tokens, has},
  movement,
  hasDeadline,
}: Findings): boolean => {
  const isWished =
    Number(has.intention) >= 2 ||
    has.heading === 'goals' ||
    (Number(tokens[0]?.is.goals) >= 3 && !tokens[0]?.tense) ||
    (!!has.goals && hasDeadline && !has.bill && !has.owed);
  const first = tokens.find(
    token => token.is.intention ?? token.is.heading === 'goals',
  );
  const paid = movement.verbs.find(verb => verb.tense === 'past');
  return (
    isWished &&
    (movement.state !== 'stated' ||
      (!!first && !(paid && paid.index < first.index)))
  );
};

/** Words of work, with nothing named that could have been bought. */
const isOfWork = ({tokens, has}: Sentence): boolean =>
  !(has.expense ?? has.shop) &&
  (!!has.payer || tokens.some(token => Number(token.is.work) >= 3));

/** "The bid went out at 31,000", "mandata offerta da 18k": what was sent is paper. */
const isQuote = ({sentence: {has}, amount, movement}: Findings): boolean =>
  (has.paperwork === 'quote' ||
    (!!has.offer &&
      !!amount &&
      amount.cents >= LEAST_OFFER &&
      movement.state !== 'unspent')) &&
  !has.receive &&
  !movement.verbs.some(
    verb => plays(verb, 'give', 'receive') || verb.is.spend === 'bought',
  ) &&
  (movement.state !== 'stated' || (amount?.cents ?? 0) >= LEAST_OFFER);

/** An invoice sent, or a figure from the day's work. */
const isBusiness = ({
  sentence,
  setting,
  movement: {state},
}: Findings): boolean => {
  const {has} = sentence;
  const isReceived = sentence.tokens.some(
    token =>
      token.is.paperwork &&
      (token.next.is.from ||
        token.prev.is.expense ||
        (token.next.is.of && plays(token.next.next, 'expense', 'shop'))) &&
      !token.next.next.inFigure,
  );
  if (has.bill || isReceived || (has.owed === 'out' && !has.payer)) {
    return false;
  }
  const isWorkFigure =
    state === 'owed'
      ? !(has.expense ?? has.shop)
      : isOfWork(sentence) ||
        (!!has.payer && (state === 'unspent' || sentence.past));
  return (
    !!has.paperwork ||
    (isWorkFigure && setting.work && !has.income && has.owed !== 'out')
  );
};

const declaresNote = ({tokens, has}: Sentence): boolean =>
  has.heading === 'note' ||
  tokens.some(token => Number(token.is.note) >= DECLARING);

export const weighMoney = (findings: Findings, evidence: Evidence): void => {
  const {
    sentence,
    movement: {state},
    support,
  } = findings;
  // "Spent 0 euros", "hotel 900 kr": it is money, and how much has to be asked.
  if (support !== 'sure' && !findings.hasUnusableFigure) {
    weighWithoutAmount(findings, evidence);
  } else if (isTarget(findings)) {
    evidence.add('goals', 3);
    evidence.add('money', 2);
  } else if (state === 'stated' && !isQuote(findings)) {
    evidence.add('money', MOVED);
  } else if (isQuote(findings) || isBusiness(findings)) {
    evidence.add('work', 4);
    evidence.add('money', 3);
  } else if (state === 'unspent') {
    evidence.add('note', 4);
    evidence.add('money', 1.5);
  } else {
    evidence.add(
      'money',
      state === 'implied' && declaresNote(sentence) ? DECLARING : MOVED / 2,
    );
  }
};
