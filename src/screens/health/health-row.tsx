import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import FilledCard from '../../components/filled-card';
import ListRow from '../../components/list-row';
import {useFormat} from '../../context/language-provider';
import {daysBetween} from '../../domain/calendar';
import {dueDay} from '../../domain/lists';
import type {Entry} from '../../domain/records';
import {paint} from '../../styles';
import {useJournalTheme} from '../../themes/theme';
import {LINE_LENGTH, previewOf} from '../categories/preview-of';
import {lookOf} from './health-looks';

interface Props {
  entry: Entry;
  /** It then says when, having no day's heading above it. */
  coming: boolean;
}

const HealthRow = ({entry, coming}: Props) => {
  const format = useFormat();
  const {t, day, today} = format;
  const {ink, tint} = useJournalTheme().accents.health;
  const navigation = useNavigation();
  const {icon, name, figure} = lookOf(entry, format);
  const text = previewOf(entry, LINE_LENGTH);
  const due = (coming && dueDay(entry)) || null;
  const left = due ? daysBetween(today, due) : 0;
  const when =
    due &&
    (left > 1
      ? t('lists.health.inDays', {day: day(due), count: left})
      : day(due));
  // The words of a reading or a sleep mostly repeat its figure, so its name leads.
  const named = figure && (entry.measure || entry.healthKind === 'sleep');
  const [title = '', ...rest] = (named ? [name, text] : [text, name]).filter(
    Boolean,
  );
  return (
    <FilledCard flush style={coming && paint.fill(tint)}>
      <ListRow
        icon={icon}
        iconColor={ink}
        title={title}
        description={when ?? rest[0]}
        figure={figure}
        onPress={() =>
          navigation.navigate('Editor', {ref: {entryId: entry.id}})
        }
        testID="category-row"
      />
    </FilledCard>
  );
};

export default memo(HealthRow);
