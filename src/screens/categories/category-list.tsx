import type {ReactNode} from 'react';

import EmptyState from '../../components/empty-state';
import MonthPicker from '../../components/month-picker';
import NoMatches from '../../components/no-matches';
import OverflowMenu, {type MenuAction} from '../../components/overflow-menu';
import PagedList, {type PagedListProps} from '../../components/paged-list';
import ReadAhead from '../../components/read-ahead';
import Screen from '../../components/screen';
import SearchField from '../../components/search-field';
import {useFormat} from '../../context/language-provider';
import {type Day, firstDayOf, monthOf} from '../../domain/calendar';
import type {Category} from '../../domain/categories';
import {CATEGORY_ICONS} from '../../themes/icons';
import {useJournalTheme} from '../../themes/theme';
import ListActions from './list-actions';
import {MONTH_READS} from './month-reads';
import type {ListScope} from './use-list-scope';

export interface CategoryListProps<Row>
  extends Omit<PagedListProps<Row>, 'header' | 'empty'> {
  category: Category;
  scope: ListScope;
  /** The month's summary and filters. It gives way to a search. */
  summary?: ReactNode;
  emptyTitle: string;
  /** A sentence that the chat would file here. */
  example: string;
  menu?: MenuAction[];
  /** The date that + starts from. Without it, today, or the first day of a past month on show. */
  addOn?: Day | null;
}

/** The frame that the seven lists share. */
const CategoryList = <Row,>({
  category,
  scope,
  summary,
  emptyTitle,
  example,
  menu,
  addOn,
  ...list
}: CategoryListProps<Row>) => {
  const {t, today} = useFormat();
  const {accents} = useJournalTheme();
  const past = scope.month < monthOf(today) && scope.typed === null;
  return (
    <Screen
      title={t(`common.categories.${category}`)}
      actions={
        <>
          <ListActions
            category={category}
            searching={scope.typed !== null}
            setTyped={scope.setTyped}
            addOn={addOn ?? (past ? firstDayOf(scope.month) : null)}
          />
          {menu && <OverflowMenu actions={menu} />}
        </>
      }>
      {scope.typed === null ? (
        <MonthPicker
          month={scope.month}
          onChange={scope.setMonth}
          testPrefix="list-month"
        />
      ) : (
        <SearchField
          value={scope.typed}
          onChange={scope.setTyped}
          onClose={() => scope.setTyped(null)}
          testID="category-search-input"
        />
      )}
      <PagedList
        {...list}
        header={scope.search ? null : <>{summary}</>}
        empty={
          scope.search ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={CATEGORY_ICONS[category]}
              accent={accents[category]}
              title={emptyTitle}
              hint={t('common.trySaying', {sentence: example})}
            />
          )
        }
      />
      <ReadAhead
        month={scope.month}
        around={1}
        useReads={MONTH_READS[category]}
      />
    </Screen>
  );
};

export default CategoryList;
