import {after, before, claim, isFreeNumber, type Sentence} from '../text/token';

/** "Twelve, no sorry, fourteen": claims the figure that was taken back. */
export const dropCorrectedFigures = ({tokens}: Sentence): void => {
  for (const token of tokens) {
    if (!token.is.correction) {
      continue;
    }
    const right = after(
      token,
      'pause',
      'correction',
      'filler',
      'copula',
      'auxiliary',
      'currency',
    );
    let wrong = before(
      token,
      'pause',
      'filler',
      'currency',
      'seconds',
      'metres',
      'kilos',
    );
    if (isFreeNumber(right) && isFreeNumber(wrong)) {
      const earlier = before(wrong, 'and', 'currency');
      const isCents =
        isFreeNumber(earlier) && wrong.value < 100 && !wrong.next.is.currency;
      wrong = isCents ? earlier : wrong;
      const unit = after(wrong);
      // The unit is often said only once: "twelve euros, no, fourteen".
      if (unit.is.currency && !right.next.is.currency) {
        right.is = {...right.is, currency: unit.is.currency};
      }
      claim(wrong, token);
    }
  }
};
