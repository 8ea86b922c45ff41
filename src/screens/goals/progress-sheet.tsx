import {FormProvider, useForm} from 'react-hook-form';
import {View} from 'react-native';

import ActionButton from '../../components/action-button';
import Pill from '../../components/pill';
import Sheet from '../../components/sheet';
import {useOnce} from '../../components/use-once';
import {useFormat} from '../../context/language-provider';
import type {TargetKind} from '../../domain/records';
import {layout} from '../../styles';
import GoalBar from './goal-bar';
import QuantityField from './quantity-field';
import type {ShownStanding} from './use-standing';

interface Props {
  standing: ShownStanding;
  /** Gives true once it is kept, and the sheet then closes. */
  onAdd(added: number): Promise<boolean>;
  onClose(): void;
}

/** Each in its target's unit: cents, metres, seconds, percent. */
const STEPS: Record<TargetKind, number[]> = {
  amount: [10_00, 50_00, 100_00],
  distance: [1000, 5000, 10_000],
  duration: [15 * 60, 30 * 60, 60 * 60],
  percent: [5, 10, 25],
};

const ProgressSheet = ({standing, onAdd, onClose}: Props) => {
  const {t} = useFormat();
  const form = useForm<{added: number | null}>({defaultValues: {added: null}});
  const {kind, left, show} = standing;
  const add = useOnce(async (added: number | null) => {
    if (added !== null && (await onAdd(added))) {
      onClose();
    }
  });
  const submit = () => form.handleSubmit(({added}) => add(added))();
  const steps = [...STEPS[kind].filter(step => step < left), left];
  return (
    <FormProvider {...form}>
      <Sheet
        title={t('lists.goals.addProgress')}
        onDismiss={onClose}
        actions={
          <>
            <ActionButton label={t('common.cancel')} onPress={onClose} />
            <ActionButton
              mode="contained"
              label={t('common.add')}
              onPress={submit}
              testID="progress-confirm"
            />
          </>
        }>
        <GoalBar standing={standing} />
        {left > 0 && (
          <View style={layout.wrap}>
            {steps.map(step => (
              <Pill
                key={step}
                label={
                  step === left ? t('lists.goals.theRest') : `+${show(step)}`
                }
                onPress={() => add(step)}
                testID="progress-step"
              />
            ))}
          </View>
        )}
        <QuantityField
          required
          name="added"
          label={t('lists.goals.added')}
          standing={standing}
          onSubmitEditing={submit}
        />
      </Sheet>
    </FormProvider>
  );
};

export default ProgressSheet;
