import {toBase} from '../../../domain/money';
import {groupName, subcategoryName} from '../../../domain/money-groups';
import type {Transaction} from '../../../domain/records';
import {type Purse, walletById} from '../../../domain/wallet-choice';
import type {Format} from '../../../locales/format';
import {groupIcon} from '../group-icons';

interface Description {
  icon: string;
  title: string;
  detail: string;
  /** In the wallet's currency. */
  figure: string;
  /** What a transfer became, or what a foreign amount counts for in the totals. */
  converted: string | null;
}

export const describeTransaction = (
  transaction: Transaction,
  {t, language, money, signed}: Format,
  purse: Purse,
): Description => {
  const {type, amountCents, toAmountCents, categoryName, subcategory} =
    transaction;
  const note = transaction.note.trim();
  const from = walletById(purse, transaction.walletId);
  const to = walletById(purse, transaction.toWalletId);
  const currency = from?.currency ?? purse.baseCurrency;
  const figure = signed(amountCents, currency, type);
  if (to) {
    return {
      figure,
      icon: 'swap-horizontal',
      title: note || t('common.types.transfer'),
      detail: `${from?.name} → ${to.name}`,
      converted: toAmountCents
        ? `→ ${money(toAmountCents, to.currency)}`
        : null,
    };
  }
  const group = groupName(categoryName, language);
  const [title = group, purpose] = [
    note,
    subcategory && subcategoryName(subcategory, language),
    group,
  ].flatMap(words => words || []);
  return {
    figure,
    title,
    icon: groupIcon(categoryName),
    detail: [purpose, purse.wallets.length > 1 && from?.name]
      .filter(Boolean)
      .join(' · '),
    converted:
      currency === purse.baseCurrency
        ? null
        : signed(
            toBase(amountCents, transaction.rateToBase),
            purse.baseCurrency,
            type,
          ),
  };
};
