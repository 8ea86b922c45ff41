import {useRef} from 'react';

/** Ignores calls made while an earlier one is under way, so that a double tap acts once. */
export const useOnce = <Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): ((...args: Args) => Promise<void>) => {
  const busy = useRef(false);
  return async (...args) => {
    if (busy.current) {
      return;
    }
    busy.current = true;
    try {
      await action(...args);
    } finally {
      busy.current = false;
    }
  };
};
