import {memo, useState} from 'react';

import NoMatches from '../../../components/no-matches';
import PagedList from '../../../components/paged-list';
import {useMoneySearchRowsInfiniteQuery} from '../../../store/money';
import {moneyRows} from '../list/money-rows';

interface Props {
  search: string;
}

const ROWS = moneyRows('search-row');

const SearchRows = ({search}: Props) => {
  const pages = useMoneySearchRowsInfiniteQuery(search);
  const [answered, setAnswered] = useState(search);
  if (pages.currentData && answered !== search) {
    setAnswered(search);
  }
  // New results start a new list: at the top, and with only a screenful to draw at first.
  return (
    <PagedList {...ROWS} key={answered} pages={pages} empty={<NoMatches />} />
  );
};

export default memo(SearchRows);
