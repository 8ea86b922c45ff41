import type {ComponentType} from 'react';

import type {Month} from '../../domain/calendar';
import type {SharedDetail} from '../../domain/draft';
import type {MoneyFilter} from '../../domain/money-figures';

export interface ListProps {
  month?: Month;
  filter?: MoneyFilter;
}

export interface Tile {
  /** The rows that the list shows for the current month. */
  count: number;
  /** The one line that matters. */
  line: string;
}

/** All that the tiles, the lists and the Entry Editor know of a category. */
export interface CategoryView {
  List: ComponentType<ListProps>;
  /** The form's fields, inside a react-hook-form whose values are a Draft. */
  Fields: ComponentType;
  /** The shared details that Fields shows. The editor adds any other that has a value. */
  shows: SharedDetail[];
  useTile(): Tile | undefined;
}
