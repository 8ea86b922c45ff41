import {useEffect} from 'react';

import {useFormat} from '../../context/language-provider';
import {usePrefetch} from '../../store/chat';

const AFTER_LAUNCH_MS = 300;

/** The parser builds its lexicon on first use, which should not be the first keystroke. */
export const useWarmParser = (): void => {
  const {t, language} = useFormat();
  const preview = usePrefetch('preview');
  useEffect(() => {
    const timer = setTimeout(
      () => preview({text: t('money.example'), language}),
      AFTER_LAUNCH_MS,
    );
    return () => clearTimeout(timer);
  }, [preview, t, language]);
};
