import {createInstance, type i18n} from 'i18next';

import type {Language} from '../domain/language';
import en from './en';
import it from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const createTranslator = (language: Language): i18n => {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: {en: {translation: en}, it: {translation: it}},
    initAsync: false,
    // Nothing here is HTML.
    interpolation: {escapeValue: false},
  });
  return translator;
};
