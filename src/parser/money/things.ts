import type {HealthKind} from '../../domain/records';
import {plays, type Token} from '../text/token';

const HEALTH_PURPOSES: Partial<Record<HealthKind, string>> = {
  visit: 'doctor',
  medicine: 'pharmacy',
};

/** The subcategory or group of a thing that the token names. */
export const thingBought = ({is}: Token): string | undefined =>
  is.expense ?? (is.healthKind && HEALTH_PURPOSES[is.healthKind]);

/** The same, of a shop, a brand or a sport. */
export const placeOrHint = ({is}: Token): string | undefined =>
  is.shop ?? is.destined ?? (is.sport && 'sport');

export const namesPurchase = (token: Token): boolean =>
  !!(thingBought(token) ?? placeOrHint(token));

/** A word that a number before it would count. */
export const isNoun = (token: Token): boolean =>
  token.kind === 'word' &&
  !token.claimed &&
  !plays(token, 'paperwork', 'income', 'bill', 'money') &&
  (!token.term.isGrammar || plays(token, 'sets', 'reps'));

const isPlural = ({text}: Token): boolean => /[^s]s$|...[ie]$/.test(text);

/** What a number would count: "5 funny videos", "due firme". */
export const thingAfter = ({next}: Token): 'plural' | 'noun' | 'nothing' => {
  if (!isNoun(next)) {
    return 'nothing';
  }
  return isPlural(next) || (isNoun(next.next) && isPlural(next.next))
    ? 'plural'
    : 'noun';
};
