import {
  type Action,
  createSlice,
  isRejectedWithValue,
  type PayloadAction,
} from '@reduxjs/toolkit';

import {type Day, today} from '../../domain/calendar';
import type {Problem} from '../../domain/refusal';
import {journalApi} from '../journal';

interface SessionState {
  today: Day;
  /** The last read or write that failed, until the user closes it or tries again. */
  problem: Problem | null;
  /** The open dialogs, the uppermost first. */
  sheets: string[];
}

const isNewAttempt = ({type}: Action): boolean =>
  type === `${journalApi.reducerPath}/executeMutation/pending`;

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({
    today: today(),
    problem: null,
    sheets: [],
  }),
  reducers: {
    dayChanged: (state, {payload}: PayloadAction<Day>) => {
      state.today = payload;
    },
    problemMet: (state, {payload}: PayloadAction<Problem>) => {
      state.problem = payload;
    },
    problemSeen: state => {
      state.problem = null;
    },
    sheetOpened: (state, {payload}: PayloadAction<string>) => {
      state.sheets.unshift(payload);
    },
    sheetClosed: (state, {payload}: PayloadAction<string>) => {
      state.sheets = state.sheets.filter(id => id !== payload);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isRejectedWithValue, (state, {payload}) => {
        state.problem = payload as Problem;
      })
      .addMatcher(isNewAttempt, state => {
        state.problem = null;
      }),
});

export const {dayChanged, problemMet, problemSeen, sheetClosed, sheetOpened} =
  sessionSlice.actions;
