import type {Category} from '../categories';
import {Refusal} from '../refusal';
import {placeOf} from './format';
import {quote} from './quote';
import {dangling} from './references';
import type {Backup} from './shapes';

/** A job does not point back at its entry. */
type Linked = {id: string; entryId?: string | null};

const byId = <Item extends {id: string}>(items: Item[]): Map<string, Item> =>
  new Map(items.map(item => [item.id, item]));

const conflict = (place: string, key: string): Refusal =>
  new Refusal('backupLinkConflict', {place, value: quote(key)});

/** Makes each entry and its record point at each other, where only one of them does. */
export const joinLinks = (backup: Backup): void => {
  const entries = byId(backup.entries);
  for (const [table, category] of [
    ['transactions', 'money'],
    ['sessions', 'training'],
  ] as const) {
    backup[table].forEach(({id, entryId}, index) => {
      const entry = entries.get(entryId ?? '');
      if (
        entry &&
        (entry.category !== category || (entry.linkedId ??= id) !== id)
      ) {
        throw conflict(placeOf(table, index, 'entryId'), entry.id);
      }
    });
  }

  const records: Partial<Record<Category, Map<string, Linked>>> = {
    money: byId(backup.transactions),
    training: byId(backup.sessions),
    work: byId(backup.jobs),
  };
  backup.entries.forEach(({id, category, status, linkedId}, index) => {
    if (linkedId === null) {
      return;
    }
    const record = records[category]?.get(linkedId);
    if (!record) {
      throw dangling(placeOf('entries', index, 'linkedId'), linkedId);
    }
    if (record.entryId === null) {
      record.entryId = id;
    }
    if (status === 'pending' || (record.entryId ?? id) !== id) {
      throw conflict(placeOf('entries', index, 'linkedId'), linkedId);
    }
  });
};
