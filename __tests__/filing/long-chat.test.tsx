import {act, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';

import {isKey, PAGE_SIZE} from '../../src/domain/paging';
import {newEntry} from '../../src/store/filing/filing.writes';
import {EVERYTHING, journalApi} from '../../src/store/journal';
import {launch, send, settle} from '../support/app';
import {entryTable} from '../../src/database/tables/entries';

const PAGES = 8;

const list = () => screen.UNSAFE_getByType(FlatList).props;

const lookAt = async page => {
  act(() =>
    list().onViewableItemsChanged({viewableItems: [{index: page * PAGE_SIZE}]}),
  );
  await settle();
};

const wholePages = () =>
  [...Array(PAGES).keys()].filter(page => {
    const row = list().data[page * PAGE_SIZE];
    return row && !isKey(row);
  });

const keys = () => list().data.map(list().keyExtractor);

test('the chat keeps only the bubbles near those seen, and reads the others again', async () => {
  const {store, sql} = await launch();
  const refresh = async () => {
    act(() => {
      store.dispatch(journalApi.util.invalidateTags(EVERYTHING));
    });
    await settle();
  };
  const entries = Array.from({length: PAGES * PAGE_SIZE}, (_, at) =>
    newEntry('chat', `Entry ${at}`),
  );
  await entryTable(sql).saveAll(entries);
  await refresh();
  for (let page = 1; page < PAGES; page++) {
    act(() => {
      list().onEndReached();
    });
    await lookAt(page);
  }
  const ids = entries.map(({id}) => id).reverse();
  expect(wholePages()).toEqual([0, 5, 6, 7]);
  expect(keys()).toEqual(ids);

  await lookAt(2);
  expect(wholePages()).toEqual([0, 1, 2, 3, 4]);
  expect(keys()).toEqual(ids);

  await entryTable(sql).remove(ids[PAGE_SIZE]);
  await refresh();
  expect(wholePages()).toEqual([0, 1, 2, 3, 4]);
  expect(keys()).toEqual(ids.filter((_, at) => at !== PAGE_SIZE));

  await send('Spent 23 euros on fuel');
  expect(wholePages()).toEqual([0]);
  expect(list().data[0].entry.text).toBe('Spent 23 euros on fuel');
});
