import type {Category} from '../domain/categories';
import {classify} from './classifier/classify';
import {
  amountUnder,
  healthKindOf,
  isDone,
  isRecord,
  moodOf,
  targetKindOf,
} from './details';
import {findAll, type Findings, needsSecondLook} from './findings';
import type {Senses} from './lexicon/roles';
import {purposeOf} from './money/purpose';
import {readClient} from './readers/client';
import {resolveDates} from './readers/dates';
import type {Reading, ReadingContext} from './reading';
import {remembering} from './text/memo';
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

export const readSentence = (
  text: string,
  context: ReadingContext,
): Reading => {
  const answer = context.category;
  const findUnder = (under?: Category): Findings =>
    findAll(
      tokenise(text, context.language, ownNames(context)),
      under === answer ? context : {...context, category: under},
    );
  const atFirst = findUnder(answer);
  const verdict = classify(atFirst);
  const category = answer ?? verdict.category;
  const findings =
    !answer && needsSecondLook(atFirst, category)
      ? findUnder(category)
      : atFirst;

  const {
    sentence,
    movement: {state, direction},
    wallets,
    lessons,
    durationSec,
  } = findings;
  const isMoney = category === 'money';
  const amount = amountUnder(findings, category);
  const amountCents = amount?.cents ?? null;
  const unpaid = isMoney && state === 'owed';
  const purpose = isMoney
    ? purposeOf(sentence, direction, amount, lessons.found)
    : null;
  const {date, deadline} = resolveDates(
    findings.dates,
    sentence,
    context.today,
    isRecord(findings, category),
  );
  const isSport = category === 'training' || category === 'goals';
  const distanceM = findings.distanceM ?? (isSport ? findings.raceM : null);
  const measurement = category === 'health' ? findings.measurement : null;

  return {
    category,
    confidence: answer ? 1 : verdict.confidence,
    choices: answer
      ? [...new Set([answer, ...verdict.choices])].slice(0, 3)
      : verdict.choices,
    type: isMoney && amount && !unpaid ? direction : null,
    direction,
    unpaid,
    done:
      category === 'work' && isDone(findings, {date, deadline}, context.today),
    amountCents,
    currency: amount?.currency ?? null,
    group: purpose?.group ?? null,
    subcategory: purpose?.subcategory ?? null,
    wallet: isMoney ? wallets.wallet : null,
    toWallet: isMoney ? wallets.toWallet : null,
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
