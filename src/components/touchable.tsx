import type {ReactNode} from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {paint} from '../styles';
import {useJournalTheme} from '../themes/theme';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** Nothing that can be pressed. */
  children: ReactNode;
}

/** Ripples on Android and is shaded elsewhere. Paper's mixes its colours anew at every render. */
const Touchable = ({style, children, ...press}: Props) => {
  const {colors} = useJournalTheme();
  return (
    <Pressable
      role="button"
      {...press}
      android_ripple={{color: colors.pressed, foreground: true}}
      style={[styles.clipped, style]}>
      {({pressed}) => (
        <>
          {children}
          {pressed && Platform.OS !== 'android' && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.shade,
                paint.fill(colors.pressed),
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  clipped: {overflow: 'hidden'},
  shade: {pointerEvents: 'none'},
});

export default Touchable;
