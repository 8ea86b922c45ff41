import {
  keyOf,
  PARTS,
  rowOf,
  signsNamed,
  weigherOf,
} from '../../src/parser/classifier/leanings';
import groups from '../../src/parser/lexicon/leanings/groups';
import kinds from '../../src/parser/lexicon/leanings/kinds';
import prices from '../../src/parser/lexicon/leanings/prices';
import sums from '../../src/parser/lexicon/leanings/sums';
import {SUMS} from '../../src/parser/classifier/classify';
import {GROUPS} from '../../src/parser/classifier/groups';
import {KINDS} from '../../src/parser/classifier/kinds';
import {PARTS_PLAYED} from '../../src/parser/money/prices';

const NAMES = ['a', 'a b', 'ab', 'z', '€', '`${|', '\ud83d'];
const table = {
  outcomes: ['yes', 'no'],
  rows: `${NAMES.map((name, at) => `${keyOf(name)},${(at + 1) * PARTS}`)
    .sort()
    .join('')}\n`,
};

test('every row is found, and no other', () => {
  expect(NAMES.map(name => rowOf(table, name))).toEqual(
    NAMES.map((_, at) => `,${(at + 1) * PARTS}`),
  );
  expect(['', '0', 'aa', 'zz', '£'].filter(it => rowOf(table, it))).toEqual([]);
});

test('signs weigh the same after others have taken their place', () => {
  const weigh = weigherOf(table);
  const first = signsNamed(['a', 'z']);
  expect(weigh([first])).toEqual([0, 5]);
  let rival = signsNamed(['ab']);
  while (rival.place !== first.place) {
    rival = signsNamed(['ab']);
  }
  expect(weigh([rival, first, rival])).toEqual([0, 11]);
});

test('each table was fitted for the outcomes that the parser reads from it', () => {
  expect([kinds, sums, groups, prices].map(it => it.outcomes)).toEqual([
    KINDS,
    SUMS,
    GROUPS,
    PARTS_PLAYED,
  ]);
});
