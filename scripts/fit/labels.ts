import {readFileSync} from 'node:fs';

import {
  type Labelled,
  LABELLED_FILES,
  labelledIn,
} from '../../__tests__/parser/labelled';
import {type Language, LANGUAGES} from '../../src/domain/language';
import {FLOWS, isOwed} from '../../src/parser/classifier/kinds';

/** A sentence, with as much as is known of its right reading. */
export interface Labels {
  text: string;
  language: Language;
  /** Written on a theme, and not in a journal's own mix. */
  isThemed: boolean;
  /** Every acceptable kind, and money category, best first. */
  kinds: string[];
  groups: string[];
  /** Its cents, or only whether it states an amount. Empty where even that is not known. */
  amount: number | 'some' | 'none' | '';
}

const flowsOf = ({type, flow, amountCents}: Labelled): string[] => {
  const stated = type ?? flow;
  return stated
    ? FLOWS.filter(it => it === stated)
    : FLOWS.filter(it => !amountCents || isOwed(it));
};

const labelsOf = (row: Labelled): Labels => {
  const kinds = row.category.flatMap(category =>
    category === 'money' ? flowsOf(row) : row.type ? [] : category,
  );
  return {
    text: row.text,
    language: row.language,
    isThemed: false,
    kinds: row.ask ? ['unclear'] : kinds.length > 0 ? kinds : ['note'],
    groups: row.group ?? [],
    amount: row.judge || row.ask ? '' : row.amountCents ?? 'none',
  };
};

/** Each line is the kinds, the amount, the groups and the sentence, parted by tabs. */
const linesIn = (language: Language): Labels[] =>
  readFileSync(`__tests__/parser/lines/${language}.tsv`, 'utf8')
    .trim()
    .split('\n')
    .map(line => {
      const [kinds = '', amount = '', groups, text = ''] = line.split('\t');
      return {
        text,
        language,
        isThemed: true,
        kinds: kinds.split(','),
        groups: groups ? groups.split(',') : [],
        amount: Number(amount) || (amount as Labels['amount']),
      };
    });

export const allLabels = (): Labels[] => [
  ...LABELLED_FILES.flatMap(labelledIn).map(labelsOf),
  ...LANGUAGES.flatMap(linesIn),
];
