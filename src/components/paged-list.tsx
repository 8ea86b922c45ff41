import type {ReactElement, ReactNode, Ref} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import LoadState from './load-state';
import {type Pages, usePagedRows} from './use-paged-rows';

export interface PagedListProps<Row> {
  pages: Pages<Row>;
  keyOf(row: Row): string;
  /** Rows should be memoised components, as any write renders the list again. */
  renderRow(row: Row): ReactNode;
  /** What stands above a row, given the one shown above it: a heading where a new day starts. */
  renderAbove?(row: Row, above: Row | undefined): ReactNode;
  header?: ReactElement | null;
  empty: ReactElement;
  /** The first row at the bottom, as in a chat. */
  inverted?: boolean;
  /** How many rows are drawn in the first frame. */
  firstRows?: number;
  listRef?: Ref<FlatList<Row>>;
}

const PagedList = <Row,>({
  pages,
  keyOf,
  renderRow,
  renderAbove,
  header,
  empty,
  inverted,
  firstRows = 4,
  listRef,
}: PagedListProps<Row>) => {
  const {data, hasNextPage, fetchNextPage} = pages;
  const {rows, whole} = usePagedRows(pages, keyOf, firstRows);
  const upsideDown = inverted && rows.length > 0;
  return (
    <FlatList
      // An empty list is upright, and React Native cannot turn one over in place.
      key={String(upsideDown)}
      ref={listRef}
      testID="paged-list"
      data={rows}
      inverted={upsideDown}
      keyExtractor={keyOf}
      renderItem={({item, index}) => (
        <View style={styles.cell}>
          {renderAbove?.(item, rows[index + (inverted ? 1 : -1)])}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      ListEmptyComponent={data ? empty : <LoadState query={pages} />}
      onEndReached={() => whole && hasNextPage && fetchNextPage()}
      onEndReachedThreshold={2}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: 16},
  cell: {paddingHorizontal: 16, paddingVertical: 4, gap: 8},
});

export default PagedList;
