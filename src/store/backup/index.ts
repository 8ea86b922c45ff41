export type {Inspected} from './backup.inspect';
export {type Progress, useBackup} from './use-backup';
