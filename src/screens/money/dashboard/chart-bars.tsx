import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {Direction} from '../../../domain/money-figures';
import type {MonthFlow} from '../../../store/money';
import {useJournalTheme} from '../../../themes/theme';
import {useBarColors} from './use-bar-colors';

interface Props {
  flows: MonthFlow[];
  /** Where the axis ends, in whole units. */
  top: number;
  width: number;
}

export const PLOT = {above: 10, height: 120};
const FLOOR = PLOT.above + PLOT.height;
const GAP = 3;
const LEAST_HEIGHT = 2;

const bar = (left: number, width: number, height: number): string => {
  const r = Math.min(3, width / 2, height);
  const corner = `a${r} ${r} 0 0 1 ${r}`;
  return `M${left} ${FLOOR}v${r - height}${corner} ${-r}h${
    width - 2 * r
  }${corner} ${r}V${FLOOR}z`;
};

/** Three paths however many months there are, since each SVG node is a native view. */
const ChartBars = ({flows, top, width}: Props) => {
  const {colors} = useJournalTheme();
  const barColors = useBarColors();
  const column = width / flows.length;
  const barWidth = Math.round(Math.min(14, column * 0.27));
  const bars = (direction: Direction, offset: number): string =>
    flows
      .map((flow, at) => {
        const height = (Number(flow[direction]) / 100 / top) * PLOT.height;
        const left = Math.round((at + 0.5) * column + offset);
        return height
          ? bar(left, barWidth, Math.max(LEAST_HEIGHT, Math.round(height)))
          : '';
      })
      .join('');
  return (
    <View aria-hidden style={styles.over}>
      <Svg width={width} height={FLOOR + 1}>
        <Path
          d={[0, 0.5, 1]
            .map(line => `M0 ${FLOOR - line * PLOT.height}H${width}`)
            .join('')}
          stroke={colors.outlineVariant}
        />
        <Path d={bars('income', -barWidth - GAP / 2)} {...barColors.income} />
        <Path d={bars('expense', GAP / 2)} {...barColors.expense} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  over: {position: 'absolute', pointerEvents: 'none'},
});

export default memo(ChartBars);
