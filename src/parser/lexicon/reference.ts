import {CATALOGUE} from '../../domain/catalogue';
import {CURRENCIES} from '../../domain/currencies';
import {entryFor} from '../text/pieces';
import type {Vocabulary} from './vocabulary';

/** Currency codes that are everyday words too. */
const WORDLIKE = /^(ALL|AMD|BAM|BOB|COP|DOP|GEL|MAD|PEN|PHP|RON|RUB|TRY)$/;

const byCode = (codes: string[]): Record<string, string> =>
  Object.fromEntries(codes.map(code => [code, code.toLowerCase()]));

/** Words that the app's reference data gives: currency codes and the catalogue's names. */
export const referenceVocabulary = (): Vocabulary => ({
  currency: byCode(CURRENCIES.filter(code => !WORDLIKE.test(code))),
  maybeCurrency: byCode(CURRENCIES.filter(code => WORDLIKE.test(code))),
  exercise: Object.fromEntries(
    CATALOGUE.map(({id, en, it}) => [id, `${entryFor(en)} ${entryFor(it)}`]),
  ),
});
