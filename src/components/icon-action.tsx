import {Pressable, StyleSheet} from 'react-native';

import {paint, TOUCH_SIZE} from '../styles';
import {useJournalTheme} from '../themes/theme';
import Icon from './icon';

interface Props {
  icon: string;
  label: string;
  onPress(): void;
  /** Given at all, it makes the button a switch that is on or off. */
  checked?: boolean;
  mode?: 'contained-tonal';
  color?: string;
  background?: string;
  disabled?: boolean;
  testID?: string;
}

/** Paper's own is 40 points wide, may go unlabelled, and is slow to draw in a list. */
const IconAction = ({
  icon,
  label,
  checked,
  mode,
  color,
  background,
  ...press
}: Props) => {
  const {colors} = useJournalTheme();
  const backgroundColor = mode ? colors.secondaryContainer : background;
  return (
    <Pressable
      {...press}
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={label}
      style={({pressed}) => [
        styles.button,
        paint.fill(backgroundColor),
        (pressed || press.disabled) && styles.faded,
      ]}>
      <Icon
        source={icon}
        size={24}
        color={
          color ??
          (mode ? colors.onSecondaryContainer : colors.onSurfaceVariant)
        }
      />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: {opacity: 0.5},
});

export default IconAction;
