import {Pressable, StyleSheet} from 'react-native';
import {Icon} from 'react-native-paper';

import {TOUCH_SIZE} from '../styles';
import {useJournalTheme} from '../themes/theme';

interface Props {
  /** It is drawn filled when on, so the icon set needs its `-outline` twin. */
  icon: string;
  /** In place of that twin. */
  offIcon?: string;
  label: string;
  value: boolean;
  /** While on. */
  color: string;
  onChange(value: boolean): void;
  testID?: string;
}

const IconToggle = ({
  icon,
  offIcon = `${icon}-outline`,
  label,
  value,
  color,
  onChange,
  testID,
}: Props) => {
  const {colors} = useJournalTheme();
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      testID={testID}
      style={({pressed}) => [
        styles.target,
        pressed && {backgroundColor: colors.outlineVariant},
      ]}>
      <Icon
        source={value ? icon : offIcon}
        size={24}
        color={value ? color : colors.onSurfaceVariant}
      />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconToggle;
