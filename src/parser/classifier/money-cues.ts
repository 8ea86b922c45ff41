import type {Findings} from '../findings';
import {namesPurchase} from '../money/purpose';
import {before, nearby, type Token} from '../text/token';
import {type Cue, cueIf} from './cue';

/** Money that has moved is Money, whatever it was for: no sum of other cues reaches this. */
export const MOVED = 30;
const IMPLIED = 7;
/** In words: a line this short is a jotting, and its number is likely a price. */
const TERSE = 7;

const isMoneyVerb = ({is}: Token): boolean =>
  !!(is.spend === 'paid' || is.spend === 'bought' || is.receive === 'surely');

/** Whether the sentence's number is money at all: surely, perhaps, or not. */
export const amountSupport = ({
  amount,
  sentence,
  lessons,
  movement,
  setting,
}: Findings): 'sure' | 'possible' | 'none' => {
  if (!amount) {
    return 'none';
  }
  if (amount.form === 'named') {
    return 'sure';
  }
  const {tokens, has} = sentence;
  const {first, last} = amount.largest;
  const isTaught = lessons.words.some(lesson => lesson.category === 'money');
  const isBought = isTaught || tokens.some(namesPurchase);
  const isTerse =
    tokens.filter(token => token.kind === 'word' && !token.claimed).length <=
    TERSE;
  const isNear = (test: (token: Token) => unknown, reach: number): boolean =>
    !!(nearby(first, 'prev', reach, test) ?? nearby(last, 'next', reach, test));
  const isMoneyTalk =
    setting.money ||
    movement.direction === 'transfer' ||
    (!!has.wallet && isTerse);
  const isHanded = isNear(it => it.is.spend || it.is.receive || it.is.give, 4);

  if (amount.form === 'priced') {
    const isScaled = !!last.is.scale;
    return isMoneyTalk ||
      isBought ||
      isHanded ||
      (isTerse && !isScaled && !setting.sport && !setting.body && !setting.work)
      ? 'sure'
      : 'possible';
  }
  const lead = before(first, 'pause', 'copula', 'about');
  const isDose =
    lead.is.healthKind === 'medicine' && !tokens.some(isMoneyVerb) && !has.shop;
  const isTally =
    (first.kind === 'spelled' && first.value < 3) ||
    first.prev.is.of ||
    (first.prev.is.article && !isMoneyTalk);
  if (isDose || isTally) {
    return 'none';
  }
  if (
    isMoneyTalk &&
    (isTerse ||
      isNear(
        it =>
          isMoneyVerb(it) ||
          it.is.owed ||
          it.is.income ||
          it.is.paperwork ||
          it.is.transfer ||
          it.is.money ||
          namesPurchase(it),
        5,
      ))
  ) {
    return 'sure';
  }
  const isPlaced =
    last.next.kind !== 'word' ||
    first.prev.kind === 'edge' ||
    namesPurchase(lead) ||
    isHanded ||
    !!last.next.is.of;
  const isOnlySport =
    !isTaught &&
    !tokens.some(
      token =>
        namesPurchase(token) &&
        (token.is.expense || token.is.shop || !token.is.sport),
    );
  if (
    isBought &&
    !isOnlySport &&
    isPlaced &&
    (isTerse || namesPurchase(lead) || isHanded) &&
    !(
      first.prev.is.stop &&
      !first.prev.is.for &&
      !first.prev.is.copula &&
      !first.prev.is.toMe &&
      !isHanded
    )
  ) {
    return 'sure';
  }
  if (
    isHanded &&
    has.give &&
    (has.person || has.toMe || has.payer) &&
    !has.label
  ) {
    return 'sure';
  }
  return isTerse &&
    last.next.kind === 'edge' &&
    !first.prev.is.stop &&
    !first.prev.is.tense
    ? 'possible'
    : 'none';
};

const withoutAmount = ({
  sentence: {tokens, has},
  movement,
  durationSec,
}: Findings): Cue[] => {
  const isTerse = tokens.length <= TERSE && !has.mood;
  const verb = tokens.find(
    token =>
      isMoneyVerb(token) &&
      (token.is.give || token.is.receive || token.is.spend === 'bought'),
  );
  const isPayment =
    verb &&
    verb.is.spend !== 'bought' &&
    !durationSec &&
    (has.bill || has.expense || has.income || has.wallet || tokens.length <= 3);
  return [
    ...cueIf(isPayment, 'money', isTerse ? 4.5 : 2),
    ...cueIf(
      verb?.is.spend === 'bought' && !has.self,
      'money',
      isTerse ? 1.6 : 0.5,
    ),
    ...cueIf(
      movement.state === 'owed' && (has.bill || (has.owed && has.expense)),
      'money',
      4,
    ),
    ...cueIf(
      has.income && !has.expense,
      'money',
      isTerse && has.receive ? 3.5 : 1,
    ),
    ...cueIf(has.bill || has.money, 'money', 1.2),
    ...cueIf(movement.direction === 'transfer', 'money', isTerse ? 3.5 : 1),
  ];
};

export const moneyCues = (findings: Findings): Cue[] => {
  const {
    sentence: {tokens, has},
    movement,
    setting,
  } = findings;
  const support = amountSupport(findings);
  if (support !== 'sure') {
    return [
      ...withoutAmount(findings),
      ...cueIf(support === 'possible', 'money', 1),
    ];
  }
  const isWished =
    Number(has.intention) >= 3 ||
    has.heading === 'goals' ||
    (has.goals && findings.hasDeadline && !has.bill && !has.owed);
  const isBusiness =
    has.paperwork === 'quote' ||
    (setting.work && !has.expense && !has.income && !has.shop) ||
    (has.paperwork &&
      !has.bill &&
      !(has.expense && movement.direction === 'expense' && has.owed === 'out'));
  switch (movement.state) {
    case 'stated':
      return isWished &&
        !tokens.some(token => isMoneyVerb(token) && token.is.tense === 'past')
        ? [['money', 2]]
        : [['money', MOVED]];
    case 'owed':
      return isWished
        ? [
            ['goals', 3],
            ['money', 2],
          ]
        : isBusiness
        ? [
            ['work', 4],
            ['money', 3],
          ]
        : [['money', IMPLIED + 2]];
    case 'unspent':
      return [
        ['note', isBusiness || isWished ? 2 : 4],
        ['money', 1.5],
        ...cueIf(isBusiness, 'work', 3),
        ...cueIf(isWished, 'goals', 3),
      ];
    case 'implied':
      return isWished
        ? [
            ['goals', 3],
            ['money', 2],
          ]
        : isBusiness
        ? [
            ['work', 3],
            ['money', 2.5],
          ]
        : [['money', IMPLIED]];
  }
};
