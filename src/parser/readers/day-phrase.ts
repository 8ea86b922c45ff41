import type {Senses} from '../lexicon/roles';
import type {Token} from '../text/token';
import type {CalendarDate} from './numeric-dates';

export type Period = NonNullable<Senses['period']>;

/** A day as the sentence puts it, before today and the tense are applied. */
export type DayPhrase =
  | {kind: 'shift'; count: number; period: Period}
  | {kind: 'weekday'; weekday: number; which?: Senses['which']; weeks?: number}
  | ({kind: 'calendar'} & Omit<CalendarDate, 'last'>)
  | {kind: 'monthEnd'; month: number; year: number | null}
  | {kind: 'periodEnd'; period: Period; ahead: number};

export interface Match {
  phrase: DayPhrase;
  last: Token;
}

/** In weeks, months or years. */
export const AHEAD = {last: -1, this: 0, next: 1};
