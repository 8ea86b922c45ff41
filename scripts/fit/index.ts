// Fits the tables of leanings that are named on the command line, from the labelled sentences.
import {writeFileSync} from 'node:fs';

import {SUMS} from '../../src/parser/classifier/classify';
import {GROUPS} from '../../src/parser/classifier/groups';
import {KINDS} from '../../src/parser/classifier/kinds';
import {keyOf, PARTS} from '../../src/parser/classifier/leanings';
import {PARTS_PLAYED} from '../../src/parser/money/prices';
import {
  type Example,
  groupExamples,
  kindExamples,
  priceExamples,
  sumExamples,
} from './examples';
import {allLabels, type Labels} from './labels';
import {fitLeanings, type Fitted} from './regression';

/** The fit saw only some of each sentence's signs at a time; all together they would be too sure. */
const MODESTY = 0.85;
/** A leaning is worth its place in the file by its size and by the root of how often it counts. */
const LEAST_WORTH = 0.4;

const TABLES: Record<
  string,
  [readonly string[], (labels: Labels) => Example[]]
> = {
  prices: [PARTS_PLAYED, priceExamples],
  kinds: [KINDS, kindExamples],
  sums: [SUMS, sumExamples],
  groups: [GROUPS, groupExamples],
};

const cellsOf = ({leaning, seen}: Fitted): string =>
  Array.from(leaning, odds => odds * MODESTY)
    .map(odds =>
      Math.abs(odds) * Math.sqrt(seen) < LEAST_WORTH
        ? ''
        : Math.round(odds * PARTS) || '',
    )
    .join(',')
    .replace(/,+$/, '');

const fit = (examples: Example[], outcomes: readonly string[]): string[] => {
  const unknown = examples
    .flatMap(({right}) => right)
    .find(label => !outcomes.includes(label));
  if (unknown !== undefined) {
    throw new Error(`The label "${unknown}" is not among ${outcomes}`);
  }
  return fitLeanings(examples, outcomes)
    .map(sign => keyOf(sign.name) + cellsOf(sign))
    .filter(row => !row.endsWith('|'))
    .sort();
};

const sourceOf = (outcomes: readonly string[], rows: string[]): string =>
  `// Written by \`npm run fit\`.
export default {
  outcomes: [${outcomes.map(outcome => `'${outcome}'`).join(', ')}],
  rows: \`${rows.join('')}
\`,
};
`;

const labels = allLabels();
for (const [name, [outcomes, examplesOf]] of Object.entries(TABLES)) {
  if (process.argv.includes(name)) {
    const examples = labels.flatMap(examplesOf);
    const rows = fit(examples, outcomes);
    writeFileSync(
      `src/parser/lexicon/leanings/${name}.ts`,
      sourceOf(outcomes, rows),
    );
    console.log(
      `${name}: ${rows.length} rows from ${examples.length} examples`,
    );
  }
}
