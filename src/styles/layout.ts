import {PixelRatio, StyleSheet} from 'react-native';

export const TOUCH_SIZE = 44;

/** Room for text grows with the system's text size. */
export const textRoom = (points: number): number =>
  points * PixelRatio.getFontScale();

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  /** A scrolling page's content. */
  page: {padding: 16, paddingTop: 8, gap: 12},
  /** A list's row or header. */
  cell: {paddingHorizontal: 16, paddingVertical: 4, gap: 8},
  stack: {gap: 12},
  tight: {gap: 4},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  /** A label and its figure. The figure drops beneath when large text leaves no room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  /** Pills, whose touch areas already keep their lines apart. */
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  /** Fields side by side, each in a `column`; they stack when narrow. */
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: textRoom(140)},
  centred: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  /** A text input whose container draws its shape. */
  bareInput: {flex: 1, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid'},
  touchable: {minHeight: TOUCH_SIZE, justifyContent: 'center'},
});
