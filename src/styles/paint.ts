import {StyleSheet, type TextStyle} from 'react-native';

import {remembering} from '../domain/memo';

const styleFor = <Value, Style extends TextStyle>(
  make: (value: Value) => Style,
): ((value: Value) => Style) =>
  remembering((value: Value) => StyleSheet.create({it: make(value)}).it);

/** One shared style for each of the theme's few colours and sizes. An inline one is worked out again for every row. */
export const paint = {
  ink: styleFor((color: string) => ({color})),
  fill: styleFor((backgroundColor?: string) => ({backgroundColor})),
  edge: styleFor((borderColor: string) => ({borderColor})),
  size: styleFor((fontSize: number) => ({fontSize})),
};
