import {useEffect} from 'react';

import {useGiveTimeBackMutation} from './timers.api';

/** The app may have been killed while a finished timer's form was open. */
export const useTimerRecovery = (): void => {
  const [giveTimeBack] = useGiveTimeBackMutation();
  useEffect(() => {
    giveTimeBack();
  }, [giveTimeBack]);
};
