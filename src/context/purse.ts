import {createContext} from 'react';

import type {Purse} from '../domain/wallet-choice';
import {useProvided} from './use-provided';

export const PurseContext = createContext<Purse | null>(null);

/** The wallets and the base currency, which are read before any screen shows. */
export const usePurse = (): Purse => useProvided(PurseContext);
