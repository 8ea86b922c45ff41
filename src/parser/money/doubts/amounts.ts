import {nearby} from '../../text/token';
import {isWithinAny} from '../figures';
import {isSetAside} from '../prices';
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

export const ABOUT_AMOUNT = [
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
