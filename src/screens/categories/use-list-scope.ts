import {useState} from 'react';

import {useFormat} from '../../context/language-provider';
import {type Month, monthOf} from '../../domain/calendar';

export interface ListScope {
  month: Month;
  setMonth(month: Month): void;
  /** Null while the search bar is closed. */
  typed: string | null;
  setTyped(text: string | null): void;
  /** Empty when not searching. A search looks in every month. */
  search: string;
}

export const useListScope = (firstMonth?: Month): ListScope => {
  const {today} = useFormat();
  const [month, setMonth] = useState(firstMonth ?? monthOf(today));
  const [typed, setTyped] = useState<string | null>(null);
  return {month, setMonth, typed, setTyped, search: typed?.trim() ?? ''};
};
