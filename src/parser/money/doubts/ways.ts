import {before, plays} from '../../text/token';
import {namesPurchase} from '../things';
import {leadOf} from '../wallet-mentions';
import type {Doubt} from './doubt';

/** The words say that the price was only seen or talked about. */
const mayNotHaveMoved: Doubt = ({movement}) => movement.state === 'unspent';

/** "1,104 sul conto", "put 50 in the jar from my account": it may have come in, or stayed the writer's. */
const touchesOwnWallet: Doubt = ({sentence: {tokens, has}}) =>
  has.wallet &&
  tokens.some(token => {
    const lead = token.is.wallet && leadOf(token);
    const isReached =
      lead && token.is.wallet === 'account' && plays(lead, 'to', 'on', 'in');
    const isLeft = lead && lead.is.from && !has.expense && !has.person;
    return token.is.wallet === 'savings' || isReached || isLeft;
  });

/** "Cashback on the new phone 40", "bonus bollette 120". */
const namesIncomeToo: Doubt = ({sentence: {tokens}, isTaught}) =>
  !isTaught &&
  tokens.some(
    token =>
      token.is.income &&
      !token.is.expense &&
      !token.is.asidePrevious &&
      !token.prev.is.possessive &&
      !before(token, 'article').is.clock,
  );

/** "Put 50 by", "messi 200": an everyday verb, with nothing bought and nobody to receive it. */
const goesNowhere: Doubt = ({sentence: {tokens, has}, movement, isTaught}) =>
  movement.state === 'stated' &&
  !isTaught &&
  !(has.person ?? has.bill ?? has.money ?? has.to ?? has.for) &&
  !tokens.some(namesPurchase);

/** "Bonifico da Verdi", "50 from Raj for the saddle". */
const comesFromName: Doubt = ({sentence: {tokens, has}}) =>
  has.from &&
  has.give &&
  tokens.some(
    ({is, prev, next}) =>
      is.from &&
      (prev.is.give ?? prev.inFigure) &&
      next.kind === 'word' &&
      !next.listed,
  );

/** "Presi 40": nothing but the verb says that it came in. */
const isMerelyTaken: Doubt = ({sentence: {has}}) =>
  has.take &&
  !has.receive &&
  !has.income &&
  (has.expense ?? !(has.payer ?? has.person ?? has.work));

/** "Ticket arretrati: 23", "refund policy 30": a word of income with a bare number and other things besides. */
const mayCountOtherThings: Doubt = ({
  sentence: {tokens, has},
  amount,
  movement,
  isTaught,
}) =>
  movement.state === 'implied' &&
  amount.form === 'bare' &&
  !isTaught &&
  has.income !== 'refund' &&
  has.income !== 'sales' &&
  !!tokens[0] &&
  namesPurchase(tokens[0]) &&
  !tokens[0].is.income;

/** "Paid the Amex from checking" is a transfer, if the card is a wallet. */
const paysOwnCard: Doubt = ({sentence: {tokens, has}, movement}) =>
  has.wallet &&
  has.from &&
  movement.direction === 'expense' &&
  tokens.some(token => token.is.wallet === 'card' && !leadOf(token).is.stop) &&
  !tokens.some(namesPurchase);

const CONDITIONAL = /..[aei]rebbe(ro)?$/;

/** "Se cambio gestore pago 8 euro", "partirebbe da 699". */
const isSupposed: Doubt = ({sentence: {tokens, past, language}}) =>
  !past &&
  (tokens[0]?.is.supposing ??
    (language === 'it' && tokens.some(({text}) => CONDITIONAL.test(text))));

/** "Came away 130 up", "49 euro indietro dalla palestra". */
const isGained: Doubt = ({amount: {largest}}) =>
  largest.last.next.is.outcome === 'better' &&
  !plays(largest.last.next.next, 'to', 'at');

export const ABOUT_ANY_WAY = [mayNotHaveMoved, paysOwnCard, isSupposed];

/** Where no verb says "paid", "bought" or "received" in so many words. */
export const ABOUT_WAY = {
  expense: [
    touchesOwnWallet,
    namesIncomeToo,
    goesNowhere,
    comesFromName,
    isGained,
  ],
  income: [isMerelyTaken, mayCountOtherThings],
  transfer: [],
};
