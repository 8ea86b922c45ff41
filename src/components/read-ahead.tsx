import {useIsFocused} from '@react-navigation/native';
import {memo, useEffect, useState} from 'react';

import {useFormat} from '../context/language-provider';
import {afterPaint} from '../device/after-paint';
import {type Month, shiftMonth} from '../domain/calendar';
import type {MonthView} from '../store/lists';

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

/** Reads what the next tap is likely to show, once this screen is drawn and for as long as it is in sight. */
const ReadAhead = ({month, around, useReads}: Props) => {
  const wanted = useIsFocused() ? month : null;
  const [middle, setMiddle] = useState<Month | null>(null);
  useEffect(() => afterPaint(() => setMiddle(wanted)), [wanted]);
  return (
    middle &&
    Array.from({length: 2 * around + 1}, (_, at) =>
      shiftMonth(middle, at - around),
    ).map(near => <Reader key={near} month={near} useReads={useReads} />)
  );
};

export default memo(ReadAhead);
