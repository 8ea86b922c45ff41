import type {Senses} from '../lexicon/vocabulary';
import {
  after,
  before,
  claim,
  endsClause,
  gather,
  nearby,
  type Sentence,
  type Token,
} from '../text/token';
import {type CalendarDate, calendarDateAt, yearAt} from './calendar-dates';
import {quantityAt} from './quantity';

export type Period = NonNullable<Senses['period']>;

/** A day as the sentence puts it, before today and the tense are applied. */
export type DayPhrase =
  | {kind: 'shift'; count: number; period: Period}
  | {kind: 'weekday'; weekday: number; which?: Senses['which']; weeks?: number}
  | ({kind: 'calendar'} & Omit<CalendarDate, 'last'>)
  | {kind: 'monthEnd'; month: number; year: number | null}
  | {kind: 'periodEnd'; period: Period; ahead: number};

export interface DateMention {
  phrase: DayPhrase;
  first: Token;
  last: Token;
  isDeadline: boolean;
}

type Match = Pick<DateMention, 'phrase' | 'last'>;

const WEEKS_AWAY = {last: -1, this: 0, next: 1};

/** The word that makes the date at this token a deadline. */
const deadlineCue = (first: Token): Token | undefined => {
  const lead = before(
    first,
    'article',
    'which',
    'endOf',
    'of',
    'on',
    'about',
    'meridiem',
  );
  return lead.is.deadline
    ? lead
    : nearby(
        first,
        'prev',
        7,
        it =>
          it.is.deadline === 'due' ||
          (it.is.deadline && it.next.is.clock) ||
          (it.is.deadline && it.next.next.is.meridiem),
      );
};

const namedDay = (token: Token): Match | null =>
  token.is.day
    ? {
        phrase: {kind: 'shift', count: Number(token.is.day), period: 'days'},
        last: token,
      }
    : null;

const calendarDay = (token: Token): Match | null => {
  const start = token.is.weekday ? after(token, 'pause', 'article') : token;
  const date = calendarDateAt(start);
  return date && {phrase: {kind: 'calendar', ...date}, last: date.last};
};

const weekday = (token: Token): Match | null => {
  const {prev, next} = token;
  if (
    !token.is.weekday ||
    prev.is.every ||
    (prev.is.article && !next.is.which && !deadlineCue(token) && !prev.is.on)
  ) {
    return null;
  }
  const isIntroduced =
    prev.is.which ||
    prev.is.on ||
    prev.is.deadline ||
    next.is.clock ||
    (prev.kind === 'edge' && endsClause(next)) ||
    next.next.is.meridiem;
  if (token.is.ambiguous && !isIntroduced) {
    return null;
  }
  const phrase = {kind: 'weekday', weekday: Number(token.is.weekday)} as const;
  const week = [next, prev.prev].find(
    it => it.is.which && it.next.is.period === 'weeks',
  );
  if (week?.is.which) {
    return {phrase: {...phrase, weeks: WEEKS_AWAY[week.is.which]}, last: token};
  }
  const trailing =
    next.is.which !== 'this' && !next.next.is.period
      ? next.is.which
      : undefined;
  return {phrase: {...phrase, which: prev.is.which ?? trailing}, last: token};
};

/** "In 3 days", "2 weeks ago", "entro quindici giorni". */
const countedDays = (token: Token, past: boolean): Match | null => {
  const quantity = quantityAt(token);
  const unit = quantity?.last.next;
  if (
    !quantity ||
    !unit?.is.period ||
    !Number.isInteger(quantity.value) ||
    quantity.value > 999
  ) {
    return null;
  }
  const lead = before(token, 'about');
  const isSpan =
    lead.is.in &&
    past &&
    !nearby(token, 'prev', 6, it => it.is.tense === 'future' || it.is.deadline);
  const ahead =
    (lead.is.hence && !isSpan) ||
    lead.is.deadline === 'by' ||
    (unit.next.is.hence && !unit.next.is.in && !unit.next.is.stop);
  if (!unit.next.is.ago && !ahead) {
    return null;
  }
  const count = unit.next.is.ago ? -quantity.value : quantity.value;
  return {phrase: {kind: 'shift', count, period: unit.is.period}, last: unit};
};

/** A month, a week or a year names a day only as a deadline. */
const periodEnd = (token: Token): Match | null => {
  const {month, period, feast} = token.is;
  const year = yearAt(token);
  if (!(month || period || feast || year) || token.prev.numeral) {
    return null;
  }
  const lead = before(token, 'article', 'which', 'of');
  if (
    !deadlineCue(token) ||
    !(
      lead.is.deadline ||
      lead.is.endOf ||
      (month && (lead.is.in || lead.is.to))
    )
  ) {
    return null;
  }
  if (feast) {
    return {
      phrase: {
        kind: 'calendar',
        month: Number(feast.slice(0, 2)),
        day: Number(feast.slice(3)),
        year: null,
      },
      last: token,
    };
  }
  if (period) {
    const ahead =
      WEEKS_AWAY[token.prev.is.which ?? token.next.is.which ?? 'this'];
    return {phrase: {kind: 'periodEnd', period, ahead}, last: token};
  }
  const stated = yearAt(token.next);
  return {
    phrase: {
      kind: 'monthEnd',
      month: Number(month ?? 12),
      year: year ?? stated,
    },
    last: stated ? token.next : token,
  };
};

export const findDateMentions = (
  sentence: Sentence,
  past: boolean,
): DateMention[] =>
  gather(sentence, first => {
    const match =
      namedDay(first) ??
      calendarDay(first) ??
      weekday(first) ??
      countedDays(first, past) ??
      periodEnd(first);
    if (!match) {
      return null;
    }
    claim(first, match.last);
    const cue = deadlineCue(first)?.is.deadline;
    const trailing = after(match.last, 'copula', 'article');
    const isDeadline =
      cue === 'until'
        ? !!(
            sentence.has.owed ||
            sentence.has.bill ||
            (sentence.has.auxiliary && sentence.has.task)
          )
        : !!cue ||
          (trailing.is.deadline === 'due' && endsClause(trailing.next));
    return {...match, first, isDeadline};
  });
