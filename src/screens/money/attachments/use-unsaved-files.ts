import {useEffect} from 'react';
import type {UseFormReturn} from 'react-hook-form';

import type {Draft} from '../../../domain/draft';
import {useSweepFilesMutation} from '../../../store/attachments';

/**
 * When the form closes, deletes the files that passed through it and were not saved.
 * The form calls this, not the field, which comes and goes with the category.
 */
export const useUnsavedFiles = ({watch}: UseFormReturn<Draft>): void => {
  const [sweepFiles] = useSweepFilesMutation();
  useEffect(() => {
    const seen = new Set<string>();
    const {unsubscribe} = watch(({attachments}, {name}) => {
      if (name === 'attachments') {
        attachments?.forEach(file => file?.localUri && seen.add(file.localUri));
      }
    });
    return () => {
      unsubscribe();
      if (seen.size > 0) {
        sweepFiles({among: [...seen]});
      }
    };
  }, [watch, sweepFiles]);
};
