import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {useJournalTheme} from '../themes/theme';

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
    {backgroundColor: colors.surfaceVariant},
    !flush && styles.padded,
    style,
  ];
  return onPress ? (
    <TouchableRipple
      borderless
      role="button"
      onPress={onPress}
      testID={testID}
      style={card}>
      <>{children}</>
    </TouchableRipple>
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
