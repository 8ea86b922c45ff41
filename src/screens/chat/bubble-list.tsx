import type {ReactElement, Ref} from 'react';
import {type FlatList, StyleSheet} from 'react-native';

import PagedList from '../../components/paged-list';
import QuietText from '../../components/quiet-text';
import {useFormat} from '../../context/language-provider';
import {
  type Bubble,
  type ChatView,
  useBubblesInfiniteQuery,
} from '../../store/chat';
import EntryBubble from './entry-bubble';

interface Props {
  view: ChatView;
  empty: ReactElement;
  listRef?: Ref<FlatList<Bubble>>;
}

const BubbleList = ({view, empty, listRef}: Props) => {
  const {day} = useFormat();
  const pages = useBubblesInfiniteQuery(view);
  return (
    <PagedList
      pages={pages}
      listRef={listRef}
      inverted={view.show === 'all'}
      keyOf={({entry}) => entry.id}
      renderRow={bubble => <EntryBubble bubble={bubble} />}
      renderAbove={({entry}, above) =>
        entry.writtenOn !== above?.entry.writtenOn && (
          <QuietText
            role="heading"
            variant="labelMedium"
            testID="day-separator"
            style={styles.separator}>
            {day(entry.writtenOn)}
          </QuietText>
        )
      }
      empty={empty}
    />
  );
};

const styles = StyleSheet.create({
  separator: {textAlign: 'center', paddingTop: 8},
});

export default BubbleList;
