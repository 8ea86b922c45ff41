import type {ReactNode} from 'react';

import Heading from '../../components/heading';
import {useFormat} from '../../context/language-provider';
import type {EntryCategory, ListedEntry} from '../../domain/lists';
import {type EntryListView, useEntryListInfiniteQuery} from '../../store/lists';
import CategoryList, {type CategoryListProps} from './category-list';
import {NO_FILTER} from './month-reads';

type Frame = CategoryListProps<ListedEntry>;

interface Props
  extends Pick<Frame, 'scope' | 'summary' | 'renderRow' | 'listRef'> {
  category: EntryCategory;
  filter?: Pick<EntryListView, 'day' | 'starred' | 'healthKind'>;
  /** In place of the usual one, while a filter is on. */
  emptyTitle?: string;
  /** For the rows that run by day, whose section has no heading. */
  renderAboveDays?(row: ListedEntry, above: ListedEntry | undefined): ReactNode;
}

const keyOf = ({entry}: ListedEntry): string => entry.id;

/** The frame, filled with a category's entries section by section. */
const EntryList = ({filter, emptyTitle, renderAboveDays, ...frame}: Props) => {
  const {t, today} = useFormat();
  const {category, scope} = frame;
  const {month, search} = scope;
  const pages = useEntryListInfiniteQuery({
    category,
    month,
    today,
    search,
    ...NO_FILTER,
    ...filter,
  });
  const renderAbove: Frame['renderAbove'] = (row, above) => {
    const {section} = row;
    if (section === null || section === 'diary' || section === 'log') {
      return renderAboveDays?.(row, above);
    }
    return (
      section !== above?.section && (
        <Heading title={t(`lists.sections.${section}`)} />
      )
    );
  };
  return (
    <CategoryList
      {...frame}
      pages={pages}
      keyOf={keyOf}
      renderAbove={renderAbove}
      addOn={filter?.day}
      emptyTitle={emptyTitle ?? t(`lists.${category}.empty`)}
      example={t(`lists.${category}.example`)}
    />
  );
};

export default EntryList;
