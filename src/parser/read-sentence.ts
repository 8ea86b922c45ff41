import {classify} from './classifier/classify';
import {detailsUnder} from './details';
import {findAll} from './findings';
import type {Senses} from './lexicon/vocabulary';
import type {Reading, ReadingContext} from './reading';
import {entryFor} from './text/pieces';
import {tokenise} from './text/tokenise';

const ownNames = ({
  wallets = [],
  customExercises = [],
}: ReadingContext): Map<string, Senses> =>
  new Map<string, Senses>([
    ...customExercises.map(
      ({id, name}) => [entryFor(name), {exercise: id}] as const,
    ),
    ...wallets.map(({id, name}) => [entryFor(name), {walletId: id}] as const),
  ]);

export const readSentence = (
  text: string,
  context: ReadingContext,
): Reading => {
  const findings = findAll(
    tokenise(text, context.language, ownNames(context)),
    context,
  );
  const verdict = classify(findings);
  const category = context.category ?? verdict.category;
  return {
    category,
    confidence: context.category ? 1 : verdict.confidence,
    choices: [...new Set([category, ...verdict.choices])].slice(0, 3),
    ...detailsUnder(category, findings, text, context),
  };
};
