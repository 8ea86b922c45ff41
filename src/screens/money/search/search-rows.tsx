import NoMatches from '../../../components/no-matches';
import PagedList from '../../../components/paged-list';
import {useMoneySearchRowsInfiniteQuery} from '../../../store/money';
import {moneyRows} from '../list/money-rows';

interface Props {
  search: string;
}

const ROWS = moneyRows('search-row');

const SearchRows = ({search}: Props) => (
  <PagedList
    {...ROWS}
    pages={useMoneySearchRowsInfiniteQuery(search)}
    empty={<NoMatches />}
  />
);

export default SearchRows;
