import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';

import {useJournalTheme} from '../themes/theme';

interface Props {
  source: string;
  size: number;
  color?: string;
}

const GLYPHS: Record<string, number> = glyphs;

/** One glyph, where Paper's Icon is five components deep. It only ever repeats a label. */
const Icon = ({source, size, color}: Props) => {
  const {colors} = useJournalTheme();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[
        styles.glyph,
        {fontSize: size, color: color ?? colors.onSurface},
      ]}>
      {String.fromCodePoint(GLYPHS[source] ?? glyphs.help)}
    </Text>
  );
};

const styles = StyleSheet.create({glyph: {fontFamily: 'MaterialDesignIcons'}});

export default memo(Icon);
