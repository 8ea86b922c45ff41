import type {Category} from '../../domain/categories';
import type {Sentence} from '../text/token';

/** What the words are about, which decides what "5k", "45m" or "ten pounds" is. */
export interface Setting {
  sport: boolean;
  body: boolean;
  money: boolean;
  work: boolean;
  past: boolean;
}

export const settingOf = (
  {tokens, has}: Sentence,
  category?: Category,
): Setting => {
  const weighs = (topic: Category): boolean =>
    category === topic || tokens.some(token => Number(token.is[topic]) >= 2);
  const money =
    category === 'money' ||
    (category !== 'training' &&
      tokens.some(
        ({is}) =>
          is.spend === 'paid' ||
          is.spend === 'bought' ||
          is.receive === 'surely' ||
          is.income ||
          is.owed ||
          is.paperwork ||
          is.money ||
          is.bill,
      ));
  return {
    sport:
      category !== 'money' &&
      (weighs('training') ||
        !!(has.sport || has.exercise || has.race || has.reps)),
    body: weighs('health') || !!(has.measure || has.healthKind),
    money,
    work: weighs('work'),
    past: tokens.some(token => token.is.tense === 'past'),
  };
};
