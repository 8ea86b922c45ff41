import {MAX_AMOUNT_CENTS} from '../../domain/limits';
import type {ReadingContext} from '../reading';
import type {Sentence} from '../text/token';
import {settleCurrency} from './currency';
import {type Figure, mark} from './figures';
import {choosePrices} from './prices';

export interface Amount {
  cents: number;
  currency: string | null;
  /** The surest form among the figures that make it up. */
  form: Figure['form'];
  /** The figures that were added up, and the largest of them. */
  prices: Figure[];
  largest: Figure;
  /** How likely it is that the right figures were taken. */
  chance: number;
}

/** Past this, the amount is asked for. */
const MOST_FIGURES = 40;
const FORMS = ['named', 'priced', 'bare'] as const;

export const amountOf = (
  sentence: Sentence,
  figures: Figure[],
  wallets: ReadingContext['wallets'] = [],
): Amount | null => {
  if (figures.length === 0 || figures.length > MOST_FIGURES) {
    return null;
  }
  const choice = choosePrices(figures, sentence);
  const chosen = choice.prices.map(({figure}) => figure);
  figures.forEach(figure => chosen.includes(figure) || mark(figure, false));
  // A price set aside may be the only one to name the currency: "was 60 euros, paid 45".
  const named =
    [...chosen, ...figures].find(figure => figure.currency)?.currency ?? null;
  const currency = named && settleCurrency(named, wallets);
  const paid = choice.prices.filter(
    ({figure}) => (figure.currency ?? named) === named,
  );
  const cents = paid.reduce((sum, price) => sum + price.cents, 0);
  if ((named && !currency) || !(cents > 0 && cents <= MAX_AMOUNT_CENTS)) {
    return null;
  }
  return {
    cents,
    currency,
    form:
      FORMS.find(form => paid.some(({figure}) => figure.form === form)) ??
      'bare',
    prices: paid.map(({figure}) => figure),
    largest: paid.reduce((a, b) => (b.cents > a.cents ? b : a)).figure,
    chance: paid.length === chosen.length ? choice.chance : 0,
  };
};
