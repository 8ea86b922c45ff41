import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {memo} from 'react';
import {type StyleProp, StyleSheet, Text, type TextStyle} from 'react-native';

import {paint} from '../styles';
import {useJournalTheme} from '../themes/theme';

interface Props {
  source: string;
  size: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

const GLYPHS: Record<string, number> = glyphs;

/** One glyph, where Paper's Icon is five components deep. It only ever repeats a label. */
const Icon = ({source, size, color, style}: Props) => {
  const {colors} = useJournalTheme();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[
        styles.glyph,
        paint.size(size),
        paint.ink(color ?? colors.onSurface),
        style,
      ]}>
      {String.fromCodePoint(GLYPHS[source] ?? glyphs.help)}
    </Text>
  );
};

const styles = StyleSheet.create({glyph: {fontFamily: 'MaterialDesignIcons'}});

export default memo(Icon);
