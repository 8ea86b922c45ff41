import {figureSigns} from '../classifier/figure-signs';
import {placeOfHighest, probabilities, weigherOf} from '../classifier/leanings';
import table from '../lexicon/leanings/prices';
import {after, type Sentence, type Token} from '../text/token';
import {countFor} from './counts';
import type {Figure} from './figures';

/** What a figure can be: no part of the amount, a price, or the price of one of several. */
export const PARTS_PLAYED = ['other', 'price', 'each'] as const;

export interface Price {
  figure: Figure;
  cents: number;
}

interface Choice {
  prices: Price[];
  /** How likely it is that these, and no others, make up the amount. */
  chance: number;
}

const YEAR = /^(19[5-9]|20[0-3])\d$/;

const weigh = weigherOf(table);

/** "Paid 50, 200 still to pay". */
export const isLeftToPay = ({last}: Figure, {has}: Sentence): boolean =>
  has.spend === 'paid' && after(last, 'about').is.owed === 'out';

/** "Down from 60", "of which 10 tip", "a 1972 guitar for $900". */
const isSetAside = (figure: Figure, sentence: Sentence): boolean =>
  figure.cents === 0 ||
  !!figure.first.prev.is.asideNext ||
  (!!sentence.has.currency &&
    figure.form === 'bare' &&
    YEAR.test(figure.first.text)) ||
  isLeftToPay(figure, sentence);

export const timesCount = ({cents}: Figure, count: Token): number =>
  Math.round(cents * count.value);

/** The figures that add up to the amount, supposing that the sentence states one. */
export const choosePrices = (figures: Figure[], sentence: Sentence): Choice => {
  const [only] = figures;
  if (only && figures.length === 1 && !countFor(only)) {
    return {prices: [{figure: only, cents: only.cents}], chance: 1};
  }
  const kept = figures.filter(figure => !isSetAside(figure, sentence));
  const options = (kept.length > 0 ? kept : figures).map(figure => {
    const count = countFor(figure);
    const [other = 0, price = 0, each = 0] = probabilities(
      weigh(figureSigns(figure, count, figures)),
    );
    return {
      figure,
      cents: count && each > price ? timesCount(figure, count) : figure.cents,
      asPrice: count ? Math.max(price, each) : price + each,
      asOther: other,
    };
  });
  const likeliest = options[placeOfHighest(options.map(it => it.asPrice))];
  const prices = options.filter(
    it => it === likeliest || it.asPrice > it.asOther,
  );
  const product = (shareOf: (it: (typeof options)[number]) => number): number =>
    options.reduce((chance, it) => chance * shareOf(it), 1);
  return {
    prices,
    chance:
      product(it => (prices.includes(it) ? it.asPrice : it.asOther)) /
      (1 - product(it => it.asOther)),
  };
};
