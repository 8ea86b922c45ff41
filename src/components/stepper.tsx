import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useFormat} from '../context/language-provider';
import IconAction from './icon-action';

interface Props {
  unit: 'Month' | 'Year';
  onStep(count: 1 | -1): void;
  /** Gives the arrows the ids `<prefix>-previous` and `<prefix>-next`. */
  testPrefix: string;
  children: ReactNode;
}

const Stepper = ({unit, onStep, testPrefix, children}: Props) => {
  const {t} = useFormat();
  return (
    <View style={styles.stepper}>
      <IconAction
        icon="chevron-left"
        label={t(`common.previous${unit}`)}
        onPress={() => onStep(-1)}
        testID={`${testPrefix}-previous`}
      />
      <View style={styles.middle}>{children}</View>
      <IconAction
        icon="chevron-right"
        label={t(`common.next${unit}`)}
        onPress={() => onStep(1)}
        testID={`${testPrefix}-next`}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  middle: {flex: 1, alignItems: 'center'},
});

export default Stepper;
