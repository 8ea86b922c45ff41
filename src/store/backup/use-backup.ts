import {useState} from 'react';

import {type Pace, pacer} from '../../domain/backup/pace';
import {useStoreDispatch, useStoreSelector} from '../hooks';
import {problemSeen} from '../session';
import {settingsChanged} from '../settings';
import {backupApi} from './backup.api';
import type {Exported} from './backup.export';
import type {Inspected} from './backup.inspect';

export interface Progress {
  task: 'exporting' | 'checking' | 'importing';
  share: number;
}

/** Each gives null when it is cancelled or fails. ProblemNotice tells of a failure. */
export interface BackupActions {
  progress: Progress | null;
  share(): Promise<Exported | null>;
  pick(): Promise<Inspected | null>;
  restore(
    inspected: Inspected,
    baseCurrency: string,
  ): Promise<{missingFiles: number} | null>;
  drop(inspected: Inspected): void;
}

const {shareBackup, pickBackup, restoreBackup, dropBackup} =
  backupApi.endpoints;

// A backup can be a hundred megabytes, which the Redux store must not hold.
const UNTRACKED = {track: false};

export const useBackup = (): BackupActions => {
  const dispatch = useStoreDispatch();
  const language = useStoreSelector(state => state.settings.language);
  const [progress, setProgress] = useState<Progress | null>(null);

  const run = async <Result>(
    task: Progress['task'],
    start: (pace: Pace) => Promise<{data?: Result}>,
  ): Promise<Result | null> => {
    dispatch(problemSeen());
    const {data} = await start(pacer(share => setProgress({task, share})));
    setProgress(null);
    return data ?? null;
  };

  return {
    progress,
    share: async () => {
      const exported = await run('exporting', pace =>
        dispatch(shareBackup.initiate(pace, UNTRACKED)),
      );
      if (exported) {
        dispatch(settingsChanged({lastExportAt: exported.exportedAt}));
      }
      return exported;
    },
    pick: () =>
      run('checking', pace => dispatch(pickBackup.initiate(pace, UNTRACKED))),
    restore: (inspected, baseCurrency) =>
      run('importing', pace =>
        dispatch(
          restoreBackup.initiate(
            {inspected, baseCurrency, language, pace},
            UNTRACKED,
          ),
        ),
      ),
    drop: inspected => dispatch(dropBackup.initiate(inspected, UNTRACKED)),
  };
};
