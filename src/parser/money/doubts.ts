import {type Flow, isOwed} from '../classifier/kinds';
import {knowsWord} from '../classifier/leanings';
import type {Findings} from '../findings';
import kinds from '../lexicon/leanings/kinds';
import {isMoneyVerb} from '../readers/setting';
import {before, isObject, type Token} from '../text/token';
import type {Amount} from './amount';
import {isLabelled} from './other-numbers';

/** A reason to ask before booking, however sure the leanings are. */
type Doubt = (findings: Findings, amount: Amount, flow: Flow) => unknown;

const isPaying = ({is}: Token): boolean =>
  (is.spend === 'paid' || is.spend === 'bought') && !is.receive;

/** "Dinner 60, split with Anna": how much of it was the writer's? */
const isShared: Doubt = ({sentence: {has}}) => has.shared && !has.total;

/** "Laptop 1 200 euro" may be twelve hundred. */
const maySpanSpace: Doubt = (_, {largest: {first}}) =>
  first.prev.kind === 'digits' &&
  !first.prev.glued &&
  first.prev.value < 100 &&
  !first.prev.prev.is.label &&
  /^\d{3}\b/.test(first.text);

/** "Sold the bike for 100 and bought a helmet for 40". */
const goesBothWays: Doubt = ({sentence: {tokens, has}, figures}) =>
  figures.length > 1 &&
  has.receive &&
  has.income !== 'refund' &&
  tokens.some(({is}) => is.receive === 'surely') &&
  tokens.some(token => isPaying(token) && !token.next.is.toMe);

/** "My wife paid 40", "Anna paid 25 for lunch": whose money was it? */
const isAnothersMoney: Doubt = ({sentence: {tokens, has}}, {largest}) =>
  has.spend &&
  !(has.toMe ?? has.repay ?? has.paperwork) &&
  tokens.some(token => {
    if (!isPaying(token) || !(token.is.give ?? token.is.spend === 'bought')) {
      return false;
    }
    const subject = before(token, 'about', 'thirdPerson');
    const isName =
      (subject.is.pronoun === 'person' ||
        (subject.kind === 'word' && !subject.listed)) &&
      !has.self &&
      (token.prev.is.thirdPerson ??
        (token.next === largest.first && largest.last.next.is.for));
    return (subject.is.person ?? isName) && !isObject(subject);
  });

/** "Pocket money 25" is given by some and got by others, and "zorblax 12" may be anything. */
const saysTooLittle: Doubt = ({sentence: {tokens}, lessons}, {form}) =>
  lessons.words.length === 0 &&
  tokens.every(
    token =>
      token.claimed ||
      (token.is.income && token.is.expense) ||
      (form === 'bare' && !token.listed && !knowsWord(kinds, token.text)),
  );

/** "Medical paid 140" is a fee, and "Patel paid 140" a client: only a known payer makes it income. */
const hasUnknownPayer: Doubt = ({sentence: {tokens, has}}, _, flow) =>
  flow === 'income' &&
  !(
    has.payer ??
    has.toMe ??
    has.person ??
    has.stranger ??
    has.paperwork ??
    has.receive ??
    has.income
  ) &&
  !has.thirdPerson &&
  !tokens.some(({is, next}) => is.to && next.is.self) &&
  tokens.some(isPaying);

/** "Flight 370". */
const mayBeName: Doubt = ({setting, lessons}, {form, largest}) =>
  form === 'bare' &&
  lessons.words.length === 0 &&
  !setting.money &&
  isLabelled(largest.first);

/** "A raise of 2000", "almost got one for 40": with no verb of payment, a price may only be talked about. */
const mayNotHaveMoved: Doubt = ({sentence: {tokens, has}}) =>
  has.unspent === 'surely' && !tokens.some(isMoneyVerb);

/** "Saved 15": the only figure is not what was paid, nor what is owed. */
const isOnlyAside: Doubt = ({sentence: {has}}, {largest}) =>
  largest.first.prev.is.asideNext && !has.owed && !has.give;

const DOUBTS = [
  mayBeName,
  mayNotHaveMoved,
  isShared,
  maySpanSpace,
  goesBothWays,
  isAnothersMoney,
  saysTooLittle,
  hasUnknownPayer,
];

/** A debt makes no transaction, so less speaks against filing it. */
export const isInDoubt: Doubt = (findings, amount, flow) =>
  isOnlyAside(findings, amount, flow) ||
  (!isOwed(flow) && DOUBTS.some(doubt => doubt(findings, amount, flow)));
