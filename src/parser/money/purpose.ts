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
import {plays, type Sentence, type Token} from '../text/token';

type Purpose = Pick<Reading, 'group' | 'subcategory'>;

const HEALTH_PURPOSES: Partial<Record<HealthKind, string>> = {
  visit: 'doctor',
  medicine: 'pharmacy',
};

const thingBought = ({is}: Token): string | undefined =>
  is.expense ?? (is.healthKind && HEALTH_PURPOSES[is.healthKind]);

const placeOrHint = ({is}: Token): string | undefined =>
  is.shop ?? is.destined ?? (is.sport && 'sport');

export const namesPurchase = (token: Token): boolean =>
  !!(thingBought(token) ?? placeOrHint(token));

const groupFor = (id: string): string => groupOf(id) ?? id;
const purposeFrom = (id: string): Purpose => ({
  group: groupFor(id),
  subcategory: groupOf(id) && id,
});

/** The first thing named; an English compound goes by its last noun: "coffee table". */
const headOf = ({language}: Sentence, tokens: Token[]): string | undefined => {
  let head = tokens.find(thingBought);
  while (language === 'en' && head && thingBought(head.next)) {
    head = head.next;
  }
  return head && thingBought(head);
};

const expenseAmong = (
  sentence: Sentence,
  tokens: Token[],
): string | undefined => {
  const things = tokens.map(thingBought).filter(id => id !== undefined);
  const hints = tokens.map(placeOrHint).filter(id => id !== undefined);
  const destined = tokens.find(
    token =>
      token.is.destined && !token.prev.is.with && !token.prev.prev.is.with,
  )?.is.destined;
  const head = headOf(sentence, tokens);
  // "Tickets" and "subscription" say little: the last hint says for what.
  const vague =
    hints.length > 1 && tokens.find(placeOrHint)?.is.generic
      ? hints[1]
      : hints[0];

  const id =
    destined && groupFor(destined) !== groupFor(head ?? '')
      ? destined
      : head ?? vague;
  return [...things, ...hints].find(other => groupOf(other) === id) ?? id;
};

/** With no thing named, what the rest of the sentence is about. */
const expenseByTopic = ({tokens, has}: Sentence): string => {
  const isAbout = (topic: 'work' | 'health' | 'training' | 'life'): boolean =>
    tokens.some(token => Number(token.is[topic]) >= 2);
  const topics: [unknown, string][] = [
    [has.healthKind ?? isAbout('health'), 'health'],
    [has.exercise ?? has.race ?? isAbout('training'), 'sport'],
    [has.paperwork ?? isAbout('work'), 'work'],
    [has.bill, 'bills'],
    [has.spend === 'bought', 'shopping'],
    [has.person && has.give && has.spend !== 'paid', 'gifts'],
    [isAbout('life'), 'leisure'],
  ];
  return topics.find(([holds]) => holds)?.[1] ?? 'other';
};

const incomeOf = ({tokens, has}: Sentence): string => {
  const named = tokens.flatMap(token => token.is.income ?? []);
  const isWork =
    has.payer ??
    has.paperwork ??
    tokens.some(({is}) => Number(is.work) >= 2 || (is.dealing && is.money));
  const isWage = tokens.some(
    token => token.is.spend === 'paid' || (token.is.for && token.prev.claimed),
  );
  const isOccasion =
    [has.expense, has.shop, has.destined].includes('presents') && !has.money;
  const guesses: [unknown, string][] = [
    [isOccasion, 'gifts'],
    [isWork, 'work'],
    [has.person && !has.shop && !has.expense, 'gifts'],
    [isWage, 'work'],
    [has.person, 'gifts'],
  ];
  const guess = guesses.find(([holds]) => holds)?.[1] ?? 'other';
  return named.find(id => id === 'refund') ?? named[0] ?? guess;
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

export const groupTaught = (lesson: LearnedWord): string | null =>
  lesson.category === 'money'
    ? lesson.categoryName ??
      groupOf(lesson.subcategory) ??
      (lesson.subcategory && 'other')
    : null;

/** The words that go with the largest of several prices. */
const wordsOfLargest = (
  {tokens}: Sentence,
  spans: {first: Token; last: Token}[],
  at: number,
): Token[] => {
  const {first, last} = spans[at] ?? {};
  if (!first || !last) {
    return [];
  }
  return plays(last.next, 'of', 'for', 'on') || spans[0]?.first.index === 0
    ? tokens.slice(last.index, spans[at + 1]?.first.index)
    : tokens.slice(spans[at - 1]?.last.index ?? 0, first.index);
};

export const purposeOf = (
  sentence: Sentence,
  direction: TransactionType,
  amount: {
    prices: {first: Token; last: Token}[];
    largest: {first: Token; last: Token};
  } | null,
  lessons: LearnedWord[],
): Purpose => {
  if (direction === 'transfer') {
    return {group: null, subcategory: null};
  }
  const taught = lessons.find(lesson => {
    const group = groupTaught(lesson);
    return group && fitsDirection(group, direction);
  });
  if (taught) {
    return {group: groupTaught(taught), subcategory: taught.subcategory};
  }
  if (direction === 'income') {
    return purposeFrom(incomeOf(sentence));
  }
  const ofLargest =
    amount && amount.prices.length > 1
      ? expenseAmong(
          sentence,
          wordsOfLargest(
            sentence,
            amount.prices,
            amount.prices.indexOf(amount.largest),
          ),
        )
      : undefined;
  return purposeFrom(
    ofLargest ??
      expenseAmong(sentence, sentence.tokens) ??
      expenseByTopic(sentence),
  );
};
