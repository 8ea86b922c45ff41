export default {
  backupEmpty: 'The file is empty.',
  backupTooLarge:
    'A backup’s JSON file can be up to 100 MB, and this is larger.',
  backupNotText:
    'This file is neither a zip nor UTF-8 text. If it is a backup that you edited, save it again as UTF-8.',
  backupNotJson:
    'This file is not JSON, so it is not a backup. Pick the .json or .zip file of an export.',
  backupCutShort:
    'The backup is cut short or damaged: it is not valid JSON. Try another copy.',
  backupUnknown:
    'This JSON file names no version, so it is not a backup of the journal.',
  backupVersion:
    'The backup is version {{version}}, and this app reads only version 1.',
  backupMissing: 'The backup is incomplete: {{place}} is missing.',
  backupWrongValue:
    'The backup has a value of the wrong type or form: {{place}} cannot be {{value}}.',
  backupOverLimit: 'In the backup, {{place}} is past its limit of {{most}}.',
  backupDuplicate:
    'The backup has a duplicate id: {{value}} is used again at {{place}}.',
  backupDangling:
    'The backup has a broken reference: {{place}} points to {{value}}, which it does not hold.',
  backupLinkConflict:
    'The backup has a broken reference: {{place}} points to {{value}}, which cannot be linked with it.',
  backupTooManyFiles:
    'That is more than one backup. Pick one JSON file, one zip, or one of each.',
  backupUnreadable:
    'The file could not be read, and nothing was changed. ({{detail}})',
  zipDamaged: 'The zip is cut short or damaged. Try another copy.',
  zipUnsupported:
    'The zip has a password, or is in a form that the app cannot read. Use the zip as it was exported.',
  zipChecksum:
    'The zip is damaged: {{name}} fails its checksum. Try another copy.',
  zipUnsafePath:
    'The zip was refused: the path {{name}} leads outside its folder.',
  zipEntryTooLarge: 'In the zip, {{name}} is past the limit of {{most}} MB.',
  zipTooLarge:
    'The file is too large: a backup’s zip can be up to 2 GB, and its JSON file 100 MB.',
  zipWithoutBackup:
    'The zip holds no JSON file. Pick it together with the backup’s JSON file.',
  exportTooLarge:
    'Nothing was exported: the journal is past the 100 MB that a backup can hold. Delete or shorten the longest notes.',
  exportFailed: 'The backup could not be exported. ({{detail}})',
};
