import type {ReactNode} from 'react';

import {useFormat} from '../context/language-provider';
import {PurseContext} from '../context/purse';
import {useStoreDispatch} from '../store/hooks';
import {usePurseQuery} from '../store/purse';
import {problemSeen} from '../store/session';
import LoadState from './load-state';
import ProblemNotice from './problem-notice';

interface Props {
  children: ReactNode;
}

/** Shows the app once the database is open, or says why it is not. */
const JournalGate = ({children}: Props) => {
  const {t} = useFormat();
  const purse = usePurseQuery();
  const dispatch = useStoreDispatch();
  const refetch = (): void => {
    dispatch(problemSeen());
    purse.refetch();
  };
  return purse.data ? (
    <PurseContext value={purse.data}>
      {children}
      <ProblemNotice />
    </PurseContext>
  ) : (
    <LoadState
      query={{error: purse.error, refetch}}
      failed={t('common.cannotOpen')}
    />
  );
};

export default JournalGate;
