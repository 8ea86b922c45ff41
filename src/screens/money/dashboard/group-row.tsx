import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import ShareBar from '../../../components/share-bar';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Month} from '../../../domain/calendar';
import {shareOf} from '../../../domain/money-figures';
import {groupName} from '../../../domain/money-groups';
import {layout, typography} from '../../../styles';
import GroupToggle from './group-toggle';
import {percentOf} from './percent';
import Subcategories from './subcategories';
import {useOpenList} from './use-open-list';

interface Props {
  month: Month;
  group: string;
  cents: bigint;
  /** The month's whole spending. */
  spending: bigint;
  opened: boolean;
  onOpen(group: string | null): void;
}

/** The name opens the subcategories, and the figure its transactions. */
const GroupRow = ({month, group, cents, spending, opened, onOpen}: Props) => {
  const {t, money, language} = useFormat();
  const {baseCurrency} = usePurse();
  const open = useOpenList(month);
  const name = groupName(group, language);
  const amount = money(cents, baseCurrency);
  const share = shareOf(cents, spending);
  return (
    <View testID="breakdown-row">
      <View style={styles.row}>
        <GroupToggle group={group} opened={opened} onOpen={onOpen} />
        <Pressable
          role="button"
          aria-label={t('money.breakdown.open', {name, amount})}
          onPress={() => open({type: 'expense', categoryName: group})}
          style={({pressed}) => [styles.figure, pressed && styles.pressed]}>
          <Text variant="titleSmall" style={typography.figure}>
            {amount}
          </Text>
        </Pressable>
      </View>
      <View style={styles.share}>
        <View style={layout.fill}>
          <ShareBar share={share} label={name} />
        </View>
        <Text
          variant="bodySmall"
          style={[typography.figure, typography.right, styles.percent]}>
          {percentOf(share)}
        </Text>
      </View>
      {opened && <Subcategories month={month} group={group} whole={cents} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end'},
  figure: {paddingTop: 8, paddingBottom: 28, paddingHorizontal: 16},
  pressed: {opacity: 0.6},
  // Drawn over the lower part of the two buttons, which keep the touches.
  share: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -26,
    minHeight: 18,
    marginBottom: 8,
    paddingLeft: 64,
    paddingRight: 16,
    pointerEvents: 'none',
  },
  percent: {minWidth: 40},
});

export default memo(GroupRow);
