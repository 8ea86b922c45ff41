import {after, before, plays, type Sentence} from '../text/token';
import {couldBePrice} from './bare-figures';
import type {Figure} from './figures';
import {isNoun} from './things';

/** "Down from 60", "5 change", "26, not 24", "60, was 90". */
export const isSetAside = ({first, last}: Figure): boolean =>
  !!(
    first.prev.is.asideNext ??
    (first.prev.prev.is.pause && first.prev.is.negation) ??
    (first.prev.is.copula && before(first.prev, 'pause').inFigure
      ? true
      : undefined) ??
    before(first, 'of', 'article', 'about', 'copula').is.asideNext ??
    after(last, 'of', 'in').is.asidePrevious
  );

export const isRate = ({last: {next}}: Figure): boolean =>
  !!next.is.per || (next.text === '/' && !next.next.is.period);

/** "10k race entry 28". */
const namesRace = ({form, last}: Figure, figures: Figure[]): boolean =>
  form === 'priced' &&
  figures.length > 1 &&
  !!last.is.metres &&
  isNoun(last.next);

/** "Paid 30 of the 100", "acconto 100 su 500", "50 deposit, 200 still to pay". */
const isStillOpen = ({first, last}: Figure): boolean => {
  const lead = before(first, 'article');
  return (
    (plays(lead, 'of', 'over') &&
      lead.prev.inFigure &&
      !(lead.prev.value >= first.value)) ||
    after(last, 'about', 'asidePrevious').is.owed === 'out'
  );
};

/** Narrows the figures to those that pass, unless none does. */
const prefer = (
  figures: Figure[],
  test: (figure: Figure) => boolean,
): Figure[] => {
  const passing = figures.filter(test);
  return passing.length > 0 ? passing : figures;
};

/** The one figure that the others only lead up to: "24 in total", "marked 90 but I got it for 54". */
const finalAmong = (paid: Figure[], {tokens}: Sentence): Figure | undefined =>
  paid.find(figure => figure.last.next.is.total) ??
  paid.slice(-1).find(({first}) => {
    const isTotal = before(first, 'copula', 'pause', 'of', 'about', 'auxiliary')
      .is.total;
    const since = tokens.slice(paid[0]?.last.index, first.index);
    return (
      isTotal ||
      (!!first.prev.is.for && first.prev.prev.is.pronoun === 'thing') ||
      (plays(first.prev, 'for', 'spend', 'about') &&
        since.some(token => token.is.contrast))
    );
  });

/** The figures that add up to what was paid. */
export const pricesAmong = (
  figures: Figure[],
  sentence: Sentence,
): Figure[] => {
  const candidates = figures.filter(figure =>
    figure.form === 'bare'
      ? couldBePrice(figure, figures)
      : !namesRace(figure, figures),
  );
  if (candidates.length < 2) {
    return candidates;
  }
  // "It was 100, paid 70", but not "it was 38 and I tipped 8".
  const isStated = candidates.some(
    ({first}) => first.prev.is.give && !before(first.prev, 'self').is.and,
  );
  const paid = prefer(
    candidates,
    figure =>
      !isSetAside(figure) &&
      !isStillOpen(figure) &&
      !(isStated && figure.first.prev.is.copula),
  );
  const final = finalAmong(paid, sentence);
  // Beside what was paid, a price per litre or a closing "20 each" only explains it.
  const explains = (figure: Figure): boolean =>
    isRate(figure) ||
    (figure === paid[paid.length - 1] &&
      !!figure.last.next.is.each &&
      !figure.first.prev.is.at);
  return final ? [final] : prefer(paid, figure => !explains(figure));
};
