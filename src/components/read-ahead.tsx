import {useIsFocused} from '@react-navigation/native';
import {memo} from 'react';

import {useFormat} from '../context/language-provider';
import {type Month, shiftMonth} from '../domain/calendar';
import type {MonthView} from '../store/lists';
import {useAfterPaint} from './use-after-paint';

interface Props {
  month: Month;
  /** How many months to read on either side of it. */
  around: number;
  /** Asks just what the screen would ask for a month. It never changes. */
  useReads(view: MonthView): void;
}

const Reader = memo(({month, useReads}: Omit<Props, 'around'>) => {
  useReads({month, today: useFormat().today});
  return null;
});

const Readers = memo(({month, around, useReads}: Props) =>
  Array.from({length: 2 * around + 1}, (_, at) =>
    shiftMonth(month, at - around),
  ).map(near => <Reader key={near} month={near} useReads={useReads} />),
);

/** Reads what the next tap is likely to show, once this screen is drawn and for as long as it is in sight. */
const ReadAhead = ({month, ...reads}: Props) => {
  const middle = useAfterPaint(useIsFocused() ? month : null, null);
  return middle && <Readers {...reads} month={middle} />;
};

export default memo(ReadAhead);
