import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import DueLabel from '../../components/due-label';
import QuietText from '../../components/quiet-text';
import Text from '../../components/text';
import TickButton from '../../components/tick-button';
import {useFormat} from '../../context/language-provider';
import {entryDay} from '../../domain/draft';
import {dueDay, isReminder} from '../../domain/lists';
import type {Entry} from '../../domain/records';
import {layout, typography} from '../../styles';
import EntryPress from '../categories/entry-press';
import {previewOf} from '../categories/preview-of';
import MarkButton from './mark-button';

interface Props {
  entry: Entry;
}

/** A pinned note or a reminder: a line or two, with no card. */
const NoteRow = ({entry}: Props) => {
  const {relative} = useFormat();
  const due = dueDay(entry);
  const done = entry.doneOn !== null;
  const Words = done ? QuietText : Text;
  return (
    <View testID="category-row" style={styles.row}>
      {isReminder(entry) && <TickButton entry={entry} />}
      {!isReminder(entry) && <MarkButton entry={entry} mark="pinned" />}
      <EntryPress
        entryId={entry.id}
        style={[layout.fill, layout.touchable, styles.words]}>
        <Words
          variant="bodyLarge"
          numberOfLines={2}
          style={done && typography.struck}>
          {previewOf(entry)}
        </Words>
        {due ? (
          <DueLabel deadline={due} done={done} />
        ) : (
          <QuietText variant="bodySmall">{relative(entryDay(entry))}</QuietText>
        )}
      </EntryPress>
      {isReminder(entry) && entry.pinned && (
        <MarkButton entry={entry} mark="pinned" />
      )}
      <MarkButton entry={entry} mark="starred" />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginLeft: -6},
  words: {paddingHorizontal: 4, paddingVertical: 2, gap: 2, borderRadius: 8},
});

export default memo(NoteRow);
