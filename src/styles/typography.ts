import {StyleSheet} from 'react-native';

import {FONTS} from '../themes/theme';

export const typography = StyleSheet.create({
  figure: {fontVariant: ['tabular-nums']},
  strong: {fontFamily: FONTS.bold},
  left: {textAlign: 'left'},
  centred: {textAlign: 'center'},
  right: {textAlign: 'right'},
  struck: {textDecorationLine: 'line-through'},
});
