import {StyleSheet, type TextStyle} from 'react-native';

const styleFor = <Value, Style extends TextStyle>(
  make: (value: Value) => Style,
): ((value: Value) => Style) => {
  const made = new Map<Value, Style>();
  return value => {
    let style = made.get(value);
    if (!style) {
      style = StyleSheet.create({it: make(value)}).it;
      made.set(value, style);
    }
    return style;
  };
};

/** One shared style for each of the theme's few colours and sizes. An inline one is worked out again for every row. */
export const paint = {
  ink: styleFor((color: string) => ({color})),
  fill: styleFor((backgroundColor?: string) => ({backgroundColor})),
  edge: styleFor((borderColor: string) => ({borderColor})),
  size: styleFor((fontSize: number) => ({fontSize})),
};
