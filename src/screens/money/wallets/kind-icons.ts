import type {WalletKind} from '../../../domain/records';

export const KIND_ICONS: Record<WalletKind, string> = {
  account: 'bank-outline',
  savings: 'piggy-bank-outline',
  card: 'credit-card-outline',
  cash: 'cash',
};
