import {useEffect, useState} from 'react';

import {afterPaint} from '../device/after-paint';

/** Follows `value` a frame behind, for work that need not hold up the answer to a tap. */
export const useAfterPaint = <Value>(value: Value, atFirst: Value): Value => {
  const [painted, setPainted] = useState(atFirst);
  useEffect(
    () => (value === painted ? undefined : afterPaint(() => setPainted(value))),
    [value, painted],
  );
  return painted;
};
