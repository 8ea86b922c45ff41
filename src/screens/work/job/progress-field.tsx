import {useFormContext, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import NumberField from '../../../components/fields/number-field';
import Pill from '../../../components/pill';
import ShareBar from '../../../components/share-bar';
import {useFormat} from '../../../context/language-provider';
import {type JobValues, PROGRESS_RANGE} from '../../../domain/jobs';
import {layout} from '../../../styles';

const STEPS = [25, 50, 75, 100];

const ProgressField = () => {
  const {t} = useFormat();
  const {control, setValue} = useFormContext<JobValues>();
  const progress = useWatch({control, name: 'progress'});
  const label = t('work.job.progress');
  return (
    <>
      <NumberField
        name="progress"
        label={label}
        suffix="%"
        range={PROGRESS_RANGE}
      />
      <View style={layout.tight}>
        <ShareBar share={(progress ?? 0) / 100} label={label} />
        <View style={layout.wrap}>
          {STEPS.map(step => (
            <View key={step} style={styles.step}>
              <Pill
                label={`${step}%`}
                selected={step === progress}
                onPress={() =>
                  setValue('progress', step, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            </View>
          ))}
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({step: {flexGrow: 1}});

export default ProgressField;
