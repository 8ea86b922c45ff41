import {useEffect} from 'react';
import {AppState} from 'react-native';

import {today} from '../../domain/calendar';
import {useStoreDispatch} from '../hooks';
import {dayChanged} from './session.slice';

// Looking often also catches a change of clock or time zone, which a timer set for midnight would miss.
const LOOK_EVERY_MS = 10_000;

/** Keeps today's date current, and calls back at launch, in the foreground and after midnight. */
export const useCalendar = (catchUp: () => void): void => {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    let known = today();
    const wake = (): void => {
      known = today();
      dispatch(dayChanged(known));
      catchUp();
    };
    wake();
    const watch = setInterval(() => known !== today() && wake(), LOOK_EVERY_MS);
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && wake(),
    );
    return () => {
      clearInterval(watch);
      foreground.remove();
    };
  }, [dispatch, catchUp]);
};
