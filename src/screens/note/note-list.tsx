import {useState} from 'react';
import {View} from 'react-native';

import Pill from '../../components/pill';
import StatRow from '../../components/stat-row';
import {useFormat} from '../../context/language-provider';
import {isReminder, type ListedEntry} from '../../domain/lists';
import {useNoteSummaryQuery} from '../../store/lists';
import {layout} from '../../styles';
import type {ListProps} from '../categories/category-view';
import EntryList from '../categories/entry-list';
import {useListScope} from '../categories/use-list-scope';
import {useMonthView} from '../categories/use-month-view';
import NoteCard from './note-card';
import NoteRow from './note-row';

const COUNTS = ['notes', 'reminders', 'ticked'] as const;

const renderRow = ({entry}: ListedEntry) =>
  entry.pinned || isReminder(entry) ? (
    <NoteRow entry={entry} />
  ) : (
    <NoteCard entry={entry} />
  );

const NoteList = ({month}: ListProps) => {
  const {t, number} = useFormat();
  const scope = useListScope(month);
  const [starred, setStarred] = useState(false);
  const {data} = useNoteSummaryQuery(useMonthView(scope.month));
  return (
    <EntryList
      category="note"
      scope={scope}
      filter={{starred}}
      emptyTitle={starred ? t('lists.note.noneStarred') : undefined}
      summary={
        <>
          {data && data.count > 0 && (
            <StatRow
              stats={COUNTS.map(name => ({
                label: t(`lists.counts.${name}`, {count: data[name]}),
                figure: number(data[name]),
              }))}
            />
          )}
          <View style={layout.wrap}>
            <Pill
              label={t('lists.note.all')}
              selected={!starred}
              onPress={() => setStarred(false)}
              testID="filter-all"
            />
            <Pill
              icon="star"
              label={t('lists.note.onlyStarred')}
              selected={starred}
              onPress={() => setStarred(!starred)}
              testID="filter-starred"
            />
          </View>
        </>
      }
      renderRow={renderRow}
    />
  );
};

export default NoteList;
