import type {Tables} from '../../database/repository';
import {newId} from '../../device/new-id';
import type {Draft, Filed} from '../../domain/draft';
import {checkAmount} from '../../domain/inputs';
import type {Transaction} from '../../domain/records';
import {Refusal} from '../../domain/refusal';

const validAmount = (cents: number | null): number => {
  const checked = checkAmount(BigInt(cents ?? 0));
  if ('problem' in checked) {
    throw new Refusal(checked.problem.reason);
  }
  return checked.value;
};

const transferOf = async (
  tables: Tables,
  draft: Draft,
  currency: string,
): Promise<Pick<Transaction, 'toWalletId' | 'toAmountCents'>> => {
  if (draft.toWalletId === null || draft.toWalletId === draft.walletId) {
    throw new Refusal('sameWallet');
  }
  const target = await tables.wallets.need(draft.toWalletId);
  if (target.currency === currency) {
    return {toWalletId: target.id, toAmountCents: null};
  }
  if (draft.toAmountCents === null) {
    throw new Refusal('receivedRequired');
  }
  return {
    toWalletId: target.id,
    toAmountCents: validAmount(draft.toAmountCents),
  };
};

const writeAttachments = async (
  tables: Tables,
  {attachments: before}: Filed,
  {attachments: after}: Draft,
  transactionId: string,
): Promise<void> => {
  for (const {id, localUri} of before) {
    if (!after.some(file => file.localUri === localUri)) {
      await tables.attachments.remove(id);
    }
  }
  const addedAt = new Date().toISOString();
  await tables.attachments.saveAll(
    after
      .filter(file => !before.some(({localUri}) => localUri === file.localUri))
      .map(file => ({...file, id: newId(), transactionId, addedAt})),
  );
};

export interface Link {
  id: string;
  entryId: string;
}

export const writeTransaction = async (
  tables: Tables,
  before: Filed,
  draft: Draft,
  link: Link,
): Promise<void> => {
  const old = before.transaction;
  const wallet = await tables.wallets.need(draft.walletId ?? '');
  await tables.transactions.save({
    ...link,
    type: draft.type,
    amountCents: validAmount(draft.amountCents),
    walletId: wallet.id,
    // Mending a note must not revalue a past month at today's rate.
    rateToBase:
      old?.walletId === wallet.id ? old.rateToBase : wallet.rateToBase,
    date: draft.date,
    note: draft.text,
    subscriptionId: old?.subscriptionId ?? null,
    jobId: draft.type === 'income' ? draft.jobId : null,
    ...(draft.type === 'transfer'
      ? {
          ...(await transferOf(tables, draft, wallet.currency)),
          categoryName: 'other',
          subcategory: null,
        }
      : {
          toWalletId: null,
          toAmountCents: null,
          categoryName: draft.categoryName,
          subcategory: draft.subcategory,
        }),
  });
  await writeAttachments(tables, before, draft, link.id);
};

export const writeSession = async (
  tables: Tables,
  draft: Draft,
  link: Link,
): Promise<void> => {
  const {date, durationSec, distanceM, routineId, text: note} = draft;
  await tables.sessions.save({
    ...link,
    date,
    durationSec,
    distanceM,
    routineId,
    note,
  });
  await tables.sets.removeOfSession(link.id);
  await tables.sets.saveAll(
    draft.sets.map(({exerciseId, reps, weightKg}, order) => ({
      id: newId(),
      sessionId: link.id,
      order,
      exerciseId,
      reps,
      weightKg,
    })),
  );
};
