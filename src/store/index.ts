import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';

import {openDriver} from '../database/op-sqlite-driver';
import {files} from '../device/files';
import {settingsStorage} from '../device/settings-storage';
import {type Journal, journalApi, type StoreServices} from './journal';
import {openJournal} from './journal/journal.effects';
import {sessionSlice} from './session';
import {settingsSlice} from './settings';

const reducer = combineReducers({
  settings: persistReducer(
    {key: 'settings', version: 1, storage: settingsStorage, timeout: 0},
    settingsSlice.reducer,
  ),
  session: sessionSlice.reducer,
  [journalApi.reducerPath]: journalApi.reducer,
});

export type AppState = ReturnType<typeof reducer>;

// The return type is left to inference, as it is what the typed hooks are made from.
export const createAppStore = () => {
  let opening: Promise<Journal> | null = null;
  const open = async (): Promise<Journal> => {
    try {
      const {language} = store.getState().settings;
      return await openJournal(await openDriver(), files, language);
    } catch (error) {
      opening = null;
      throw error;
    }
  };
  const services: StoreServices = {journal: () => (opening ??= open())};

  const store = configureStore({
    reducer,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        // Sums are BigInt, and only the settings are ever serialised.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(journalApi.middleware),
    // The default waits for the next frame before it tells the screens.
    enhancers: defaults => defaults({autoBatch: {type: 'tick'}}),
  });
  return {store, persistor: persistStore(store)};
};

export type AppStore = ReturnType<typeof createAppStore>['store'];
