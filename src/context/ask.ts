import {createContext} from 'react';

import {useProvided} from './use-provided';

export interface Choice<Value> {
  value: Value;
  label: string;
  destructive?: boolean;
  testID?: string;
}

export interface Asking<Value> {
  title: string;
  message?: string;
  choices: Choice<Value>[];
  /** In place of "Cancel". */
  cancelLabel?: string;
}

/** Shows a dialog and gives the choice made, or null if it is cancelled. */
export type Ask = <const Value>(asking: Asking<Value>) => Promise<Value | null>;

export const AskContext = createContext<Ask | null>(null);

export const useAsk = (): Ask => useProvided(AskContext);
