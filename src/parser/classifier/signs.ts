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
  const first = sentence.tokens[0];
  const signs = findingSigns(findings);
  if (!first) {
    return signs;
  }
  const sides = amount && sidesOf(amount);
  const middle = amount?.largest.first.index ?? 0;
  let previous = looks(first.prev);
  for (const token of sentence.tokens) {
    const face = looks(token);
    if (face !== previous) {
      signs.push(
        sides
          ? (token.index < middle ? sides.before : sides.after)(face)
          : face,
        pairOf(previous, face),
      );
    }
    if (token.tense === 'future') {
      signs.push(found('future'));
    }
    previous = face;
  }
  signs.push(
    FIRST(looks(first)),
    LAST(previous),
    pairOf(previous, looks(first.prev)),
  );
  return signs;
};

/** Whether a figure is money hangs on what kind of sentence it stands in. */
export const sumSigns = (
  amount: Amount,
  signs: Signs[],
  category: string,
): Signs[] => [...signs, found(category), found(category, amount.form)];
