import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {phoneLanguage} from '../../device/phone-language';
import {FIRST_CURRENCY} from '../../domain/currencies';
import type {Language} from '../../domain/language';
import type {Instant} from '../../domain/records';
import {purseApi} from '../purse';

export const APPEARANCES = ['light', 'dark', 'system'] as const;

export interface Settings {
  language: Language;
  appearance: (typeof APPEARANCES)[number];
  /** A copy, for before the database is open. The journal's own is the truth. */
  baseCurrency: string;
  lastExportAt: Instant | null;
  /** Whether the system's speech service, which may send audio to its maker, may be used. */
  onlineDictation: boolean;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): Settings => ({
    language: phoneLanguage(),
    appearance: 'system',
    baseCurrency: FIRST_CURRENCY,
    lastExportAt: null,
    onlineDictation: false,
  }),
  reducers: {
    settingsChanged: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder.addMatcher(
      purseApi.endpoints.purse.matchFulfilled,
      (state, {payload}) => {
        state.baseCurrency = payload.baseCurrency;
      },
    ),
});

export const {settingsChanged} = settingsSlice.actions;
