import {useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import ChoiceField from '../../components/fields/choice-field';
import DoneField from '../../components/fields/done-field';
import TextField from '../../components/fields/text-field';
import {useFormat} from '../../context/language-provider';
import type {Draft} from '../../domain/draft';
import {progressAfter, TARGET_DETAILS} from '../../domain/goals';
import {TARGET_KINDS, type TargetKind} from '../../domain/records';
import {layout} from '../../styles';
import DatesFields from '../categories/dates-fields';
import {useStartingValue} from '../categories/use-starting-value';
import SharedFields from '../editor/shared-fields';
import AddProgress from './add-progress';
import GoalBar from './goal-bar';
import QuantityField from './quantity-field';
import {useDoneWhenReached} from './use-done-when-reached';
import {useProgressByKind} from './use-progress-by-kind';
import {useStanding} from './use-standing';

const GoalFields = () => {
  const {t} = useFormat();
  const {getValues, setValue} = useFormContext<Draft>();
  useWatch<Draft>({
    name: ['targetKind', 'progress', ...Object.values(TARGET_DETAILS)],
  });
  const standing = useStanding(getValues());
  const {kind, currency} = standing;
  const target = kind === 'percent' ? null : TARGET_DETAILS[kind];
  const swapProgress = useProgressByKind(kind);
  useStartingValue('targetKind', kind);
  useDoneWhenReached(standing.reached);

  const changeKind = (chosen: TargetKind): void => {
    swapProgress(chosen);
    if (chosen === 'amount') {
      // Stored, so that a later change of base currency does not change the target.
      setValue('currency', currency);
    }
  };

  const add = async (added: number): Promise<boolean> => {
    setValue('progress', progressAfter(getValues(), added), {
      shouldDirty: true,
      shouldValidate: true,
    });
    return true;
  };

  return (
    <>
      <TextField
        required
        multiline
        name="text"
        label={t('lists.goals.goal')}
        placeholder={t('lists.goals.prompt')}
      />
      <ChoiceField
        name="targetKind"
        label={t('lists.goals.measuredIn')}
        options={TARGET_KINDS.map(value => ({
          value,
          label: t(`lists.goals.kinds.${value}`),
          testID: `target-${value}`,
        }))}
        onChange={changeKind}
      />
      <View key={kind} style={layout.stack}>
        <View style={layout.columns}>
          {target && (
            <QuantityField
              required
              name={target}
              label={t('lists.goals.target')}
              standing={standing}
              style={layout.column}
            />
          )}
          <QuantityField
            name="progress"
            label={t('lists.goals.soFar')}
            standing={standing}
            style={layout.column}
          />
        </View>
        <GoalBar standing={standing} />
        <View style={layout.wrap}>
          <AddProgress standing={standing} onAdd={add} />
        </View>
        <SharedFields except={target ? [target, 'deadline'] : ['deadline']} />
      </View>
      <DatesFields />
      <DoneField label={t('lists.goals.reached')} />
    </>
  );
};

export default GoalFields;
