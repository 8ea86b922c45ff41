import {groupOf} from '../../domain/money-groups';
import type {TransactionType} from '../../domain/records';
import type {Recalled} from '../learning';
import {guessGroup} from '../classifier/guess-group';
import {isAbout} from '../readers/setting';
import {before, plays, type Sentence, type Token} from '../text/token';
import type {Amount} from './amount';
import {firstThatHolds, groupFor} from './groups';
import {incomeOf} from './income-source';
import {type Purpose, purposeTaught} from './taught';
import {placeOrHint, thingBought} from './things';

const purposeFrom = (id: string): Purpose => ({
  group: groupFor(id),
  subcategory: groupOf(id) && id,
});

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

const expenseAmong = (
  sentence: Sentence,
  tokens: Token[],
): string | undefined => {
  const hints = tokens.filter(placeOrHint);
  const hint = hints.find(token => !token.is.generic) ?? hints[0];
  const destined = hints.find(
    ({is, prev}) => is.destined && !prev.is.with && !prev.prev.is.with,
  )?.is.destined;
  const head = headOf(sentence, tokens);
  const id =
    destined && groupFor(destined) !== groupFor(head ?? '')
      ? destined
      : head ?? (hint && placeOrHint(hint));
  // Where that is only a group, another word may give its subcategory.
  const closer =
    id && !groupOf(id)
      ? [...tokens.map(thingBought), ...hints.map(placeOrHint)].find(
          other => other && groupOf(other) === id,
        )
      : undefined;
  return closer ?? id;
};

/** With no thing named, what the rest of the sentence is about. */
const expenseByTopic = (sentence: Sentence): string | undefined => {
  const {has} = sentence;
  return firstThatHolds([
    [has.healthKind ?? isAbout(sentence, 'health'), 'health'],
    [has.exercise ?? has.race ?? isAbout(sentence, 'training'), 'sport'],
    [has.loan, 'other'],
    [has.person && has.give && has.spend !== 'paid', 'gifts'],
    [has.paperwork ?? isAbout(sentence, 'work'), 'work'],
    [has.bill, 'bills'],
  ]);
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

const expenseOf = (
  sentence: Sentence,
  amount: Amount | null,
): string | undefined =>
  (amount && amount.prices.length > 1
    ? expenseAmong(sentence, wordsOfLargest(sentence, amount))
    : undefined) ??
  expenseAmong(sentence, sentence.tokens) ??
  expenseByTopic(sentence);

export const purposeOf = (
  sentence: Sentence,
  direction: TransactionType,
  amount: Amount | null,
  found: Recalled[],
): Purpose => {
  if (direction === 'transfer') {
    return {group: null, subcategory: null};
  }
  return (
    purposeTaught(sentence, direction, found) ??
    purposeFrom(
      (direction === 'income'
        ? incomeOf(sentence)
        : expenseOf(sentence, amount)) ?? guessGroup(sentence, direction),
    )
  );
};
