import {View} from 'react-native';

import QuietText from '../../../components/quiet-text';
import {useFormat} from '../../../context/language-provider';
import {GRID_TEXT_SCALE, setGrid} from './set-grid';

interface Props {
  /** Whether the exercise was done before. */
  lastTime: boolean;
}

const SetColumns = ({lastTime}: Props) => {
  const {t} = useFormat();
  const columns = [
    ['#', setGrid.number],
    [lastTime ? t('training.sets.lastTime') : '', setGrid.lastTime],
    [t('training.sets.reps'), setGrid.cell],
    [t('training.sets.kilos'), setGrid.cell],
  ] as const;
  return (
    <View aria-hidden style={setGrid.row}>
      {columns.map(([title, style]) => (
        <QuietText
          key={title}
          variant="labelMedium"
          maxFontSizeMultiplier={GRID_TEXT_SCALE}
          style={style}>
          {title}
        </QuietText>
      ))}
      <View style={setGrid.remove} />
    </View>
  );
};

export default SetColumns;
