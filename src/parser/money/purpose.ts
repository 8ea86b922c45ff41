import {
  EXPENSE_GROUPS,
  groupOf,
  INCOME_GROUPS,
} from '../../domain/money-groups';
import type {
  HealthKind,
  LearnedWord,
  TransactionType,
} from '../../domain/records';
import type {Reading} from '../reading';
import type {Sentence, Token} from '../text/token';
import type {Figure} from './figures';

type Purpose = Pick<Reading, 'group' | 'subcategory'>;

const NO_PURPOSE: Purpose = {group: null, subcategory: null};
const HEALTH_PURPOSES: Partial<Record<HealthKind, string>> = {
  visit: 'doctor',
  medicine: 'pharmacy',
};
/** Whom a thing is for outweighs what it is: "food for the cat", "a book as a present". */
const OVERRIDING = ['pets', 'gifts'];

const thingBought = ({is}: Token): string | undefined =>
  is.expense ?? (is.healthKind && HEALTH_PURPOSES[is.healthKind]);
const placeOrHint = ({is}: Token): string | undefined =>
  is.shop ?? (is.sport ? 'sport' : undefined);

export const namesPurchase = (token: Token): boolean =>
  !!(thingBought(token) ?? placeOrHint(token));

const purposeFrom = (id: string): Purpose => {
  const group = groupOf(id);
  return group ? {group, subcategory: id} : {group: id, subcategory: null};
};

/** The words that go with the largest of several prices. */
const wordsOf = (
  largest: Figure,
  prices: Figure[],
  tokens: Token[],
): Token[] => {
  const at = prices.indexOf(largest);
  const trailing =
    largest.last.next.is.of ||
    largest.last.next.is.for ||
    largest.last.next.is.on ||
    prices[0]?.first.index === 0;
  return trailing
    ? tokens.slice(largest.last.index, prices[at + 1]?.first.index)
    : tokens.slice(prices[at - 1]?.last.index ?? 0, largest.first.index);
};

const expenseAmong = (
  tokens: Token[],
  language: Sentence['language'],
): string | undefined => {
  const things = tokens.filter(thingBought);
  const overriding = things.find(token =>
    OVERRIDING.includes(purposeFrom(thingBought(token) ?? '').group ?? ''),
  );
  let head = things[0];
  // An English compound is named by its last noun: "coffee table".
  while (
    language === 'en' &&
    head &&
    thingBought(head.next) &&
    head.next.is.expense !== 'other'
  ) {
    head = head.next;
  }
  const named = overriding ?? head;
  const id = named && thingBought(named);
  const hints = tokens.flatMap(token => placeOrHint(token) ?? []);
  const closer = [
    ...things.flatMap(token => thingBought(token) ?? []),
    ...hints,
  ].find(other => groupOf(other) === id);
  const pet = hints.find(hint => purposeFrom(hint).group === 'pets');
  return pet &&
    id &&
    /^(food|health|care|family)$/.test(purposeFrom(id).group ?? '')
    ? pet
    : closer ?? id ?? hints[0];
};

export const fitsDirection = (
  group: string,
  direction: TransactionType,
): boolean => {
  const [own, opposite]: string[][] =
    direction === 'income'
      ? [INCOME_GROUPS, EXPENSE_GROUPS]
      : [EXPENSE_GROUPS, INCOME_GROUPS];
  return !!own?.includes(group) || !opposite?.includes(group);
};

export const groupTaught = (taught: LearnedWord): string | null =>
  taught.categoryName ?? groupOf(taught.subcategory);

const incomeOf = ({tokens, has}: Sentence): string => {
  const named = tokens.flatMap(token => token.is.income ?? []);
  const isWork =
    has.payer || has.paperwork || tokens.some(({is}) => Number(is.work) >= 2);
  const isGift =
    has.person || has.expense === 'presents' || has.shop === 'presents';
  return (
    named.find(id => id === 'refund') ??
    named[0] ??
    (isWork
      ? 'work'
      : isGift
      ? 'gifts'
      : tokens.some(token => token.text.startsWith('pa') && token.is.give)
      ? 'work'
      : 'other')
  );
};

export const purposeOf = (
  sentence: Sentence,
  direction: TransactionType,
  amount: {prices: Figure[]; largest: Figure} | null,
  lessons: LearnedWord[],
): Purpose => {
  if (direction === 'transfer') {
    return NO_PURPOSE;
  }
  const taught = lessons.find(
    lesson =>
      lesson.category === 'money' &&
      (lesson.subcategory ?? lesson.categoryName) &&
      fitsDirection(groupTaught(lesson) ?? '', direction),
  );
  if (taught) {
    return {
      group: groupTaught(taught) ?? 'other',
      subcategory: taught.subcategory,
    };
  }
  if (direction === 'income') {
    return purposeFrom(incomeOf(sentence));
  }
  const {tokens, language, has} = sentence;
  const ofLargest =
    amount && amount.prices.length > 1
      ? expenseAmong(wordsOf(amount.largest, amount.prices, tokens), language)
      : undefined;
  const id =
    ofLargest ??
    expenseAmong(tokens, language) ??
    (has.person && has.give
      ? 'gifts'
      : has.bill
      ? 'bills'
      : has.spend === 'bought'
      ? 'shopping'
      : undefined);
  return id ? purposeFrom(id) : NO_PURPOSE;
};
