import {Text as NativeText, type TextProps} from 'react-native';
import type {MD3TypescaleKey} from 'react-native-paper';

import {paint, typography} from '../styles';
import {useJournalTheme} from '../themes/theme';

export interface Props extends TextProps {
  variant: `${MD3TypescaleKey}`;
}

/** Paper's type scale without its Text, which is slow to draw by the hundred. */
const Text = ({variant, style, ...text}: Props) => {
  const {colors, fonts} = useJournalTheme();
  return (
    <NativeText
      {...text}
      style={[
        fonts[variant],
        typography.left,
        paint.ink(colors.onSurface),
        style,
      ]}
    />
  );
};

export default Text;
