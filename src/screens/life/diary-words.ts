import type {TFunction} from 'i18next';

import type {LifeSummary} from '../../store/lists';
import {moodName} from './moods';

/** The month in a few words: "5 days written", "Mood: good". */
export const diaryWords = ({days, mood}: LifeSummary, t: TFunction): string[] =>
  [
    t('lists.life.days', {count: days.length}),
    mood && t('lists.life.moodIs', {mood: moodName(mood, t).toLowerCase()}),
  ].flatMap(words => words || []);
