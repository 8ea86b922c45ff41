import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import QuietText from '../quiet-text';
import FieldError from './field-error';

interface Props {
  /** Left out where a column heading says it. */
  label?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label is above the field, where it can wrap, rather than floating inside it. */
const FieldFrame = ({label, error, style, children}: Props) => (
  <View style={style}>
    {label ? (
      <QuietText aria-hidden variant="labelMedium" style={styles.label}>
        {label}
      </QuietText>
    ) : null}
    {children}
    <FieldError message={error} />
  </View>
);

const styles = StyleSheet.create({
  label: {paddingBottom: 4, paddingHorizontal: 4},
});

export default FieldFrame;
