import {StyleSheet} from 'react-native';

import {TOUCH_SIZE} from '../../../styles';

/** How far text may grow before a row of sets no longer fits a narrow phone. */
export const GRID_TEXT_SCALE = 1.3;

/** The columns that the sets and their headings share. */
export const setGrid = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingLeft: 16, gap: 4},
  number: {minWidth: 18},
  lastTime: {flex: 5, minWidth: 0},
  cell: {flex: 4, minWidth: 0, textAlign: 'center'},
  remove: {width: TOUCH_SIZE},
});
