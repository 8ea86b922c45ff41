import {useCallback, useRef, useState} from 'react';
import {View} from 'react-native';

import type {RowList} from '../../components/paged-list';
import Pill from '../../components/pill';
import {useFormat} from '../../context/language-provider';
import {type Day, monthOf} from '../../domain/calendar';
import type {ListedEntry} from '../../domain/lists';
import {layout} from '../../styles';
import type {ListProps} from '../categories/category-view';
import EntryList from '../categories/entry-list';
import {useListScope} from '../categories/use-list-scope';
import DiaryCalendar from './diary-calendar';
import DiaryCard from './diary-card';

const LifeList = ({month}: ListProps) => {
  const {t} = useFormat();
  const scope = useListScope(month);
  const list = useRef<RowList<ListedEntry>>(null);
  const [chosen, setChosen] = useState<Day | null>(null);
  const day = chosen && monthOf(chosen) === scope.month ? chosen : null;

  const jumpTo = useCallback((to: Day | null) => {
    setChosen(to);
    // On a short screen the calendar alone fills the view.
    if (to && list.current?.props.data?.length) {
      list.current.scrollToIndex({index: 0, viewPosition: 0.5});
    }
  }, []);

  return (
    <EntryList
      category="life"
      scope={scope}
      filter={{day}}
      listRef={list}
      emptyTitle={day ? t('lists.life.none') : undefined}
      summary={
        <>
          <DiaryCalendar month={scope.month} chosen={day} onChoose={jumpTo} />
          {day && (
            <View style={layout.wrap}>
              <Pill
                icon="close"
                label={t('lists.life.wholeMonth')}
                onPress={() => setChosen(null)}
                testID="whole-month"
              />
            </View>
          )}
        </>
      }
      renderRow={({entry}) => <DiaryCard entry={entry} />}
    />
  );
};

export default LifeList;
