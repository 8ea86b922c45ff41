import {useWatch} from 'react-hook-form';

import {useEditedRef} from '../../../components/use-edited-ref';
import {useFormat} from '../../../context/language-provider';
import type {Day} from '../../../domain/calendar';
import type {SessionPlace} from '../../../domain/workouts';

/** Where the form's session stands among the others, which decides what "last time" was. */
export const useSessionPlace = (): SessionPlace => {
  const {today} = useFormat();
  const date: Day | null = useWatch({name: 'date'});
  const [editedId = null] = Object.values<string>(useEditedRef() ?? {});
  return {date: date ?? today, editedId};
};
