import {Pressable, StyleSheet, View} from 'react-native';

import {layout, paint, TOUCH_SIZE, typography} from '../styles';
import {type Accent, useJournalTheme} from '../themes/theme';
import Icon from './icon';
import Text from './text';

export interface PillLook {
  label: string;
  icon?: string;
  accent?: Accent;
}

interface Props extends PillLook {
  trailingIcon?: string;
  /** Given at all, it makes the pill an option that is on or off. */
  selected?: boolean;
  /** What a screen reader says, if not the label. */
  spoken?: string;
  onPress?(): void;
  testID?: string;
}

/** A chip that looks small and, when it can be pressed, is large enough for a thumb. */
const Pill = ({
  label,
  icon,
  trailingIcon,
  accent,
  selected,
  spoken,
  onPress,
  testID,
}: Props) => {
  const {colors} = useJournalTheme();
  const {ink, tint} =
    accent ??
    (selected
      ? {ink: colors.onPrimary, tint: colors.primary}
      : {ink: colors.onSurface, tint: colors.background});
  const borderColor = tint === colors.background ? colors.outlineVariant : tint;
  const look = [styles.face, paint.fill(tint), paint.edge(borderColor)];
  const faceID = onPress ? undefined : testID;
  // Most have no icon, and a chat draws them by the dozen.
  const face =
    icon || trailingIcon ? (
      <View testID={faceID} style={[look, styles.row]}>
        {icon && <Icon source={icon} size={16} color={ink} />}
        <Text variant="labelLarge" style={[layout.shrink, paint.ink(ink)]}>
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} size={16} color={ink} />}
      </View>
    ) : (
      <Text
        variant="labelLarge"
        testID={faceID}
        style={[look, typography.centred, paint.ink(ink)]}>
        {label}
      </Text>
    );
  return onPress ? (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={spoken ?? label}
      onPress={onPress}
      testID={testID}
      style={({pressed}) => [styles.target, pressed && styles.pressed]}>
      {face}
    </Pressable>
  ) : (
    face
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingVertical: 2,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  face: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: 10,
    borderWidth: 1,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
});

export default Pill;
