import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {useCallback, useMemo, useRef} from 'react';

import type {Page} from '../domain/paging';
import type {Loadable} from './load-state';
import {useAfterPaint} from './use-after-paint';

/** What a `use…InfiniteQuery` hook gives. */
export interface Pages<Row> extends Loadable {
  data?: {pages: Page<Row>[]};
  /** Missing while `data` still answers an earlier question. */
  currentData?: object;
  originalArgs?: unknown;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

/** A row that has only moved stays the same object, and so is not drawn again. */
const useSteadyRows = <Row>(
  data: Pages<Row>['data'],
  keyOf: (row: Row) => string,
): Row[] => {
  const last = useRef<{data?: object; rows: Row[]}>({rows: []});
  if (last.current.data !== data) {
    const before = new Map(last.current.rows.map(row => [keyOf(row), row]));
    const rows = (data?.pages ?? [])
      .flatMap(page => page.rows)
      .map(row => copyWithStructuralSharing(before.get(keyOf(row)), row));
    last.current = {data, rows};
  }
  return last.current.rows;
};

const FIRST_ROWS = 2;

/** Of a new list, month or search only the first rows are drawn at once; the rest follow a frame later. */
export const usePagedRows = <Row>(
  {data, currentData, originalArgs, hasNextPage, fetchNextPage}: Pages<Row>,
  keyOf: (row: Row) => string,
): {rows: Row[]; loadMore(): void} => {
  const all = useSteadyRows(data, keyOf);
  const answered = currentData ? JSON.stringify([originalArgs]) : null;
  const drawn = useAfterPaint(answered, null);
  const whole = answered === null || answered === drawn;
  const rows = useMemo(
    () => (whole ? all : all.slice(0, FIRST_ROWS)),
    [all, whole],
  );
  // It stays the same function, so that asking a new question does not render the old rows again.
  const next = useRef<(() => unknown) | null>(null);
  next.current = whole && hasNextPage ? fetchNextPage : null;
  const loadMore = useCallback(() => next.current?.(), []);
  return {rows, loadMore};
};
