import {after, plays, type Token} from '../../text/token';
import {isWorkPaid} from '../direction';
import {isNoun, namesPurchase} from '../things';
import {bringsIn, isPaidByAnother, takesOut} from '../flows';
import {isByAnother, isHandedByName, subjectOf} from '../verbs';
import type {Doubt} from './doubt';

const goesBothWays: Doubt = ({sentence, movement: {verbs}}) =>
  verbs.length > 1 &&
  verbs.some(bringsIn) &&
  verbs.some(takesOut) &&
  sentence.has.income !== 'refund';

/** "My wife paid", "my brother won". */
const isAnothersMoney: Doubt = ({sentence: {tokens, has}, movement: {verbs}}) =>
  verbs.some(isPaidByAnother) ||
  (has.person &&
    tokens.some(
      token =>
        token.is.receive &&
        !plays(token, 'give', 'income') &&
        subjectOf(token)?.is.person,
    ));

/** "My bond matured and paid 310 interest". */
const spendsAnIncome: Doubt = ({sentence: {tokens, has}, movement}) =>
  has.income &&
  movement.direction === 'expense' &&
  tokens.some(({is, prev}) => is.income && !is.expense && prev.inFigure);

/** "Refunded a customer 30", "charged the client 300". */
const refundsAnother: Doubt = ({movement: {verbs}}) =>
  verbs.some(
    verb =>
      (verb.is.income === 'refund' ||
        (takesOut(verb) &&
          !verb.is.give &&
          !!after(verb, 'article', 'possessive').is.client)) &&
      plays(after(verb, 'article', 'possessive', 'to'), 'payer', 'person'),
  );

/** "Mrs Holt paid cash", and "paid me gas bill" in the dialects where "me" is "my". */
const hasUnclearPayer = (verb: Token): unknown => {
  const {prev, next} = verb;
  const followsName =
    prev.kind === 'word' && !prev.listed && !prev.prev.is.self;
  return next.is.toMe
    ? namesPurchase(next.next)
    : followsName && takesOut(verb) && plays(next, 'wallet', 'for');
};

const hasUnclearParty: Doubt = ({movement: {verbs}}) =>
  verbs.some(verb => verb.is.give && hasUnclearPayer(verb));

/** "Americano lasciato 20", "deposit returned 500": with no "I", either side may have done it. */
const lacksGiver = ({is, prev, next}: Token, hasRecipient: boolean): unknown =>
  is.spend === 'returned'
    ? !hasRecipient
    : prev.index === 0 &&
      prev.kind === 'word' &&
      !prev.term.isGrammar &&
      !plays(prev, 'bill', 'money') &&
      next.inFigure;

/** "Per la sedia ho preso 25 euro" is earned, where "preso 25 euro di pane" is spent. */
const takesFigureItself = ({is, next}: Token): unknown =>
  is.take &&
  next.inFigure &&
  !next.next.is.expense &&
  !after(next, 'currency').is.of &&
  after(next, 'currency').kind === 'edge';

const mayHaveComeIn: Doubt = ({
  sentence: {tokens, has},
  movement: {verbs, direction},
}) =>
  verbs.length === 0 &&
  direction === 'expense' &&
  (has.give ?? has.take) &&
  tokens.some(
    token =>
      takesFigureItself(token) ||
      (token.is.give &&
        (isByAnother(token) || (!has.self && lacksGiver(token, !!has.to)))),
  );

/** "Stipendio commessa pagato" is an employer's line, and "overtime paid" may be one. */
const mayBeAnothersWage: Doubt = ({sentence, movement: {verbs}}) =>
  verbs.some(
    verb =>
      takesOut(verb) &&
      (isWorkPaid(verb, sentence) ||
        sentence.tokens.some(
          ({is, index, prev, next}) =>
            is.income === 'salary' &&
            index < verb.index &&
            (isNoun(prev) || isNoun(next)),
        )),
  );

const comesFromStranger: Doubt = ({sentence}) =>
  sentence.has.give &&
  !sentence.has.toMe &&
  sentence.tokens.some(
    token =>
      token.is.give && isHandedByName(token, sentence) && !subjectOf(token),
  );

/** "Invoice 31 paid, 3,200": the writer's own, or one that they received? */
const isEitherInvoice: Doubt = ({sentence: {tokens, has}, movement}) =>
  has.paperwork === 'invoice' &&
  movement.direction === 'expense' &&
  !has.self &&
  !has.bill &&
  !tokens.some(namesPurchase) &&
  movement.verbs.every(verb => verb.index > 0);

/** "Nico bought my drill", "Helen paid 900 for her oven", "he paid cash". */
const isPaidByName: Doubt = ({sentence: {tokens, language}, movement}) =>
  language === 'en' &&
  movement.direction === 'expense' &&
  movement.verbs.some(
    ({is, prev, next}) =>
      (is.give ?? is.spend === 'bought') &&
      (prev.is.pronoun === 'person' ||
        (isNoun(prev) &&
          !prev.listed &&
          (next.is.possessive ??
            tokens.some(it => it.is.possessive && !it.is.self)))),
  );

export const ABOUT_PARTIES = [
  isPaidByName,
  isEitherInvoice,
  comesFromStranger,
  mayBeAnothersWage,
  goesBothWays,
  isAnothersMoney,
  spendsAnIncome,
  refundsAnother,
  hasUnclearParty,
  mayHaveComeIn,
];
