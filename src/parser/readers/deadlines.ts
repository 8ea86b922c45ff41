import {
  after,
  before,
  endsClause,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';

/** In tokens: "deadline for the slides is Friday". */
const REACH = 7;

const isHour = ({claimed, value, next}: Token): boolean =>
  !claimed &&
  value <= 24 &&
  !plays(next, 'month', 'period') &&
  next.text !== '/';

/** "Due", wherever it stands, and "by" before a clock time: "by 5pm on Friday". */
const reachesFar = ({is, next}: Token): boolean =>
  is.deadline === 'due' ||
  (is.deadline === 'by' && (!!is.clock || !!next.is.hour || isHour(next)));

/** The word that may make a deadline of the date at this token. */
export const deadlineCue = (first: Token): Token | undefined => {
  const lead = before(first, 'article', 'which', 'endOf', 'of', 'on', 'about');
  return lead.is.deadline ? lead : nearby(first, 'prev', REACH, reachesFar);
};

export const isDeadline = (
  first: Token,
  last: Token,
  {has}: Sentence,
): boolean => {
  const cue = deadlineCue(first);
  if (cue?.is.deadline === 'until') {
    // "Away until Friday" sets no deadline, and "I have until Friday" does.
    return (
      !!(has.owed ?? has.bill ?? (has.intention && cue.next.is.endOf)) ||
      plays(cue.prev, 'auxiliary', 'deadline') ||
      cue.prev.prev.is.auxiliary === true
    );
  }
  const trailing = after(last, 'copula', 'article');
  return (
    !!cue ||
    (trailing.is.deadline === 'due' &&
      (endsClause(trailing.next) || !!trailing.next.is.for))
  );
};
