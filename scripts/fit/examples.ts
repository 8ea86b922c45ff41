import {readFileSync} from 'node:fs';

import {LABELLED_FILES, labelledIn} from '../../__tests__/parser/labelled';
import {type Language, LANGUAGES} from '../../src/domain/language';
import {groupSigns} from '../../src/parser/classifier/guess-group';
import {evidenceOf, signsOf} from '../../src/parser/classifier/signs';
import {findAll} from '../../src/parser/findings';
import {tokenise} from '../../src/parser/text/tokenise';

export interface Example {
  signs: string[];
  /** Every acceptable outcome, best first. */
  right: string[];
}

// No sign depends on which day it is.
const ANY_DAY = '2027-06-16';

const labelled = LABELLED_FILES.flatMap(labelledIn);

const exampleOf = (
  text: string,
  language: Language,
  right: string[],
): Example => {
  const findings = findAll(tokenise(text, language), {
    today: ANY_DAY,
    language,
  });
  const signs = signsOf(findings, evidenceOf(findings));
  return {signs: [...new Set(signs.map(({name}) => name))], right};
};

/** Each line is the acceptable categories, or "unclear", then a tab and the sentence. */
const labelledByCategory = (language: Language): Example[] =>
  readFileSync(`__tests__/parser/categories/${language}.tsv`, 'utf8')
    .trim()
    .split('\n')
    .map(line => {
      const [outcomes = '', text = ''] = line.split('\t');
      return exampleOf(text, language, outcomes.split(','));
    });

export const categoryExamples = (): Example[] => [
  ...labelled.map(({text, language, category, ask}) =>
    exampleOf(text, language, ask ? ['unclear'] : category),
  ),
  ...LANGUAGES.flatMap(labelledByCategory),
];

export const groupExamples = (): Example[] =>
  labelled.flatMap(({text, language, type, group}) =>
    group
      ? {
          signs: groupSigns(
            tokenise(text, language),
            type === 'income' ? type : 'expense',
          ),
          right: group,
        }
      : [],
  );
