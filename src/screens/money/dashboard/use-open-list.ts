import {useNavigation} from '@react-navigation/native';

import type {Month} from '../../../domain/calendar';
import type {MoneyFilter} from '../../../domain/money-figures';

/** Opens the transactions behind a figure. */
export const useOpenList = (month: Month): ((filter?: MoneyFilter) => void) => {
  const navigation = useNavigation();
  return filter =>
    navigation.navigate('CategoryList', {category: 'money', month, filter});
};
