import {nearby, plays} from '../../text/token';
import {isWithinAny} from '../figures';
import {isSetAside} from '../prices';
import {isNoun, namesPurchase} from '../things';
import {type Doubt, isInHardCurrency} from './doubt';

/** In cents. */
const FORTUNE = 10_000_000;

const isIncomplete: Doubt = ({amount}) => amount.isIncomplete;

/** "The house down the road sold for 450k". */
const isFortune: Doubt = ({amount}) =>
  amount.cents >= FORTUNE &&
  (isInHardCurrency(amount) || amount.largest.last.is.scale);

const isShared: Doubt = ({sentence: {has}}) => has.shared && !has.total;

/** "Saved 15" is the only figure, and is not what was paid. */
const isOnlyAside: Doubt = ({amount}) => isSetAside(amount.largest);

/** Prices on either side of a "but" are seldom meant to be added. */
const isContrasted: Doubt = ({sentence, amount}) =>
  amount.prices.length > 1 && sentence.has.contrast;

/** "Laptop 1 200 euro" may be twelve hundred. */
const maySpanSpace: Doubt = ({
  amount: {
    largest: {first},
  },
}) =>
  first.prev.kind === 'digits' &&
  first.prev.value < 100 &&
  !first.prev.prev.is.label &&
  /^\d{3}\b/.test(first.text);

/** "Sent each of the 4 children 25". */
const mayBeMultiple: Doubt = ({sentence: {tokens, has}}) =>
  has.each && tokens.some(token => token.is.each && token.next.is.of);

/** "Pizza 3 chips 2.50 beer 2": a price may have been taken for a count. */
const mayLackPrice: Doubt = ({sentence: {tokens}, amount: {prices}}) =>
  prices.length > 1 &&
  tokens.some(
    token =>
      token.inFigure &&
      token.prev.is.expense &&
      token.next.is.expense &&
      !isWithinAny(token, prices),
  );

/** "Borrowed from me and still owes 1,500". */
const isPartlyOwed: Doubt = ({sentence: {has}, amount: {largest}}) =>
  (has.spend ?? has.receive) &&
  nearby(
    largest.first,
    'prev',
    2,
    ({is}) => is.owed === 'in' || is.owed === 'out',
  );

/** "Spent 40, last week it was 30": nothing more is named that the second figure could have bought. */
const repricesSameThing: Doubt = ({sentence: {tokens}, amount: {prices}}) =>
  prices.length === 2 &&
  prices[1]?.first.prev.kind === 'word' &&
  !tokens
    .slice((prices[0]?.last.index ?? 0) + 1)
    .some(
      token =>
        (isNoun(token) && !token.tense) ||
        namesPurchase(token) ||
        plays(token, 'and', 'money', 'bill', 'income', 'day', 'weekday'),
    );

/** "30 a testa, eravamo in due": a price for one, and a count that it was not multiplied by. */
const mayLackCount: Doubt = ({sentence: {tokens}, amount}) =>
  amount.largest.last.next.is.each &&
  amount.cents === amount.largest.cents &&
  tokens.some(
    token =>
      token.value >= 2 && !isWithinAny(token, amount.prices) && token.inFigure,
  );

/** "Phone 600 in 12 instalments of 50": the figure that stands by the thing was passed over for a smaller one. */
const passesOverPrice: Doubt = ({sentence: {tokens}, amount}) =>
  amount.form !== 'named' &&
  tokens.some(
    token =>
      token.inFigure &&
      token.prev.is.expense &&
      token.value * 100 > amount.cents &&
      plays(token.next, 'stop', 'pause', 'each') &&
      !isWithinAny(token, amount.prices),
  );

export const ABOUT_AMOUNT = [
  passesOverPrice,
  mayLackCount,
  repricesSameThing,
  isIncomplete,
  isFortune,
  isShared,
  isOnlyAside,
  isContrasted,
  maySpanSpace,
  mayBeMultiple,
  mayLackPrice,
  isPartlyOwed,
];
