import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import ShareBar from '../../../components/share-bar';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Month} from '../../../domain/calendar';
import {shareOf} from '../../../domain/money-figures';
import {groupName} from '../../../domain/money-groups';
import {textRoom, typography} from '../../../styles';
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
  const percent = percentOf(share);
  return (
    <>
      <View testID="breakdown-row" style={styles.row}>
        <GroupToggle group={group} opened={opened} onOpen={onOpen} />
        <Pressable
          role="button"
          aria-label={t('money.breakdown.open', {
            name,
            amount: `${amount}, ${percent}`,
          })}
          onPress={() => open({type: 'expense', categoryName: group})}
          style={({pressed}) => [styles.figures, pressed && styles.pressed]}>
          <Text variant="titleSmall" style={typography.figure}>
            {amount}
          </Text>
          <Text variant="bodySmall" style={typography.figure}>
            {percent}
          </Text>
        </Pressable>
        <ShareBar share={share} label={name} style={styles.share} />
      </View>
      {opened && <Subcategories month={month} group={group} whole={cents} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end'},
  figures: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 3,
    paddingTop: 8,
    paddingBottom: 9,
    paddingHorizontal: 16,
  },
  pressed: {opacity: 0.6},
  // Drawn over the lower part of the two buttons, which keep the touches.
  share: {
    position: 'absolute',
    left: 64,
    right: 16 + textRoom(40),
    bottom: 6 + textRoom(8),
    pointerEvents: 'none',
  },
});

export default memo(GroupRow);
