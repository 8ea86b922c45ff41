import {useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import ChoiceField from '../../components/fields/choice-field';
import NumberField from '../../components/fields/number-field';
import {useFormat} from '../../context/language-provider';
import type {Draft} from '../../domain/draft';
import {MEASURES, UNIT_RANGES} from '../../domain/health';
import {type Measure, MEASURE_UNITS} from '../../domain/records';
import {layout} from '../../styles';
import {useStartingValue} from '../categories/use-starting-value';

interface Props {
  /** A measurement with no value, such as "blood test", is kept for its text. */
  required: boolean;
}

const MeasureFields = ({required}: Props) => {
  const {t, problem} = useFormat();
  const {getValues, setValue, clearErrors} = useFormContext<Draft>();
  const measure = useWatch<Draft, 'measure'>({name: 'measure'}) ?? 'weight';
  const units = MEASURE_UNITS[measure];
  const unit =
    useWatch<Draft, 'measureUnit'>({name: 'measureUnit'}) ?? units[0];
  const value = useWatch<Draft, 'measureValue'>({name: 'measureValue'});
  const diastolic = useWatch<Draft, 'diastolic'>({name: 'diastolic'});
  useStartingValue('measure', measure);
  useStartingValue('measureUnit', unit);
  const pressure = measure === 'pressure';
  const range = UNIT_RANGES[unit];
  const {min, max} = range;

  const changeMeasure = (chosen: Measure): void => {
    if (chosen !== measure) {
      setValue('measureUnit', MEASURE_UNITS[chosen][0]);
      setValue('diastolic', null);
      clearErrors();
    }
  };

  // Not left to the field, which would drop a figure typed before its unit was chosen.
  const checkRange = (reading: number): string | undefined =>
    reading < min || reading > max
      ? problem({reason: 'outOfRange', values: {min, max}})
      : undefined;

  return (
    <>
      <ChoiceField
        name="measure"
        label={t('lists.health.measure')}
        options={MEASURES.map(option => ({
          value: option,
          label: t(`lists.health.measures.${option}`),
          testID: `measure-${option}`,
        }))}
        onChange={changeMeasure}
      />
      <View style={layout.columns}>
        <NumberField
          name="measureValue"
          label={t(pressure ? 'lists.health.systolic' : 'lists.health.value')}
          required={required || diastolic !== null}
          range={{...range, min: -Infinity, max: Infinity}}
          check={checkRange}
          suffix={unit}
          style={layout.column}
        />
        {pressure && (
          <NumberField
            name="diastolic"
            label={t('lists.health.diastolic')}
            required={required || value !== null}
            range={range}
            check={lower =>
              lower >= (getValues('measureValue') ?? Infinity)
                ? t('lists.health.belowSystolic')
                : undefined
            }
            suffix={unit}
            style={layout.column}
          />
        )}
        {!pressure && (
          <ChoiceField
            name="measureUnit"
            label={t('lists.health.unit')}
            options={units.map(option => ({value: option, label: option}))}
            style={layout.column}
          />
        )}
      </View>
    </>
  );
};

export default MeasureFields;
