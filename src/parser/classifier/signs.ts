import type {Findings} from '../findings';
import type {Amount} from '../money/amount';
import type {Token} from '../text/token';
import {type Face, faceOf, pairOf} from './faces';
import {findingSigns} from './finding-signs';
import {found} from './found';
import type {Signs} from './leanings';
import {FIRST, LAST, sidesOf} from './poses';

/** Everything about a sentence that bears on how it is filed: its words, their order, and what the readers found. */
export const signsOf = (
  findings: Findings,
  looks: (token: Token) => Face = faceOf,
): Signs[] => {
  const {sentence, amount} = findings;
  const signs = findingSigns(findings);
  const sides = amount && sidesOf(amount);
  const middle = amount?.largest.first.index ?? 0;
  let previous: Face | undefined;
  for (const token of sentence.tokens) {
    const face = looks(token);
    if (face !== previous) {
      const side = token.index < middle ? sides?.before : sides?.after;
      signs.push(
        side ? side(face) : face,
        previous ? pairOf(previous, face) : FIRST(face),
      );
    }
    if (token.tense === 'future') {
      signs.push(found('future'));
    }
    previous = face;
  }
  if (previous) {
    signs.push(LAST(previous));
  }
  return signs;
};

/** Whether a figure is money hangs on what kind of sentence it stands in. */
export const sumSigns = (
  amount: Amount,
  signs: Signs[],
  category: string,
): Signs[] => [...signs, found(category), found(category, amount.form)];
