import {useState} from 'react';

import {usePurse} from '../../../context/purse';
import {walletsInUse} from '../../../domain/wallet-choice';
import ExistingWalletAnswer from './existing-wallet-answer';
import NewWalletAnswer from './new-wallet-answer';
import type {QuestionProps} from './question-props';

/** An amount is never booked in another currency than its own. */
const WalletQuestion = ({entry}: QuestionProps) => {
  const purse = usePurse();
  const currency = entry.currency ?? purse.baseCurrency;
  const held = walletsInUse(purse).some(wallet => wallet.currency === currency);
  const [creating, setCreating] = useState(true);
  return creating && !held ? (
    <NewWalletAnswer
      entry={entry}
      currency={currency}
      onOtherwise={() => setCreating(false)}
    />
  ) : (
    <ExistingWalletAnswer
      entry={entry}
      currency={currency}
      onOtherwise={held ? undefined : () => setCreating(true)}
    />
  );
};

export default WalletQuestion;
