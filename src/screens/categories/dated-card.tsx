import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import FilledCard from '../../components/filled-card';
import OverflowMenu, {type MenuAction} from '../../components/overflow-menu';
import QuietText from '../../components/quiet-text';
import Text from '../../components/text';
import {useFormat} from '../../context/language-provider';
import {usePurse} from '../../context/purse';
import {shareText} from '../../device/sharing';
import {entryDay, entryText} from '../../domain/draft';
import type {Entry} from '../../domain/records';
import {paint, TOUCH_SIZE} from '../../styles';
import {useJournalTheme} from '../../themes/theme';
import {useDeleteFiled} from '../editor/use-delete-filed';
import EntryPress from './entry-press';
import {previewOf} from './preview-of';

interface Props {
  entry: Entry;
  /** Beside the menu, 44 points wide: a mood or a star. */
  corner?: ReactNode;
  /** Follows how long ago it was. */
  remark?: string;
  /** Above sharing and deleting. */
  menu?: MenuAction[];
}

const TEXT_LINES = 6;

const DatedCard = ({entry, corner, remark, menu = []}: Props) => {
  const {t, date, relative, money, duration, distance} = useFormat();
  const {colors, accents} = useJournalTheme();
  const {baseCurrency} = usePurse();
  const deleteFiled = useDeleteFiled();
  const {id: entryId, amountCents, currency, durationSec, distanceM} = entry;
  const day = entryDay(entry);
  const facts = [
    relative(day),
    remark,
    amountCents && money(amountCents, currency ?? baseCurrency),
    distanceM && distance(distanceM),
    durationSec && duration(durationSec),
  ];
  const actions: MenuAction[] = [
    ...menu,
    {
      label: t('editor.share'),
      icon: 'share-variant-outline',
      onPress: () => shareText(entryText(entry)),
      testID: 'row-share',
    },
    {
      label: t('common.delete'),
      icon: 'delete-outline',
      onPress: () => deleteFiled({entryId}, {entry}),
      testID: 'row-delete',
    },
  ];
  return (
    <FilledCard flush testID="category-row">
      <EntryPress entryId={entryId} style={styles.card}>
        <View style={[styles.head, paint.edge(colors.outlineVariant)]}>
          <Text
            variant="titleSmall"
            style={paint.ink(accents[entry.category].ink)}>
            {date(day, 'long')}
          </Text>
          <QuietText variant="bodySmall">
            {facts.filter(Boolean).join(' · ')}
          </QuietText>
        </View>
        <Text variant="bodyLarge" numberOfLines={TEXT_LINES}>
          {previewOf(entry)}
        </Text>
      </EntryPress>
      <View style={styles.corner}>
        {corner}
        <OverflowMenu actions={actions} />
      </View>
    </FilledCard>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: 16, paddingTop: 12, paddingBottom: 14, gap: 10},
  head: {
    paddingRight: 2 * TOUCH_SIZE - 12,
    paddingBottom: 10,
    borderBottomWidth: 1,
  },
  corner: {
    position: 'absolute',
    top: 8,
    right: 4,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
});

export default DatedCard;
