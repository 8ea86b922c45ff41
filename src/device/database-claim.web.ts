import {Refusal} from '../domain/refusal';

// After a reload, the page before may hold the lock for a moment longer.
const PATIENCE_MS = 2000;

let claimed = false;

/** Only one browser tab can have the database open. The lock lasts as long as the page. */
export const claimDatabase = async (): Promise<void> => {
  claimed ||= await new Promise<boolean>(resolve => {
    navigator.locks
      .request('journal', {signal: AbortSignal.timeout(PATIENCE_MS)}, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
  if (!claimed) {
    throw new Refusal('openElsewhere');
  }
};
