import type english from '../en/backup-errors';

export default {
  backupEmpty: 'Il file è vuoto.',
} satisfies typeof english;
