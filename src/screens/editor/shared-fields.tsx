import {useState} from 'react';
import {useFormContext} from 'react-hook-form';

import AmountField from '../../components/fields/amount-field';
import DayField from '../../components/fields/day-field';
import DistanceField from '../../components/fields/distance-field';
import DurationField from '../../components/fields/duration-field';
import {useFormat} from '../../context/language-provider';
import {usePurse} from '../../context/purse';
import {
  type Draft,
  SHARED_DETAILS,
  type SharedDetail,
} from '../../domain/draft';

interface Props {
  except: SharedDetail[];
}

/** Details from a sentence, a timer or another category, for which this form has no field of its own. */
const SharedFields = ({except}: Props) => {
  const {t} = useFormat();
  const {baseCurrency} = usePurse();
  const {getValues} = useFormContext<Draft>();
  // Chosen once, so that a field does not vanish while it is being retyped.
  const [shown] = useState(() =>
    SHARED_DETAILS.filter(
      name => !except.includes(name) && getValues(name) !== null,
    ),
  );
  return (
    <>
      {shown.includes('amountCents') && (
        <AmountField
          name="amountCents"
          label={t('common.fields.amount')}
          currency={getValues('currency') ?? baseCurrency}
        />
      )}
      {shown.includes('durationSec') && <DurationField />}
      {shown.includes('distanceM') && <DistanceField />}
      {shown.includes('deadline') && <DayField name="deadline" />}
    </>
  );
};

export default SharedFields;
