import {original} from '@reduxjs/toolkit';
import {useEffect} from 'react';

import {FIRST_PAGE, isKey, type Page, type RowOrKey} from '../../domain/paging';
import {useStoreDispatch} from '../hooks';
import {journalApi, paging, reading} from '../journal';
import {
  type Bubble,
  type ChatView,
  readBubbles,
  recallBubbles,
} from './chat.reads';

type ChatRow = RowOrKey<Bubble>;

const PAGES_EITHER_SIDE = 2;

const {endpoints, util} = journalApi.injectEndpoints({
  endpoints: build => ({
    bubbles: build.infiniteQuery({
      ...paging<ChatView, ChatRow>(readBubbles),
      // A chat that is shown again starts at its newest bubble.
      keepUnusedDataFor: 0,
    }),
    recalledBubbles: build.query(reading(recallBubbles)),
  }),
});

/** Sending scrolls to the new bubble, so the pages scrolled past are let go. */
export const showNewest = (bubble: Bubble) =>
  util.updateQueryData('bubbles', {show: 'all'}, chat => {
    const page = original(chat)?.pages[0];
    if (!page || page.rows.map(idOf).includes(bubble.entry.id)) {
      return chat;
    }
    const next = page.next && {...page.next, offset: page.next.offset + 1};
    return {
      pages: [{rows: [bubble, ...page.rows], next}],
      pageParams: [FIRST_PAGE],
    };
  });

const idOf = (row: ChatRow): string => (isKey(row) ? row : row.entry.id);

/** Leaves the cache alone when `change` gives every row back as it was. */
const changeRows = (
  view: ChatView,
  change: (row: ChatRow, page: number) => ChatRow,
) =>
  util.updateQueryData('bubbles', view, chat => {
    original(chat)?.pages.forEach(({rows, next}, at) => {
      const changed = rows.map(row => change(row, at));
      if (changed.some((row, index) => row !== rows[index])) {
        chat.pages[at] = {rows: changed, next};
      }
    });
  });

// A list always has its first rows drawn.
const isNear = (page: number, seen: number): boolean =>
  page === 0 || Math.abs(page - seen) <= PAGES_EITHER_SIDE;

/** The chat's pages. Those far from the one seen keep only their ids, and are read again when it nears. */
export const useBubbles = (view: ChatView, seen: number) => {
  const dispatch = useStoreDispatch();
  const query = endpoints.bubbles.useInfiniteQuery(view);
  const pages: Page<ChatRow>[] | undefined = query.currentData?.pages;
  useEffect(() => {
    if (!pages || pages.length <= PAGES_EITHER_SIDE) {
      return;
    }
    dispatch(
      changeRows(view, (row, at) => (isNear(at, seen) ? row : idOf(row))),
    );
    const ids = pages.flatMap(({rows}, at) =>
      isNear(at, seen) ? rows.filter(isKey) : [],
    );
    if (ids.length > 0) {
      dispatch(
        endpoints.recalledBubbles.initiate(ids, {
          subscribe: false,
          forceRefetch: true,
        }),
      ).then(({data = []}) => {
        const found = new Map(data.map(bubble => [idOf(bubble), bubble]));
        dispatch(
          changeRows(view, row => (isKey(row) && found.get(row)) || row),
        );
      });
    }
  }, [dispatch, view, pages, seen]);
  return query;
};
