import {StyleSheet, View} from 'react-native';

import Icon from '../../../components/icon';
import QuietText from '../../../components/quiet-text';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {layout, paint, typography} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';

interface Props {
  cents: bigint;
  /** The way in which a change is good news. */
  welcome: 'more' | 'less';
}

const ICONS = {more: 'arrow-up', less: 'arrow-down', same: 'equal'};

const ChangeLine = ({cents, welcome}: Props) => {
  const {t, money} = useFormat();
  const {baseCurrency} = usePurse();
  const {colors} = useJournalTheme();
  const moved = cents > 0n ? 'more' : 'less';
  const way = cents === 0n ? 'same' : moved;
  const color = way === welcome ? colors.income : colors.onSurfaceVariant;
  return (
    <View style={styles.line}>
      <Icon source={ICONS[way]} size={14} color={color} />
      <QuietText
        variant="labelMedium"
        style={[layout.shrink, typography.figure, paint.ink(color)]}>
        {t(`money.change.${way}`, {
          amount: money(cents < 0n ? -cents : cents, baseCurrency),
        })}
      </QuietText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 4},
});

export default ChangeLine;
