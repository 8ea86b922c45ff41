import {useEffect, useRef} from 'react';
import {useFormContext} from 'react-hook-form';

import {useFormat} from '../../context/language-provider';
import type {Draft} from '../../domain/draft';

/** Ticks the form's box when its figures come to the target, and unticks it when they fall short again. */
export const useDoneWhenReached = (reached: boolean): void => {
  const {today} = useFormat();
  const {getValues, setValue} = useFormContext<Draft>();
  const before = useRef({reached, doneOn: getValues('doneOn')});
  useEffect(() => {
    if (reached !== before.current.reached) {
      before.current.reached = reached;
      setValue('doneOn', reached ? before.current.doneOn ?? today : null, {
        shouldDirty: true,
      });
    }
  }, [reached, setValue, today]);
};
