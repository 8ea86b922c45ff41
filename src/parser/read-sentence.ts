import type {Category} from '../domain/categories';
import {remembering} from '../domain/memo';
import {classify} from './classifier/classify';
import {isOwed} from './classifier/kinds';
import {healthKindOf, isDone, isRecord, moodOf, targetKindOf} from './details';
import {findAll, type Findings, needsSecondLook} from './findings';
import type {Senses} from './lexicon/roles';
import {purposeOf} from './money/purpose';
import {walletsUsed} from './money/wallets';
import {readClient} from './readers/client';
import {resolveDates} from './readers/dates';
import type {Reading, ReadingContext} from './reading';
import {entryFor} from './text/pieces';
import {tokenise} from './text/tokenise';

type Name = [string, Senses];

const entryForName = remembering(entryFor);

const ownNames = ({
  wallets = [],
  customExercises = [],
}: ReadingContext): Name[] =>
  wallets
    .map(({id, name}): Name => [entryForName(name), {walletId: id}])
    .concat(
      customExercises.map(({id, name}) => [entryForName(name), {exercise: id}]),
    );

const DIRECTIONS = {
  expense: 'expense',
  income: 'income',
  transfer: 'transfer',
  toPay: 'expense',
  toGet: 'income',
} as const;

export const readSentence = (
  text: string,
  context: ReadingContext,
): Reading => {
  const answer = context.category;
  const findUnder = (under?: Category): Findings =>
    findAll(
      tokenise(text, context.language, ownNames(context)),
      context,
      under,
    );
  const atFirst = findUnder(answer);
  const verdict = classify(atFirst, answer);
  const {category, flow} = verdict;
  const findings =
    !answer && needsSecondLook(atFirst, category)
      ? findUnder(category)
      : atFirst;

  const {sentence, durationSec} = findings;
  const isMoney = category === 'money';
  const amount = verdict.amount && findings.amount;
  const amountCents = amount?.cents ?? null;
  const direction = DIRECTIONS[flow];
  const unpaid = isMoney && isOwed(flow);
  const purpose = isMoney ? purposeOf(findings, direction) : null;
  const wallets = isMoney
    ? walletsUsed(sentence, findings.ends, flow === 'transfer')
    : null;
  const {date, deadline} = resolveDates(
    findings.dates,
    sentence,
    context.today,
    isRecord(findings, category, unpaid),
  );
  const isSport = category === 'training' || category === 'goals';
  const distanceM = findings.distanceM ?? (isSport ? findings.raceM : null);
  const measurement = category === 'health' ? findings.measurement : null;

  return {
    category,
    confidence: verdict.confidence,
    choices: verdict.choices,
    type: isMoney && amount && !unpaid ? direction : null,
    direction,
    unpaid,
    done:
      category === 'work' && isDone(findings, {date, deadline}, context.today),
    amountCents,
    currency: amount?.currency ?? null,
    group: purpose?.group ?? null,
    subcategory: purpose?.subcategory ?? null,
    wallet: wallets?.wallet ?? null,
    toWallet: wallets?.toWallet ?? null,
    date,
    deadline,
    durationSec,
    distanceM,
    sets: category === 'training' ? findings.sets : [],
    client: category === 'work' ? readClient(sentence, text) : null,
    mood: category === 'life' ? moodOf(sentence) : null,
    targetKind:
      category === 'goals'
        ? targetKindOf(amountCents, distanceM, durationSec)
        : null,
    healthKind: category === 'health' ? healthKindOf(findings) : null,
    measure: measurement?.measure ?? null,
    measureUnit: measurement?.measureUnit ?? null,
    measureValue: measurement?.measureValue ?? null,
    diastolic: measurement?.diastolic ?? null,
  };
};
