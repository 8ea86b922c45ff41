import type {Direction} from '../../../domain/money-figures';
import {useJournalTheme} from '../../../themes/theme';

/** Income is hollow and spending solid, so that colour alone does not tell them apart. */
export const useBarColors = (): Record<
  Direction,
  {fill: string; stroke: string}
> => {
  const {colors, accents} = useJournalTheme();
  return {
    income: {fill: accents.money.tint, stroke: colors.income},
    expense: {fill: colors.primary, stroke: colors.primary},
  };
};
