import {useRef} from 'react';
import {useFormContext} from 'react-hook-form';

import type {Draft} from '../../domain/draft';
import type {TargetKind} from '../../domain/records';

/** Progress means nothing in another unit, so each kind of target keeps its own while the form is open. */
export const useProgressByKind = (
  kind: TargetKind,
): ((chosen: TargetKind) => void) => {
  const {getValues, setValue, clearErrors} = useFormContext<Draft>();
  const kept = useRef<Partial<Record<TargetKind, number | null>>>({});
  return chosen => {
    kept.current[kind] = getValues('progress');
    setValue('progress', kept.current[chosen] ?? null);
    clearErrors();
  };
};
