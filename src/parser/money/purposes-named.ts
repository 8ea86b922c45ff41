import type {Findings} from '../findings';
import {before, plays, type Sentence, type Token} from '../text/token';
import type {Amount} from './amount';
import {namesPurchase, placeOrHint, thingBought} from './things';

export type Way = 'expense' | 'income';

/** The first thing named; an English compound goes by its last noun: "coffee table". */
const headOf = ({language}: Sentence, tokens: Token[]): string | undefined => {
  // "Lyft to the salon" is a ride.
  const isRide = tokens.some(
    ({is}) => is.shop === 'taxi' || is.shop === 'transit',
  );
  let head = tokens.find(
    token => thingBought(token) && !(isRide && before(token, 'article').is.to),
  );
  while (language === 'en' && head && thingBought(head.next)) {
    head = head.next;
  }
  return head && thingBought(head);
};

/** The words that go with the largest of several prices: those after it, or those before. */
const wordsOfLargest = (
  {tokens}: Sentence,
  {prices, largest}: Amount,
): Token[] => {
  const at = prices.indexOf(largest);
  return plays(largest.last.next, 'of', 'for', 'on') ||
    prices[0]?.first.index === 0
    ? tokens.slice(largest.last.index, prices[at + 1]?.first.index)
    : tokens.slice(prices[at - 1]?.last.index ?? 0, largest.first.index);
};

/** The subcategories and groups that the lexicon gives the words, the most telling first. */
export const purposesNamed = (
  {sentence, amount}: Findings,
  way: Way,
): string[] => {
  const {tokens} = sentence;
  if (way === 'income') {
    return tokens.map(({is}) => is.income).filter(id => id !== undefined);
  }
  const things = tokens.filter(namesPurchase);
  const isSum = amount && amount.prices.length > 1;
  return [
    isSum ? headOf(sentence, wordsOfLargest(sentence, amount)) : undefined,
    headOf(sentence, things),
  ]
    .concat(
      things.map(thingBought),
      things.filter(({is}) => !is.generic).map(placeOrHint),
      things.map(placeOrHint),
    )
    .filter(id => id !== undefined);
};
