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
  const {data: figures} = useMoneySearchFiguresQuery({search, today});
  const pages = useMoneySearchRowsInfiniteQuery(search);
  return (
    <PagedList
      {...ROWS}
      pages={pages}
      header={figures && <SearchSummary figures={figures} />}
      empty={<NoMatches />}
    />
  );
};

export default SearchResults;
