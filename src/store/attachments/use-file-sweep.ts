import {useEffect} from 'react';

import {useSweepFilesMutation} from './attachments.api';

/** At launch, deletes what a form left behind when the app was killed. */
export const useFileSweep = (): void => {
  const [sweepFiles] = useSweepFilesMutation();
  useEffect(() => {
    sweepFiles({});
  }, [sweepFiles]);
};
