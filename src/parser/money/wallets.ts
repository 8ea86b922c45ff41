import type {Reading} from '../reading';
import type {Sentence} from '../text/token';
import {type Ends, isSource, mentionAt} from './wallet-mentions';

type WalletUse = Pick<Reading, 'wallet' | 'toWallet'>;

/** "Withdrew 50", "bancomat 70", "took 300 out", "got 50 from the bank". */
const isWithdrawal = ({tokens, has}: Sentence, {target}: Ends): boolean =>
  tokens.some(({is}) => is.transfer === 'withdraw') ||
  (!has.transfer &&
    (!target || target.is.wallet === 'cash') &&
    !!(has.take ?? has.dispenser));

const withdrawal = ({source, target}: Ends): WalletUse => {
  const isDrawnOn =
    source &&
    source.is.wallet !== 'cash' &&
    (source.is.walletId || isSource(source));
  return {
    wallet: isDrawnOn ? mentionAt(source) : null,
    toWallet:
      target && (target.is.walletId ?? target.is.wallet === 'savings')
        ? mentionAt(target)
        : {kind: 'cash'},
  };
};

export const walletsUsed = (
  sentence: Sentence,
  ends: Ends,
  isTransfer: boolean,
): WalletUse => {
  const {source, target} = ends;
  if (!isTransfer) {
    return {wallet: mentionAt(source ?? target), toWallet: null};
  }
  return isWithdrawal(sentence, ends)
    ? withdrawal(ends)
    : {wallet: mentionAt(source), toWallet: mentionAt(target)};
};
