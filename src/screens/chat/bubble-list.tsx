import {type ReactElement, type Ref, useCallback, useState} from 'react';
import type {ViewToken} from 'react-native';

import PagedList, {
  type PagedListProps,
  type RowList,
} from '../../components/paged-list';
import {PAGE_SIZE} from '../../domain/paging';
import {type Bubble, type ChatView, useBubbles} from '../../store/chat';
import DaySeparator from './day-separator';
import EntryBubble from './entry-bubble';

interface Props {
  view: ChatView;
  empty: ReactElement;
  listRef?: Ref<RowList<Bubble>>;
}

const ROWS: Pick<
  PagedListProps<Bubble>,
  'keyOf' | 'renderRow' | 'renderAbove'
> = {
  keyOf: ({entry}) => entry.id,
  renderRow: bubble => <EntryBubble bubble={bubble} />,
  renderAbove: ({entry}, above) =>
    entry.writtenOn !== above?.entry.writtenOn && (
      <DaySeparator day={entry.writtenOn} />
    ),
};

const BubbleList = ({view, empty, listRef}: Props) => {
  const [seenPage, setSeenPage] = useState(0);
  const follow = useCallback(
    ({viewableItems: [first]}: {viewableItems: ViewToken[]}) => {
      if (first) {
        setSeenPage(Math.floor((first.index ?? 0) / PAGE_SIZE));
      }
    },
    [],
  );
  return (
    <PagedList
      {...ROWS}
      pages={useBubbles(view, seenPage)}
      listRef={listRef}
      inverted={view.show === 'all'}
      onViewableItemsChanged={follow}
      empty={empty}
    />
  );
};

export default BubbleList;
