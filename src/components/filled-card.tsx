import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {paint} from '../styles';
import {useJournalTheme} from '../themes/theme';
import Touchable from './touchable';

interface Props {
  children: ReactNode;
  /** A card that can be pressed holds no other button. */
  onPress?(): void;
  /** With no padding, for rows that reach the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const FilledCard = ({children, onPress, flush, style, testID}: Props) => {
  const {colors} = useJournalTheme();
  const card = [
    styles.card,
    paint.fill(colors.surfaceVariant),
    !flush && styles.padded,
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} testID={testID} style={card}>
      {children}
    </Touchable>
  ) : (
    <View testID={testID} style={card}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: 16, overflow: 'hidden'},
  padded: {padding: 16, gap: 8},
});

export default FilledCard;
