import NoMatches from '../../../components/no-matches';
import PagedList from '../../../components/paged-list';
import {useFormat} from '../../../context/language-provider';
import {
  useMoneySearchFiguresQuery,
  useMoneySearchRowsInfiniteQuery,
} from '../../../store/money';
import {moneyRows} from '../list/money-rows';
import SearchSummary from './search-summary';

interface Props {
  search: string;
}

const ROWS = moneyRows('search-row');

const SearchResults = ({search}: Props) => {
  const {today} = useFormat();
  // In this order the database adds up every match while the first rows are being drawn.
  const pages = useMoneySearchRowsInfiniteQuery(search);
  const {data, isError} = useMoneySearchFiguresQuery({search, today});
  return (
    <>
      {data && !isError && <SearchSummary figures={data} />}
      <PagedList {...ROWS} pages={pages} empty={<NoMatches />} />
    </>
  );
};

export default SearchResults;
