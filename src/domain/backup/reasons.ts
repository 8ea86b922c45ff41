export type BackupReason = 'backupEmpty';
