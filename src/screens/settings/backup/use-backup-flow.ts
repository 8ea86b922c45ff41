import {useState} from 'react';

import {useOnce} from '../../../components/use-once';
import {baseCurrencyOf} from '../../../domain/backup/defaults';
import {type Inspected, type Progress, useBackup} from '../../../store/backup';

export interface Outcome {
  of: 'export' | 'import';
  missingFiles: number;
  zipTooLarge?: boolean;
}

export interface BackupFlow {
  progress: Progress | null;
  /** The backup that waits to be confirmed. */
  inspected: Inspected | null;
  /** Null until the backup or the user has told it. */
  baseCurrency: string | null;
  outcome: Outcome | null;
  share(): void;
  pick(): void;
  chooseBase(currency: string): void;
  confirm(): void;
  cancel(): void;
}

export const useBackupFlow = (): BackupFlow => {
  const {progress, share, pick, restore, drop} = useBackup();
  const [inspected, setInspected] = useState<Inspected | null>(null);
  const [baseCurrency, chooseBase] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const alone = useOnce(async (step: () => Promise<void>) => {
    setOutcome(null);
    await step();
  });

  return {
    progress,
    inspected,
    baseCurrency,
    outcome,
    chooseBase,
    share: () =>
      alone(async () => {
        const exported = await share();
        setOutcome(exported && {of: 'export', ...exported});
      }),
    pick: () =>
      alone(async () => {
        const picked = await pick();
        chooseBase(picked && baseCurrencyOf(picked.backup));
        setInspected(picked);
      }),
    confirm: () =>
      alone(async () => {
        if (inspected && baseCurrency) {
          const restored = await restore(inspected, baseCurrency);
          setInspected(null);
          setOutcome(restored && {of: 'import', ...restored});
        }
      }),
    cancel: () =>
      alone(async () => {
        if (inspected) {
          drop(inspected);
          setInspected(null);
        }
      }),
  };
};
