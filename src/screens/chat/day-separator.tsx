import {memo} from 'react';
import {StyleSheet} from 'react-native';

import QuietText from '../../components/quiet-text';
import {useFormat} from '../../context/language-provider';
import type {Day} from '../../domain/calendar';

interface Props {
  day: Day;
}

const DaySeparator = ({day}: Props) => (
  <QuietText
    role="heading"
    variant="labelMedium"
    testID="day-separator"
    style={styles.separator}>
    {useFormat().day(day)}
  </QuietText>
);

const styles = StyleSheet.create({
  separator: {textAlign: 'center', paddingTop: 8},
});

export default memo(DaySeparator);
