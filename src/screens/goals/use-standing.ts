import {useFormat} from '../../context/language-provider';
import {usePurse} from '../../context/purse';
import {type Goal, type Standing, standingOf} from '../../domain/goals';

export interface ShownStanding extends Standing {
  currency: string;
  /** A figure in the target's unit, as the user reads it. */
  show(value: number): string;
}

export const useStanding = (goal: Goal): ShownStanding => {
  const {money, distance, duration} = useFormat();
  const {baseCurrency} = usePurse();
  const standing = standingOf(goal);
  const currency = goal.currency ?? baseCurrency;
  const show = {
    amount: (cents: number) => money(cents, currency),
    distance,
    duration,
    percent: (percent: number) => `${percent}%`,
  }[standing.kind];
  return {...standing, currency, show};
};
