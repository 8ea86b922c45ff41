import {createMMKV} from 'react-native-mmkv';
import type {Storage} from 'redux-persist';
import {JOURNAL_FOLDER} from './journal-folder';

const mmkv = createMMKV({id: 'settings', path: JOURNAL_FOLDER});

export const settingsStorage: Storage = {
  getItem: async (key: string) => mmkv.getString(key) ?? null,
  setItem: async (key: string, value: string) => mmkv.set(key, value),
  removeItem: async (key: string) => mmkv.remove(key),
};
