import type {TFunction} from 'i18next';

const STEPS = [
  {name: 'awful', face: 'cry'},
  {name: 'low', face: 'sad'},
  {name: 'okay', face: 'neutral'},
  {name: 'good', face: 'happy'},
  {name: 'great', face: 'excited'},
] as const;

export const MOODS = STEPS.map((_, index) => index + 1);
export const MIDDLE_MOOD = 3;

const stepOf = (mood: number): (typeof STEPS)[number] =>
  STEPS[mood - 1] ?? STEPS[2];

export const moodIcon = (mood: number): string =>
  `emoticon-${stepOf(mood).face}-outline`;

export const moodName = (mood: number, t: TFunction): string =>
  t(`lists.life.moods.${stepOf(mood).name}`);
