import {useRoute} from '@react-navigation/native';

import type {FiledRef} from '../domain/draft';
import type {ScreenProps} from '../routes';

/** For a category's fields: what the Editor around them is editing. A blank form has none. */
export const useEditedRef = (): FiledRef | null => {
  const {params} = useRoute<ScreenProps<'Editor'>['route']>();
  return 'ref' in params ? params.ref : null;
};
