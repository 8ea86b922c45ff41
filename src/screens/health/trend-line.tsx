import {useState} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useFormat} from '../../context/language-provider';
import {formatReading, linesOf, type Trend} from '../../domain/health';
import {useJournalTheme} from '../../themes/theme';

interface Props {
  trend: Trend;
  height: number;
  /** With a rule at the lowest and highest value, and a dot on every reading rather than the last. */
  detailed: boolean;
}

const DOT = 7;
const INSET = DOT / 2 + 1;

const TrendLine = ({trend, height, detailed}: Props) => {
  const {t, date, language} = useFormat();
  const {colors, accents} = useJournalTheme();
  const [width, setWidth] = useState(0);
  const lines = linesOf(trend).map(line =>
    line.map(({x, y}) =>
      [
        INSET + x * (width - 2 * INSET),
        INSET + (1 - y) * (height - 2 * INSET),
      ].join(),
    ),
  );
  const dots = lines.flatMap(line => (detailed ? line : line.slice(-1)));
  const spoken = t('lists.health.chart', {
    measure: t(`lists.health.measures.${trend.measure}`),
    readings: (detailed ? trend.readings : [trend.first, trend.latest])
      .map(it => `${date(it.day, 'medium')}, ${formatReading(it, language)}`)
      .join('; '),
  });
  const pen = {
    fill: 'none',
    stroke: accents.health.ink,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      testID={`trend-${trend.measure}`}
      style={{height}}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {detailed && (
            <Path
              d={`M0,${INSET}h${width}M0,${height - INSET}h${width}`}
              stroke={colors.outlineVariant}
            />
          )}
          {lines.map((line, index) => (
            <Path
              {...pen}
              key={index}
              d={`M${line.join('L')}`}
              strokeWidth={2}
              strokeDasharray={index > 0 ? '4 5' : undefined}
            />
          ))}
          <Path
            {...pen}
            d={dots.map(dot => `M${dot}h0.01`).join('')}
            strokeWidth={DOT}
          />
        </Svg>
      )}
    </View>
  );
};

export default TrendLine;
