import {remembering} from '../../domain/memo';
import type {Findings} from '../findings';
import type {Amount} from '../money/amount';
import {isLabelled} from '../money/other-numbers';
import {thingAfter} from '../money/things';
import {isNegated, plays, type Sentence} from '../text/token';
import {faceOf} from './faces';
import {found, sizeOf} from './found';
import type {Signs} from './leanings';
import {LEAD, TAIL} from './poses';

/** In tokens: longer sentences are all alike. */
const LONGEST = 24;

const shapeOf = remembering((text: string) =>
  found(
    'shape',
    text
      .slice(0, 12)
      .replace(/\d/g, '9')
      .replace(/[a-z_]+/, 'w'),
  ),
);

const amountSigns = (
  {cents, form, prices, largest: {first, last}, chance}: Amount,
  {past, tokens}: Sentence,
): Signs[] => [
  found(form, sizeOf(cents)),
  found(form, past ? 'past' : 'present', prices.length > 1 ? 'sum' : 'alone'),
  found(form, 'in', Math.min(Math.floor(tokens.length / 3), 4)),
  found(
    last.is.kilos ? 'pounds' : form,
    first.glued ? 'joined' : 'apart',
    chance > 0.9 ? 'plain' : 'unclear',
  ),
  shapeOf(first.text),
  found(
    form,
    isLabelled(first) ? 'labelled' : thingAfter(last),
    Math.min(sizeOf(cents), 3),
  ),
  LEAD(faceOf(first.prev)),
  TAIL(faceOf(last.next)),
];

const [PAST, PRESENT, NO_AMOUNT] = [
  found('past'),
  found('present'),
  found('no amount'),
];

/** "Didn't buy", "non ancora pagato". */
const isDenied = ({tokens, has}: Sentence): unknown =>
  has.negation &&
  tokens.some(
    token =>
      plays(token, 'spend', 'receive', 'owed', 'unspent') && isNegated(token),
  );

/** What the readers found. */
export const findingSigns = (findings: Findings): Signs[] => {
  const {sentence, amount, durationSec, ends} = findings;
  const count = Math.min(sentence.tokens.length, LONGEST);
  const signs = amount ? amountSigns(amount, sentence) : [NO_AMOUNT];
  signs.push(
    sentence.past ? PAST : PRESENT,
    found('length', count < 6 ? count : count - (count % 3)),
  );
  const showIf = (holds: unknown, name: string): unknown =>
    holds && signs.push(found(name));
  showIf(findings.hasUnusableFigure, 'unusable figure');
  showIf(findings.dates.length > 0, 'date');
  showIf(findings.isToCome, 'to come');
  showIf(findings.hasDeadline, 'deadline');
  showIf(findings.hasClockTime, 'clock');
  showIf(findings.measurement, 'measurement');
  showIf(findings.sets.length > 0, 'sets');
  showIf(findings.distanceM, 'distance');
  showIf(isDenied(sentence), 'denied');
  showIf(ends.source, 'from a wallet');
  showIf(ends.target, 'to a wallet');
  showIf(ends.source && ends.target, 'between wallets');
  if (durationSec) {
    signs.push(
      found('duration'),
      found('duration', Math.floor(Math.log2(durationSec / 900))),
    );
  }
  return signs;
};
