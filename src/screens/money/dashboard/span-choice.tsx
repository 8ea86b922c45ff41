import {memo} from 'react';
import {View} from 'react-native';

import Pill from '../../../components/pill';
import {useFormat} from '../../../context/language-provider';
import {layout} from '../../../styles';

interface Props {
  span: number;
  onChange(span: number): void;
}

const SPANS = [6, 12];

const SpanChoice = ({span, onChange}: Props) => {
  const {t} = useFormat();
  return (
    <View style={[layout.wrap, layout.shrink]}>
      {SPANS.map(option => (
        <Pill
          key={option}
          label={t('money.chart.span', {span: option})}
          selected={option === span}
          onPress={() => onChange(option)}
          testID={`chart-span-${option}`}
        />
      ))}
    </View>
  );
};

export default memo(SpanChoice);
