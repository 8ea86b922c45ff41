import {isMoneyVerb, isMoneyWord, type Setting} from '../readers/setting';
import {
  after,
  endsClause,
  isTerse,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import type {Amount} from './amount';
import type {Figure} from './figures';
import type {Movement} from './movement';
import {isHandedOver, isNear, standsAsPrice} from './price-place';
import {namesPurchase} from './things';
import {isPromised} from './verbs';

/** Whether the sentence's number is money at all. */
export type Support = 'sure' | 'possible' | 'none';

interface Surroundings {
  sentence: Sentence;
  setting: Setting;
  movement: Movement;
  /** The user has taught one of its words as money. */
  isTaught: boolean;
}

/** A smaller number before "due" is more likely a chapter or an essay. */
const LEAST_DEBT = 30;

/** Nothing else in the line would have a number: no sport, body or note. */
const isPlainJotting = ({sentence, setting}: Surroundings): boolean =>
  isTerse(sentence) && !setting.sport && !setting.body && !sentence.has.note;

/** A number with cents or a "k" is money unless something else is being measured. */
const isPricedMoney = (figure: Figure, surroundings: Surroundings): boolean => {
  const {
    sentence: {tokens, has},
    setting,
    movement,
    isTaught,
  } = surroundings;
  const isTarget =
    setting.work || !!(has.intention ?? has.goals ?? has.heading);
  return (
    setting.money ||
    isTaught ||
    movement.direction !== 'expense' ||
    tokens.some(namesPurchase) ||
    isHandedOver(figure) ||
    isPromised(figure.first) ||
    (figure.last.is.scale ? isTarget : isPlainJotting(surroundings))
  );
};

/** "Brufen 600", "LDL is 131", "emoglobina 15,1". */
const isDoseOrResult = ({first}: Figure, {tokens, has}: Sentence): boolean => {
  const isOfBody = ({is}: Token): unknown =>
    is.measure ??
    (is.healthKind === 'measurement' ||
      is.healthKind === 'medicine' ||
      (is.healthKind && first.numeral?.fraction.length === 1));
  const isResult = first.prev.is.copula && first.prev.prev.is.health;
  return (
    !!isResult ||
    (tokens.some(isOfBody) &&
      !tokens.some(isMoneyVerb) &&
      !has.shop &&
      has.expense !== 'pharmacy')
  );
};

/** "One of them", "the 3", "we were 8". */
const isTally = (
  {first}: Figure,
  setting: Setting,
  sentence: Sentence,
): boolean =>
  (first.kind === 'spelled' && first.value < 3 && !first.prev.is.expense) ||
  (!!first.prev.is.copula && !!first.prev.prev.is.self) ||
  (!!first.prev.is.with &&
    !setting.money &&
    !sentence.has.spend &&
    !sentence.has.transfer) ||
  (plays(first.prev, 'of', 'article') &&
    !setting.money &&
    !(setting.past && first.prev.prev.is.expense));

/** "Gave Tom 20", "got 50 from gran", "dato 20 a Marco". */
const changesHands = (figure: Figure, sentence: Sentence): boolean => {
  const {has} = sentence;
  const isDose =
    has.measure ?? (has.healthKind === 'medicine' && has.toMe !== 'before');
  const hasParty = has.person ?? has.toMe ?? has.payer ?? isTerse(sentence);
  const isPassed = has.give ?? (has.receive && figure.last.next.is.from);
  return (
    isHandedOver(figure) &&
    figure.first.value > 2 &&
    !!isPassed &&
    !!hasParty &&
    !isDose
  );
};

/** "The gate code at the depot is 7720", "taglia anello mamma 14". */
const isFactKept = (
  {first}: Figure,
  {tokens}: Sentence,
  setting: Setting,
): boolean =>
  !setting.money &&
  !first.numeral?.fraction &&
  tokens.some(
    token =>
      token.is.label &&
      token.index < first.index &&
      !token.next.numeral &&
      !namesPurchase(token) &&
      (token.is.note ??
        (token.index === 0 && !token.next.is.generic && !token.tense)),
  );

/** "Finanziaria 149 scade il 27", "must give back 80 to Imran". */
const isDebt = (figure: Figure, setting: Setting): boolean =>
  !setting.body &&
  !setting.sport &&
  !setting.work &&
  figure.first.value >= LEAST_DEBT &&
  (!!after(figure.last, 'pause').is.owed || isPromised(figure.first));

const isInMoneyTalk = (
  figure: Figure,
  {sentence, setting, movement}: Surroundings,
): boolean =>
  (setting.money ||
    movement.direction === 'transfer' ||
    !!sentence.has.wallet) &&
  (isTerse(sentence) ||
    isNear(
      figure,
      5,
      token =>
        isMoneyWord(token) ||
        namesPurchase(token) ||
        plays(token, 'transfer', 'wallet'),
    ));

const bareSupport = (figure: Figure, surroundings: Surroundings): Support => {
  const {sentence, setting} = surroundings;
  if (changesHands(figure, sentence)) {
    return 'sure';
  }
  if (
    isDoseOrResult(figure, sentence) ||
    isTally(figure, setting, sentence) ||
    isFactKept(figure, sentence, setting)
  ) {
    return 'none';
  }
  if (
    isDebt(figure, setting) ||
    isInMoneyTalk(figure, surroundings) ||
    standsAsPrice(figure, sentence, surroundings.isTaught)
  ) {
    return 'sure';
  }
  const {first, last} = figure;
  if (
    !isTerse(sentence) ||
    !endsClause(last.next) ||
    first.prev.kind !== 'word' ||
    first.prev.is.stop
  ) {
    return 'none';
  }
  const groupsThousands = /\d[.,']\d{3}$/.test(first.text);
  return groupsThousands && isPlainJotting(surroundings) ? 'sure' : 'possible';
};

export const supportFor = (
  amount: Amount | null,
  surroundings: Surroundings,
): Support => {
  switch (amount?.form) {
    case 'named':
      return 'sure';
    case 'priced':
      return isPricedMoney(amount.largest, surroundings) ? 'sure' : 'possible';
    case 'bare':
      return bareSupport(amount.largest, surroundings);
    default:
      return 'none';
  }
};
