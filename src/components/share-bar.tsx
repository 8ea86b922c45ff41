import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {paint} from '../styles';
import {useJournalTheme} from '../themes/theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  label: string;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

const ShareBar = ({share, label, color, style}: Props) => {
  const {colors} = useJournalTheme();
  const percent = Math.min(100, Math.max(0, share * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, paint.fill(colors.outlineVariant), style]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`},
          paint.fill(color ?? colors.primary),
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({bar: {height: 6, borderRadius: 3}});

export default ShareBar;
