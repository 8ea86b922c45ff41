import type {Senses} from '../../lexicon/roles';
import {after, before, nearby, plays, type Token} from '../../text/token';
import {isNoun, namesPurchase} from '../things';
import {isByAnother, subjectOf} from '../verbs';
import type {Doubt} from './doubt';

const HOME_HELP: Senses['expense'][] = ['household', 'childcare', 'family'];

/** "A man paid 40 for the cot", "someone came for it and left 30": a stranger's payment is most often to the writer. */
const isPaidByStranger: Doubt = ({sentence: {tokens}, movement}) =>
  movement.direction === 'expense' &&
  movement.state === 'stated' &&
  tokens.some(
    ({is, prev, next, index}) =>
      is.stranger &&
      index <= 1 &&
      (index === 0 || prev.is.article === 'indefinite') &&
      next.tense === 'past',
  );

const isTradesman = (token: Token): unknown =>
  token.is.expense && !plays(token, 'income', 'bill', 'money');

/** "Il meccanico ha incassato 300", "the dentist earned 200". */
const isEarnedByAnother: Doubt = ({sentence: {has}, movement}) =>
  has.receive &&
  !has.toMe &&
  movement.verbs.some(verb => {
    const subject = before(verb, 'about', 'thirdPerson');
    return (
      verb.is.receive &&
      !verb.is.give &&
      (verb.is.income === 'work' || !verb.is.income) &&
      !verb.is.arrival &&
      (verb.prev.is.thirdPerson ?? subject.prev.is.article === 'definite') &&
      (isTradesman(subject) ?? (verb.prev.is.thirdPerson && has.bill))
    );
  });

/** "Tredicesima alla colf", "bonus for the cleaner", "cassa edile pagata": an income that the writer may have paid out. */
const isIncomeHandedOn: Doubt = ({sentence: {tokens, has}, movement}) =>
  movement.direction === 'income' &&
  !has.receive &&
  !has.toMe &&
  tokens.some(token => {
    const object = after(token.next, 'article', 'possessive');
    return (
      (token.is.income === 'salary' || token.is.income === 'bonus') &&
      plays(token.next, 'to', 'for') &&
      (object.is.person ?? HOME_HELP.includes(object.is.expense))
    );
  });

/** "The bond paid 312 in interest". */
const yieldsIncome: Doubt = ({sentence: {has}, movement, amount: {largest}}) =>
  has.income &&
  movement.direction === 'expense' &&
  movement.verbs.some(
    verb => verb.is.give && verb.index > 0 && !verb.prev.is.self,
  ) &&
  nearby(largest.last, 'next', 2, ({is}) => is.income && !is.bill);

/** "Con le lezioni ho fatto 60 euro", but not "ho fatto 40 euro di benzina". */
const isMade: Doubt = ({movement, amount: {largest}}) => {
  const {is, prev} = before(largest.first, 'about');
  return (
    is.gaining === 'made' &&
    movement.direction === 'expense' &&
    movement.verbs.length === 0 &&
    !plays(prev, 'expense', 'bill', 'money') &&
    !largest.last.next.is.of &&
    !namesPurchase(largest.last.next)
  );
};

/** "40 for the old chair". */
const mayBeSale: Doubt = ({sentence: {tokens, has}, movement}) =>
  movement.direction === 'expense' &&
  movement.verbs.length === 0 &&
  has.secondHand &&
  tokens.some(
    token =>
      token.is.secondHand &&
      isNoun(token.next) &&
      before(token, 'article', 'possessive').is.for,
  );

/** "Ho preso 250 euro per il dj set": the figure itself is taken, for something done. */
const isTakenAsFee: Doubt = ({
  sentence: {language},
  movement,
  amount: {largest},
}) =>
  language === 'it' &&
  movement.direction === 'expense' &&
  movement.verbs.length === 0 &&
  largest.first.prev.is.take &&
  largest.last.next.is.for;

/** "Affitto del monolocale bonificato", "cassa edile pagata": nothing says who paid it. */
const isIncomeSent: Doubt = ({sentence: {tokens, has}, movement}) =>
  movement.direction === 'income' &&
  !(has.receive ?? has.toMe ?? has.payer ?? has.from) &&
  (has.expense ?? has.person) &&
  has.income &&
  has.income !== 'refund' &&
  tokens.some(token => token.is.give && !isByAnother(token));

/** "Invoice paid today, 940 to me", "grandad put 100 in my card". */
const endsWithWriter: Doubt = ({sentence: {tokens, has}, movement}) =>
  movement.direction === 'expense' &&
  has.self &&
  tokens.some(
    token =>
      (token.is.to && token.next.is.toMe === 'after' && token.prev.inFigure) ||
      (token.is.spend === 'handed' && subjectOf(token)?.is.person),
  );

/** "Won the office sweepstake, 40", "they chipped in and I got 96 back". */
const mayHaveGained: Doubt = ({sentence: {has}, movement, amount}) =>
  movement.direction === 'expense' &&
  has.receive &&
  ((amount.largest.first.prev.is.receive &&
    amount.largest.last.next.is.receive) ||
    (movement.verbs.length === 0 && has.gaining === 'won'));

export const ABOUT_EARNINGS = [
  mayHaveGained,
  endsWithWriter,
  isTakenAsFee,
  isIncomeSent,
  isPaidByStranger,
  isEarnedByAnother,
  isIncomeHandedOn,
  yieldsIncome,
  isMade,
  mayBeSale,
];
