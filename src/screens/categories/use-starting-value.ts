import {useEffect} from 'react';
import {useFormContext} from 'react-hook-form';

import type {Draft} from '../../domain/draft';

type Named = 'targetKind' | 'measure' | 'measureUnit';

/** Gives an empty field a value without counting that as an edit. */
export const useStartingValue = (name: Named, value: Draft[Named]): void => {
  const {getValues, resetField} = useFormContext<Draft>();
  useEffect(() => {
    if (getValues(name) === null) {
      resetField(name, {defaultValue: value});
    }
  }, [getValues, resetField, name, value]);
};
