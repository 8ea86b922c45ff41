import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import QuietText from '../../../components/quiet-text';
import {useFormat} from '../../../context/language-provider';
import type {Month} from '../../../domain/calendar';
import {axisLabel, axisTop} from '../../../domain/chart-scale';
import type {MonthFlow} from '../../../store/money';
import {layout, TOUCH_SIZE, typography} from '../../../styles';
import ChartBars, {PLOT} from './chart-bars';
import ChartColumn from './chart-column';
import ChartLegend from './chart-legend';
import MonthButtons from './month-buttons';

interface Props {
  flows: MonthFlow[];
  month: Month;
  onChoose(month: Month): void;
}

const LABEL_HEIGHT = 16;
const ROOM_FOR_A_NAME = 34;

const TrendChart = ({flows, month, onChoose}: Props) => {
  const {language} = useFormat();
  const [width, setWidth] = useState(0);
  const top = axisTop(
    Math.max(...flows.flatMap(it => [Number(it.income), Number(it.expense)])),
  );
  const columnWidth = width / flows.length;
  return (
    <>
      <View style={styles.row}>
        <View aria-hidden style={styles.axis}>
          {[top, top / 2, 0].map((units, line) => (
            <QuietText
              key={line}
              variant="labelSmall"
              allowFontScaling={false}
              style={[typography.figure, typography.right]}>
              {axisLabel(units, language)}
            </QuietText>
          ))}
        </View>
        <View
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
          style={[layout.fill, styles.row]}>
          {flows.map((flow, column) => (
            <ChartColumn
              key={column}
              flow={flow}
              chosen={flow.month === month}
              narrow={columnWidth < ROOM_FOR_A_NAME}
              onChoose={onChoose}
            />
          ))}
          <ChartBars flows={flows} top={top} width={width} />
        </View>
      </View>
      <ChartLegend />
      {width > 0 && columnWidth < TOUCH_SIZE && (
        <MonthButtons
          months={flows.map(flow => flow.month)}
          chosen={month}
          onChoose={onChoose}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  axis: {
    minWidth: 30,
    height: PLOT.height + LABEL_HEIGHT,
    marginTop: PLOT.above - LABEL_HEIGHT / 2,
    paddingRight: 6,
    justifyContent: 'space-between',
  },
});

export default TrendChart;
