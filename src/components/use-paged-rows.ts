import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {useEffect, useMemo, useRef, useState} from 'react';

import {afterPaint} from '../device/after-paint';
import type {Page} from '../domain/paging';
import type {Loadable} from './load-state';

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

/** Of a new month or search only the first rows are drawn at once; the rest follow a frame later. */
export const usePagedRows = <Row>(
  {data, currentData, originalArgs}: Pages<Row>,
  keyOf: (row: Row) => string,
  firstRows: number,
): {rows: Row[]; whole: boolean} => {
  const all = useSteadyRows(data, keyOf);
  const answered = currentData ? JSON.stringify([originalArgs]) : null;
  const [drawn, setDrawn] = useState<string | null>(null);
  const whole = answered === null || answered === drawn;
  useEffect(
    () => (whole ? undefined : afterPaint(() => setDrawn(answered))),
    [whole, answered],
  );
  const rows = useMemo(
    () => (whole ? all : all.slice(0, firstRows)),
    [all, whole, firstRows],
  );
  return {rows, whole};
};
