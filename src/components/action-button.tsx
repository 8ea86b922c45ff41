import {StyleSheet} from 'react-native';

import {layout, paint, TOUCH_SIZE, typography} from '../styles';
import {useJournalTheme} from '../themes/theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

interface Props {
  label: string;
  onPress(): void;
  mode?: 'text' | 'tonal' | 'contained';
  icon?: string;
  destructive?: boolean;
  disabled?: boolean;
  /** In the app bar, which does not grow with the text. */
  maxFontSizeMultiplier?: number;
  testID?: string;
}

/** Paper's own is 40 points high and cuts a long label short; this one wraps. */
const ActionButton = ({
  label,
  mode = 'text',
  icon,
  destructive,
  maxFontSizeMultiplier,
  ...press
}: Props) => {
  const {colors} = useJournalTheme();
  const [backgroundColor, color] = {
    text: ['transparent', destructive ? colors.error : colors.primary],
    tonal: destructive
      ? [colors.errorContainer, colors.onErrorContainer]
      : [colors.secondaryContainer, colors.onSecondaryContainer],
    contained: [colors.primary, colors.onPrimary],
  }[mode] as [string, string];
  return (
    <Touchable
      {...press}
      aria-label={label}
      style={[
        styles.button,
        paint.fill(backgroundColor),
        press.disabled && styles.disabled,
      ]}>
      {icon && <Icon source={icon} size={18} color={color} />}
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[layout.shrink, typography.centred, paint.ink(color)]}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    borderRadius: TOUCH_SIZE / 2,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  disabled: {opacity: 0.5},
});

export default ActionButton;
