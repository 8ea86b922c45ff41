import AmountField from '../../components/fields/amount-field';
import DistanceField from '../../components/fields/distance-field';
import DurationField from '../../components/fields/duration-field';
import NumberField from '../../components/fields/number-field';
import type {FieldProps} from '../../components/fields/parsed-field';
import {useFormat} from '../../context/language-provider';
import {FULL_PERCENT} from '../../domain/goals';
import type {ShownStanding} from './use-standing';

interface Props extends Omit<FieldProps<number>, 'check'> {
  standing: ShownStanding;
}

const PERCENT_RANGE = {min: 0, max: FULL_PERCENT};

/** A figure in the target's unit. One that is required cannot be zero. */
const QuantityField = ({standing: {kind, currency}, ...rest}: Props) => {
  const {t} = useFormat();
  const field = {
    ...rest,
    check: (value: number) =>
      rest.required && value === 0 ? t('lists.goals.aboveZero') : undefined,
  };
  switch (kind) {
    case 'amount':
      return <AmountField {...field} currency={currency} range="zeroOrMore" />;
    case 'distance':
      return <DistanceField {...field} />;
    case 'duration':
      return <DurationField {...field} />;
    case 'percent':
      return <NumberField {...field} suffix="%" range={PERCENT_RANGE} />;
  }
};

export default QuantityField;
