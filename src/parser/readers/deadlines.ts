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

/** "Due", wherever it stands, and "by" before a clock time: "by 5pm on Friday". */
const reachesFar = (token: Token): boolean =>
  token.is.deadline === 'due' ||
  (token.is.deadline === 'by' &&
    (!!token.is.clock ||
      (token.next.claimed === false &&
        token.next.value <= 24 &&
        !token.next.next.is.month &&
        !token.next.next.is.period &&
        token.next.next.text !== '/') ||
      !!token.next.is.meridiem));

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
