import type {WalletMention} from '../../domain/wallet-choice';
import {before, plays, type Sentence, type Token} from '../text/token';
import {isNoun} from './things';

/** The first token of each wallet that the money left or reached. */
export interface Ends {
  source?: Token;
  target?: Token;
}

const isWallet = (token: Token): boolean => plays(token, 'wallet', 'walletId');

/** Not "in a card", "mum's account" or "sul conto di mio figlio". */
const opensOwnWallet = (token: Token): boolean =>
  isWallet(token) &&
  !isWallet(token.prev) &&
  !(token.prev.is.article === 'indefinite' && token.prev.prev.is.in) &&
  !(token.prev.is.copula && token.prev.prev.is.person) &&
  !(token.next.is.of && plays(token.next.next, 'possessive', 'person'));

const leadAcross = (token: Token): Token =>
  before(token, 'article', 'possessive', 'about', 'of', 'toMe', 'bill');

/** The word that introduces a wallet: "into" in "into my holiday savings". */
export const leadOf = (token: Token): Token => {
  const lead = leadAcross(token);
  return isNoun(lead) && lead.prev.is.possessive && !lead.is.person
    ? leadAcross(lead)
    : lead;
};

export const isSource = (token: Token): boolean =>
  leadOf(token).is.from === true;

const isTarget = (token: Token): boolean => {
  const lead = leadOf(token);
  return (
    plays(lead, 'to', 'in', 'on') ||
    (lead.is.transfer === 'deposit' && token.is.wallet !== 'cash')
  );
};

export const endsAmong = ({tokens, has}: Sentence): Ends => {
  if (!(has.wallet ?? has.walletId)) {
    return {};
  }
  const mentions = tokens.filter(opensOwnWallet);
  const target = mentions.find(isTarget);
  return {
    source: mentions.find(isSource) ?? mentions.find(token => token !== target),
    target,
  };
};

/** Of words in a row, a wallet's own name says most, then "savings" in "savings account". */
export const mentionAt = (token: Token | undefined): WalletMention | null => {
  const row = token ? [token, token.next].filter(isWallet) : [];
  const id = row.find(it => it.is.walletId)?.is.walletId;
  const kind = (row.find(it => it.is.wallet !== 'account') ?? token)?.is.wallet;
  return id ? {id} : kind ? {kind} : null;
};
