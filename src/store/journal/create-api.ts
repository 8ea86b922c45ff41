import {
  buildCreateApi,
  coreModule,
  reactHooksModule,
} from '@reduxjs/toolkit/query/react';
import {useDispatch, useSelector, useStore} from 'react-redux';

type Result = Record<string, unknown>;

const WATCHED = [
  'data',
  'currentData',
  'error',
  'isError',
  'isLoading',
  'isSuccess',
  'hasNextPage',
];

const sameAnswer = (before: Result, after: Result): boolean =>
  WATCHED.every(field => before[field] === after[field]);

const useAnswer = (select: (state: unknown) => Result): Result =>
  useSelector(select, sameAnswer);

/**
 * RTK Query's hooks render twice more for each read, only to say that it began and ended.
 * These render when a watched field changes, so others, such as `isFetching`, lag behind.
 */
export const createApi = buildCreateApi(
  coreModule(),
  reactHooksModule({
    hooks: {
      useDispatch,
      useStore,
      useSelector: useAnswer as typeof useSelector,
    },
  }),
);
