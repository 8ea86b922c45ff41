import {
  after,
  before,
  claim,
  gather,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {calendarDateAt} from './calendar-dates';
import {AHEAD, type DayPhrase, type Match} from './day-phrase';
import {deadlineCue, isDeadline} from './deadlines';
import {yearAt} from './numeric-dates';
import {mayOpenQuantity, quantityAt} from './quantity';
import {weekdayAt} from './weekdays';

export interface DateMention {
  phrase: DayPhrase;
  first: Token;
  last: Token;
  isDeadline: boolean;
}

const namedDay = (token: Token): Match | null =>
  token.is.day
    ? {
        phrase: {kind: 'shift', count: Number(token.is.day), period: 'days'},
        last: token,
      }
    : null;

const calendarDay = (token: Token): Match | null => {
  const date = calendarDateAt(
    token.is.weekday ? after(token, 'pause', 'article') : token,
  );
  return date && {phrase: {kind: 'calendar', ...date}, last: date.last};
};

/** "In 3 days" is to come, unless it tells how long something took. */
const liesAhead = (first: Token, unit: Token, past: boolean): boolean => {
  const lead = before(first, 'about');
  const isSpan =
    lead.is.in &&
    (past || !!nearby(first, 'prev', 5, it => it.is.ordinal)) &&
    !nearby(
      first,
      'prev',
      6,
      it => it.tense === 'future' || it.is.deadline || it.is.copula,
    );
  return (
    (!!lead.is.hence &&
      !isSpan &&
      !(plays(lead.prev, 'metres', 'unit') && lead.prev.prev.numeral)) ||
    lead.is.deadline === 'by' ||
    (!!unit.next.is.hence && !!unit.next.is.offset)
  );
};

/** "In 3 days", "2 weeks ago", "entro quindici giorni". */
const countedDays = (first: Token, past: boolean): Match | null => {
  const quantity = quantityAt(first);
  const unit = quantity?.last.next;
  if (
    !quantity ||
    !unit?.is.period ||
    !Number.isInteger(quantity.value) ||
    quantity.value > 999
  ) {
    return null;
  }
  const count = unit.next.is.ago ? -quantity.value : quantity.value;
  return unit.next.is.ago || liesAhead(first, unit, past)
    ? {phrase: {kind: 'shift', count, period: unit.is.period}, last: unit}
    : null;
};

/** A month, a week or a year names a day only as a deadline. */
const periodEnd = (token: Token): Match | null => {
  const {month, period, feast} = token.is;
  const year = token.numeral && yearAt(token);
  if (!(month ?? period ?? feast ?? year) || token.prev.numeral) {
    return null;
  }
  const lead = before(token, 'article', 'which', 'of');
  const isLedIn =
    plays(lead, 'deadline', 'endOf') || (month && plays(lead, 'in', 'to'));
  if (!isLedIn || !deadlineCue(token)) {
    return null;
  }
  if (feast) {
    const [feastMonth = 1, day = 1] = feast.split('-').map(Number);
    return {
      phrase: {kind: 'calendar', month: feastMonth, day, year: null},
      last: token,
    };
  }
  if (period) {
    const ahead = AHEAD[token.prev.is.which ?? token.next.is.which ?? 'this'];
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

/** Said to be after today, and not just what something is for: "tickets for tomorrow". */
export const isToCome = ({phrase, first}: DateMention): boolean =>
  !before(first, 'which', 'hence').is.for &&
  ((phrase.kind === 'shift' && phrase.count > 0) ||
    (phrase.kind === 'weekday' &&
      (phrase.which === 'next' || phrase.weeks === 1)));

const mayOpenDate = (token: Token): unknown => {
  const {is} = token;
  return (
    is.day ??
    is.weekday ??
    is.month ??
    is.period ??
    is.feast ??
    is.ordinal ??
    mayOpenQuantity(token)
  );
};

const mayHoldDate = ({has, numbers}: Sentence): unknown =>
  numbers > 0 ||
  (has.day ??
    has.weekday ??
    has.month ??
    has.period ??
    has.feast ??
    has.ordinal);

export const findDateMentions = (
  sentence: Sentence,
  past: boolean,
): DateMention[] =>
  !mayHoldDate(sentence)
    ? []
    : gather(sentence, mayOpenDate, first => {
        const day = first.is.endOfDay ? after(first, 'on') : first;
        const match =
          namedDay(day) ??
          calendarDay(day) ??
          weekdayAt(day) ??
          namedDay(first) ??
          countedDays(first, past) ??
          periodEnd(first);
        if (!match) {
          return null;
        }
        claim(first, match.last);
        return {
          phrase: match.phrase,
          last: match.last,
          first,
          isDeadline: isDeadline(first, match.last, sentence),
        };
      });
