import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useState,
} from 'react';
import {
  FlatList,
  type FlatListProps,
  type ListRenderItem,
  StyleSheet,
} from 'react-native';

import {isKey, type RowOrKey} from '../domain/paging';
import {layout} from '../styles';
import {createListCell} from './list-cell';
import LoadState from './load-state';
import {type Pages, usePagedRows} from './use-paged-rows';

export type RowList<Row> = FlatList<RowOrKey<Row>>;

export interface PagedListProps<Row>
  extends Pick<FlatListProps<RowOrKey<Row>>, 'onViewableItemsChanged'> {
  pages: Pages<RowOrKey<Row>>;
  keyOf(row: Row): string;
  /** Rows should be memoised components, as any write renders the list again. */
  renderRow(row: Row): ReactNode;
  /** What stands above a row, given the one shown above it: a heading where a new day starts. */
  renderAbove?(row: Row, above: Row | undefined): ReactNode;
  header?: ReactElement | null;
  empty: ReactElement;
  /** The first row at the bottom, as in a chat. */
  inverted?: boolean;
  listRef?: Ref<RowList<Row>>;
}

const ROWS_ON_A_SCREEN = 10;

const PagedList = <Row,>({
  pages,
  keyOf,
  renderRow,
  renderAbove,
  header,
  empty,
  inverted,
  listRef,
  onViewableItemsChanged,
}: PagedListProps<Row>) => {
  const keyExtractor = useCallback(
    (row: RowOrKey<Row>) => (isKey(row) ? row : keyOf(row)),
    [keyOf],
  );
  const {rows, loadMore} = usePagedRows(pages, keyExtractor);
  const [Cell] = useState(createListCell<RowOrKey<Row>>);
  const renderItem = useCallback<ListRenderItem<RowOrKey<Row>>>(
    ({item, index}) => {
      const above = rows[index + (inverted ? 1 : -1)];
      return isKey(item) ? null : (
        <>
          {renderAbove?.(item, isKey(above) ? undefined : above)}
          {renderRow(item)}
        </>
      );
    },
    [rows, inverted, renderAbove, renderRow],
  );
  const upsideDown = inverted && rows.length > 0;
  const standIn = pages.data ? empty : <LoadState query={pages} />;
  // While no prop changes, the list is not rendered again.
  return (
    <FlatList
      // An empty list is upright, and React Native cannot turn one over in place.
      key={String(upsideDown)}
      ref={listRef}
      testID="paged-list"
      data={rows}
      inverted={upsideDown}
      keyExtractor={keyExtractor}
      renderItem={renderItem}
      CellRendererComponent={Cell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={layout.cell}
      ListEmptyComponent={rows.length > 0 ? null : standIn}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      onViewableItemsChanged={onViewableItemsChanged}
      initialNumToRender={ROWS_ON_A_SCREEN}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({content: {flexGrow: 1, paddingBottom: 16}});

export default PagedList;
