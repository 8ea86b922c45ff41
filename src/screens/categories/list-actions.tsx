import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import IconAction from '../../components/icon-action';
import {useFormat} from '../../context/language-provider';
import type {Day} from '../../domain/calendar';
import type {Category} from '../../domain/categories';
import type {ListScope} from './use-list-scope';

interface Props extends Pick<ListScope, 'setTyped'> {
  category: Category;
  searching: boolean;
  addOn?: Day | null;
}

const ListActions = ({category, searching, setTyped, addOn}: Props) => {
  const {t} = useFormat();
  const navigation = useNavigation();
  const blank = {category, ...(addOn && {date: addOn})};
  return (
    <>
      <IconAction
        icon="magnify"
        label={t('common.search')}
        onPress={() => setTyped(searching ? null : '')}
        testID="category-search"
      />
      <IconAction
        icon="plus"
        label={t('common.add')}
        onPress={() => navigation.navigate('Editor', {blank})}
        testID="category-add"
      />
    </>
  );
};

export default memo(ListActions);
