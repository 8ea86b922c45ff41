import {Text as NativeText, type TextProps} from 'react-native';
import type {MD3TypescaleKey} from 'react-native-paper';

import {useJournalTheme} from '../themes/theme';

export interface Props extends TextProps {
  variant: `${MD3TypescaleKey}`;
}

/** Paper's type scale without its Text, which is slow to draw by the hundred. */
const Text = ({variant, style, ...text}: Props) => {
  const {fonts, inks} = useJournalTheme();
  return <NativeText {...text} style={[fonts[variant], inks.plain, style]} />;
};

export default Text;
