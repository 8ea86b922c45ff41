import {createContext, type ReactNode, useMemo} from 'react';

import {createTranslator} from '../locales';
import {createFormat, type Format} from '../locales/format';
import {useStoreSelector} from '../store/hooks';
import {useProvided} from './use-provided';

interface Props {
  children: ReactNode;
}

const FormatContext = createContext<Format | null>(null);

/** Translations, today's date, and every value as the user reads it. */
export const useFormat = (): Format => useProvided(FormatContext);

const LanguageProvider = ({children}: Props) => {
  const language = useStoreSelector(state => state.settings.language);
  const today = useStoreSelector(state => state.session.today);
  const format = useMemo(
    () => createFormat(createTranslator(language).t, language, today),
    [language, today],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
};

export default LanguageProvider;
