import {CATALOGUE} from '../../domain/catalogue';
import {CURRENCIES} from '../../domain/currencies';
import {entryFor} from '../text/pieces';
import type {Vocabulary} from './vocabulary';

/** Words that the app's reference data gives: currency codes and the catalogue's names. */
export const referenceVocabulary = (): Vocabulary => ({
  currency: Object.fromEntries(
    CURRENCIES.map(code => [code, code.toLowerCase()]),
  ),
  exercise: Object.fromEntries(
    CATALOGUE.map(({id, en, it}) => [id, `${entryFor(en)} ${entryFor(it)}`]),
  ),
});
