import {type BaseQueryApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

import {type Cursor, FIRST_PAGE, type Page} from '../../domain/paging';
import {type Problem, type Reason, Refusal} from '../../domain/refusal';
import {createApi} from './create-api';
import type {Journal, UseCase} from './journal.models';

export interface StoreServices {
  journal(): Promise<Journal>;
}

// Reads are cheap and only those on screen are run again, so any write refreshes them all.
export const EVERYTHING = ['journal' as const];

/** Each feature adds its endpoints to this. */
export const journalApi = createApi({
  baseQuery: fakeBaseQuery<Problem>(),
  tagTypes: EVERYTHING,
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|quota/i;

const problemOf = (error: unknown, otherwise: Reason): Problem => {
  if (error instanceof Refusal) {
    return error.problem;
  }
  const detail = error instanceof Error ? error.message : String(error);
  return {
    reason: DISK_FULL.test(detail) ? 'diskFull' : otherwise,
    values: {detail},
  };
};

type QueryFn<Input, Result> = (
  input: Input,
  api: BaseQueryApi,
) => Promise<{data: Result} | {error: Problem}>;

export const running =
  <Input, Result>(
    useCase: UseCase<Input, Result>,
    otherwise: Reason,
  ): QueryFn<Input, Result> =>
  async (input, {extra}) => {
    try {
      const journal = await (extra as StoreServices).journal();
      // RTK Query takes undefined for a missing result.
      return {data: (await useCase(journal, input)) ?? (null as Result)};
    } catch (error) {
      return {error: problemOf(error, otherwise)};
    }
  };

interface Reading<Input, Result> {
  queryFn: QueryFn<Input, Result>;
  providesTags: typeof EVERYTHING;
}

/** For `build.query`. */
export const reading = <Input = void, Result = unknown>(
  useCase: UseCase<Input, Result>,
  otherwise: Reason = 'readFailed',
): Reading<Input, Result> => ({
  queryFn: running(useCase, otherwise),
  providesTags: EVERYTHING,
});

/** For `build.mutation`. */
export const writing = <Input = void, Result = unknown>(
  useCase: UseCase<Input, Result>,
): {queryFn: QueryFn<Input, Result>; invalidatesTags: typeof EVERYTHING} => ({
  queryFn: running(useCase, 'writeFailed'),
  invalidatesTags: EVERYTHING,
});

interface Paging<Input, Row>
  extends Reading<{queryArg: Input; pageParam: Cursor}, Page<Row>> {
  keepUnusedDataFor: number;
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam(last: Page<Row>): Cursor | null;
  };
}

// Going to and fro between lists then reads none again. A write drops the pages that are not in use.
const PAGES_KEPT_SECONDS = 60;

/** For `build.infiniteQuery`. */
export const paging = <Input, Row>(
  read: (journal: Journal, input: Input, cursor: Cursor) => Promise<Page<Row>>,
): Paging<Input, Row> => ({
  ...reading((journal, request: {queryArg: Input; pageParam: Cursor}) =>
    read(journal, request.queryArg, request.pageParam),
  ),
  keepUnusedDataFor: PAGES_KEPT_SECONDS,
  infiniteQueryOptions: {
    initialPageParam: FIRST_PAGE,
    getNextPageParam: last => last.next,
  },
});
