import {StyleSheet, View} from 'react-native';

import QuietText from '../../../components/quiet-text';
import Text from '../../../components/text';
import Touchable from '../../../components/touchable';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Month} from '../../../domain/calendar';
import {shareOf} from '../../../domain/money-figures';
import {useMoneySubcategoriesQuery} from '../../../store/money';
import {layout, paint, typography} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';
import {subcategoryLabel} from '../subcategory-label';
import {percentOf} from './percent';
import {useOpenList} from './use-open-list';

interface Props {
  month: Month;
  group: string;
  /** The category's total. */
  whole: bigint;
}

const Subcategories = ({month, group, whole}: Props) => {
  const format = useFormat();
  const {baseCurrency} = usePurse();
  const {colors} = useJournalTheme();
  const open = useOpenList(month);
  const {currentData = []} = useMoneySubcategoriesQuery({month, group});
  return (
    <View style={[styles.branch, paint.edge(colors.outlineVariant)]}>
      {currentData.map(({name, cents}) => (
        <Touchable
          key={JSON.stringify(name)}
          onPress={() =>
            open({type: 'expense', categoryName: group, subcategory: name})
          }
          testID="breakdown-subcategory"
          style={[layout.touchable, styles.row]}>
          <View style={layout.spread}>
            <Text variant="bodyMedium" style={layout.shrink}>
              {subcategoryLabel(name, format)}
              <QuietText variant="bodySmall">
                {`  ${percentOf(shareOf(cents, whole))}`}
              </QuietText>
            </Text>
            <Text variant="bodyMedium" style={typography.figure}>
              {format.money(cents, baseCurrency)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  branch: {marginLeft: 33, borderLeftWidth: 2},
  row: {paddingLeft: 29, paddingRight: 16},
});

export default Subcategories;
