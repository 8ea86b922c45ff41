// Fits how far each word and cue leans toward each category, from the labelled sentences.
import {writeFileSync} from 'node:fs';

import {GROUPS} from '../../src/parser/classifier/guess-group';
import {PARTS} from '../../src/parser/classifier/leanings';
import {OUTCOMES} from '../../src/parser/classifier/signs';
import {categoryExamples, type Example, groupExamples} from './examples';
import {fitLeanings} from './regression';

/** The fit saw only some of each sentence's signs at a time; all together they would be too sure. */
const MODESTY = 0.8;
/** In PARTS. A slighter leaning is not worth its place in the file. */
const SLIGHTEST = 3;

const describe = (leaning: Float64Array, outcomes: readonly string[]): string =>
  outcomes
    .map((outcome, at) => ({
      outcome,
      parts: Math.round((leaning[at] ?? 0) * MODESTY * PARTS),
    }))
    .filter(({parts}) => Math.abs(parts) >= SLIGHTEST)
    .sort((a, b) => b.parts - a.parts)
    .map(({outcome, parts}) => `${outcome} ${parts}`)
    .join(' ');

const fit = (
  name: string,
  examples: Example[],
  outcomes: readonly string[],
): void => {
  const unknown = examples
    .flatMap(({right}) => right)
    .find(label => !outcomes.includes(label));
  if (unknown !== undefined) {
    throw new Error(`The label "${unknown}" is not among the ${name}`);
  }
  const lines = [...fitLeanings(examples, outcomes)]
    .map(([sign, leaning]): [string, string] => [
      sign,
      describe(leaning, outcomes),
    ])
    .filter(([, text]) => text)
    .sort(([a], [b]) => (a < b ? -1 : 1));
  writeFileSync(
    `src/parser/lexicon/leanings/${name}.json`,
    `${JSON.stringify(Object.fromEntries(lines), null, 2)}\n`,
  );
  console.log(
    `${name}: ${lines.length} leanings from ${examples.length} sentences`,
  );
};

fit('categories', categoryExamples(), OUTCOMES);
fit('groups', groupExamples(), GROUPS);
