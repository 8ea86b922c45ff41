import {useRef, useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import ChoiceField from '../../components/fields/choice-field';
import DayField from '../../components/fields/day-field';
import DurationField from '../../components/fields/duration-field';
import TextField from '../../components/fields/text-field';
import {useFormat} from '../../context/language-provider';
import type {Draft} from '../../domain/draft';
import {HEALTH_KINDS, type HealthKind} from '../../domain/records';
import {KIND_ICONS} from './health-looks';
import MeasureFields from './measure-fields';

const MEASURED = [
  'measure',
  'measureUnit',
  'measureValue',
  'diastolic',
] as const;

const HealthFields = () => {
  const {t} = useFormat();
  const {getValues, setValue, clearErrors} = useFormContext<Draft>();
  const [kind, text, durationSec] = useWatch<
    Draft,
    ['healthKind', 'text', 'durationSec']
  >({name: ['healthKind', 'text', 'durationSec']});
  // Decided once, so that the field does not vanish while it is being retyped.
  const [timed] = useState(durationSec !== null);
  const measured = useRef<Draft | null>(null);
  const measuring = kind === 'measurement';
  const wordless = !text.trim();

  // Only a measurement keeps a reading, and it comes back if the kind does.
  const changeKind = (chosen: HealthKind): void => {
    if (measuring) {
      measured.current = {...getValues()};
    }
    const source = chosen === 'measurement' ? measured.current : null;
    MEASURED.forEach(name => setValue(name, source?.[name] ?? null));
    clearErrors();
  };

  return (
    <>
      <ChoiceField
        name="healthKind"
        label={t('lists.health.kind')}
        options={HEALTH_KINDS.map(value => ({
          value,
          label: t(`lists.health.kinds.${value}`),
          icon: KIND_ICONS[value],
          testID: `kind-${value}`,
        }))}
        onChange={changeKind}
      />
      {measuring && <MeasureFields required={wordless} />}
      {(kind === 'sleep' || timed || durationSec !== null) && <DurationField />}
      <TextField
        multiline
        name="text"
        required={!measuring && !(kind && durationSec)}
        label={t('common.fields.text')}
      />
      <DayField name="date" />
    </>
  );
};

export default HealthFields;
