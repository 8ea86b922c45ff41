import type {Category} from '../../domain/categories';
import type {Senses} from '../lexicon/roles';
import type {Sentence, Token} from '../text/token';

/** What the words are about, which decides what "5k", "45m" or "ten pounds" is. */
export interface Setting {
  sport: boolean;
  body: boolean;
  money: boolean;
  work: boolean;
  past: boolean;
}

/** Paid, bought or received, in so many words. */
export const isMoneyVerb = ({is}: Token): boolean =>
  is.spend === 'paid' || is.spend === 'bought' || is.receive === 'surely';

export const isMoneyWord = (token: Token): boolean =>
  isMoneyVerb(token) ||
  !!(
    token.is.income ??
    token.is.paperwork ??
    token.is.money ??
    token.is.bill
  ) ||
  (token.is.owed !== undefined && token.is.owed !== 'either');

const mayTalkMoney = (has: Senses): boolean =>
  !!(
    has.spend ??
    has.receive ??
    has.income ??
    has.paperwork ??
    has.money ??
    has.bill ??
    has.owed
  );

/** `category` is the user's answer, and `taught` the category of the latest learned word. */
export const settingOf = (
  sentence: Sentence,
  category?: Category,
  taught?: Category,
): Setting => {
  const {tokens, has, past} = sentence;
  // Some word weighs for the topic with more than a hint.
  const isSet = (topic: Category, hint: unknown): boolean =>
    category === topic ||
    taught === topic ||
    (!!hint && tokens.some(token => Number(token.is[topic]) >= 2));
  return {
    sport:
      category !== 'money' &&
      (isSet('training', has.training) ||
        !!(has.sport ?? has.exercise ?? has.race ?? has.reps)),
    body: isSet('health', has.health) || !!(has.measure ?? has.healthKind),
    money:
      category === 'money' ||
      (category !== 'training' &&
        mayTalkMoney(has) &&
        tokens.some(isMoneyWord)),
    work: isSet('work', has.work),
    past,
  };
};
