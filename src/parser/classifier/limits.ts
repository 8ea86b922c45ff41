import type {Findings} from '../findings';
import {isLeftToPay} from '../money/prices';
import {namesPurchase} from '../money/things';
import {plays, type Token} from '../text/token';
import {type Kind, KINDS} from './kinds';

const mayBeOwed = ({sentence: {has}, dates}: Findings): unknown =>
  dates.length > 0 ||
  (has.owed ??
    has.bill ??
    has.paperwork ??
    has.modal ??
    has.negation ??
    has.task ??
    has.loan ??
    has.income ??
    has.receive ??
    has.give ??
    has.toMe ??
    has.deadline ??
    has.tense === 'future');

const mayBeTransfer = ({sentence: {has}}: Findings): unknown =>
  has.transfer ?? has.wallet ?? has.walletId ?? has.take ?? has.spend;

/** "Enel ha prelevato", "was withdrawn for my premium". */
const isDrawnByAnother = ({is, prev}: Token): unknown =>
  is.transfer === 'withdraw' &&
  plays(prev, 'copula', 'auxiliary', 'thirdPerson') &&
  !prev.is.self &&
  !prev.prev.is.self;

/** "The gym took", "the bank took". */
const isTakenByAnother = ({is, prev}: Token): unknown =>
  is.take &&
  is.spend &&
  !is.receive &&
  (namesPurchase(prev) || (prev.is.wallet && prev.prev.is.article));

/** It left the writer's wallet, but brought no cash. */
const isDebit = ({sentence: {tokens, has}, ends}: Findings): unknown =>
  (has.transfer &&
    (has.bill ?? has.expense) &&
    tokens.some(isDrawnByAnother)) ||
  (has.take && has.from && ends.source && tokens.some(isTakenByAnother));

/** "My wife paid 40": somebody paid, and nothing says that the writer got it. */
const isOnlyPaid = ({sentence: {has}}: Findings): boolean =>
  (has.spend === 'paid' || has.spend === 'bought') &&
  !(
    has.receive ??
    has.income ??
    has.toMe ??
    has.payer ??
    has.stranger ??
    has.paperwork ??
    has.repay
  );

/** In log-odds: how much more an income must then weigh than an expense. */
const PRESUMPTION = 1.5;
/** In log-odds: more than the leanings of a few words come to. */
const SETTLING = 20;

/** "Transferred 200": with nobody to get it, it is a transfer whose wallets must be asked for. */
const isBareMove = ({sentence: {tokens, has}, amount}: Findings): unknown =>
  amount &&
  has.transfer === 'move' &&
  !(has.toMe ?? has.negation ?? has.modal ?? has.to ?? has.from) &&
  tokens.every(
    ({is, claimed}) =>
      claimed || (is.transfer ?? is.self ?? is.auxiliary ?? is.pause),
  );

/** Where what is left to pay has a figure of its own, the amount is what was paid. */
const isPartPaid = ({sentence, figures, amount}: Findings): boolean =>
  !!sentence.has.owed &&
  figures.some(it => isLeftToPay(it, sentence) && !amount?.prices.includes(it));

const shift = (odds: number[], from: Kind, to: Kind): void => {
  const [gone, taken] = [KINDS.indexOf(from), KINDS.indexOf(to)];
  odds[taken] = Math.max(odds[taken] as number, odds[gone] as number);
  odds[gone] = -Infinity;
};

/** The leanings alone make no debt or transfer, and seldom an income: some listed word must allow it. */
export const withinLimits = (odds: number[], findings: Findings): number[] => {
  if (!mayBeOwed(findings)) {
    shift(odds, 'toPay', 'unclear');
    shift(odds, 'toGet', 'unclear');
  } else if (isPartPaid(findings)) {
    shift(odds, 'toPay', 'expense');
  }
  if (isOnlyPaid(findings)) {
    (odds[KINDS.indexOf('income')] as number) -= PRESUMPTION;
  }
  if (!mayBeTransfer(findings)) {
    shift(odds, 'transfer', 'unclear');
  } else if (isDebit(findings)) {
    shift(odds, 'income', 'expense');
    shift(odds, 'transfer', 'expense');
  } else if (isBareMove(findings)) {
    (odds[KINDS.indexOf('transfer')] as number) += SETTLING;
  }
  return odds;
};
