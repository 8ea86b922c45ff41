import {
  after,
  before,
  claim,
  isFreeNumber,
  isWhole,
  plays,
  type Sentence,
  type Token,
} from '../text/token';

/** In tokens: how far back "no, sorry" may reach for its figure. */
const REACH = 6;

const figureBefore = (
  correction: Token,
  tokens: Token[],
): Token | undefined => {
  const adjoining = before(
    correction,
    'pause',
    'filler',
    'currency',
    'seconds',
    'metres',
    'kilos',
  );
  const reached =
    correction.is.correction === 'surely'
      ? tokens.slice(Math.max(0, correction.index - REACH), correction.index)
      : [];
  return [adjoining, ...reached.reverse()].find(isFreeNumber);
};

/** "Twelve, no sorry, fourteen": claims the figure that was taken back. */
export const dropCorrectedFigures = ({tokens, has}: Sentence): void => {
  for (const correction of has.correction
    ? tokens.filter(token => token.is.correction)
    : []) {
    const right = after(
      correction,
      'pause',
      'correction',
      'filler',
      'copula',
      'auxiliary',
      'currency',
    );
    const last = isFreeNumber(right)
      ? figureBefore(correction, tokens)
      : undefined;
    if (!last) {
      continue;
    }
    const whole = before(last, 'and', 'currency');
    const first =
      isFreeNumber(whole) && isWhole(last, 1, 99) && !last.next.is.currency
        ? whole
        : last;
    const unit = first.prev.is.currency ? first.prev : first.next;
    // The currency is often said only once: "twelve euros, no, fourteen".
    right.is = {
      ...right.is,
      currency: right.next.is.currency ? undefined : unit.is.currency,
    };
    claim(
      first,
      plays(last.next, 'currency', 'seconds', 'metres', 'kilos')
        ? last.next
        : last,
    );
    claim(correction);
  }
};
