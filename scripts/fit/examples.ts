import {figureSigns} from '../../src/parser/classifier/figure-signs';
import {groupSigns} from '../../src/parser/classifier/groups';
import {FLOWS} from '../../src/parser/classifier/kinds';
import type {Signs} from '../../src/parser/classifier/leanings';
import {signsOf, sumSigns} from '../../src/parser/classifier/signs';
import {findAll, type Findings} from '../../src/parser/findings';
import {countFor} from '../../src/parser/money/counts';
import {type Figure, mark} from '../../src/parser/money/figures';
import {PARTS_PLAYED, timesCount} from '../../src/parser/money/prices';
import {purposesNamed} from '../../src/parser/money/purposes-named';
import {tokenise} from '../../src/parser/text/tokenise';
import type {Labels} from './labels';

export interface Example {
  /** Of the signs that it shows. */
  names: string[];
  /** Every acceptable outcome, best first. */
  right: string[];
}

// No sign depends on which day it is.
const ANY_DAY = '2027-06-16';
/** With more, too many choices of figures come to the amount by chance. */
const MOST_FIGURES = 6;

const findingsOf = ({text, language}: Labels): Findings =>
  findAll(tokenise(text, language), {today: ANY_DAY, language});

/** The lines hold far more of the rare kinds than a journal does. This sign, which no new sentence shows, takes up the difference. */
const THEMED = 'found:themed';

const exampleOf = (
  {isThemed}: Labels,
  signs: Signs[],
  right: string[],
): Example => ({
  names: signs.flatMap(({names}) => names).concat(isThemed ? THEMED : []),
  right,
});

export const kindExamples = (labels: Labels): Example[] => [
  exampleOf(labels, signsOf(findingsOf(labels)), labels.kinds),
];

export const sumExamples = (labels: Labels): Example[] => {
  const findings = labels.amount ? findingsOf(labels) : null;
  if (!findings?.amount) {
    return [];
  }
  const [kind = ''] = labels.kinds;
  const category = FLOWS.some(flow => flow === kind) ? 'money' : kind;
  const right = [labels.amount === 'none' ? 'other' : 'money'];
  return [
    exampleOf(
      labels,
      sumSigns(findings.amount, signsOf(findings), category),
      right,
    ),
  ];
};

export const groupExamples = (labels: Labels): Example[] => {
  if (labels.groups.length === 0) {
    return [];
  }
  const direction = labels.kinds[0] === 'income' ? 'income' : 'expense';
  const findings = findingsOf(labels);
  const signs = groupSigns(
    findings,
    direction,
    purposesNamed(findings, direction)[0],
  );
  return [exampleOf(labels, signs, labels.groups)];
};

/** Every way of giving the figures their parts so that they come to the amount. */
const castings = ([figure, ...rest]: Figure[], cents: number): string[][] => {
  if (!figure) {
    return cents === 0 ? [[]] : [];
  }
  const count = countFor(figure);
  const worth = {
    other: 0,
    price: figure.cents,
    each: count ? timesCount(figure, count) : NaN,
  };
  return PARTS_PLAYED.filter(part => part !== 'each' || count).flatMap(part =>
    castings(rest, cents - worth[part]).map(it => [part, ...it]),
  );
};

export const priceExamples = (labels: Labels): Example[] => {
  if (typeof labels.amount !== 'number') {
    return [];
  }
  const {figures} = findingsOf(labels);
  figures.forEach(figure => mark(figure, true));
  // Where a total is stated beside its parts, the total is the figure to take.
  const [casting] = castings(
    figures.slice(0, MOST_FIGURES),
    labels.amount,
  ).sort(
    (a, b) =>
      b.filter(part => part === 'other').length -
      a.filter(part => part === 'other').length,
  );
  return figures.flatMap((figure, at) =>
    casting?.[at]
      ? exampleOf(labels, figureSigns(figure, countFor(figure), figures), [
          casting[at],
        ])
      : [],
  );
};
