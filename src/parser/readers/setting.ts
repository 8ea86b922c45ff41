import type {Category} from '../../domain/categories';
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

export const settingOf = (
  {tokens, has, past}: Sentence,
  category?: Category,
): Setting => {
  const isAbout = (topic: 'training' | 'health' | 'work'): boolean =>
    category === topic ||
    (!!has[topic] && tokens.some(token => Number(token.is[topic]) >= 2));
  return {
    sport:
      category !== 'money' &&
      (isAbout('training') ||
        !!(has.sport ?? has.exercise ?? has.race ?? has.reps)),
    body: isAbout('health') || !!(has.measure ?? has.healthKind),
    money:
      category === 'money' ||
      (category !== 'training' && tokens.some(isMoneyWord)),
    work: isAbout('work'),
    past,
  };
};
