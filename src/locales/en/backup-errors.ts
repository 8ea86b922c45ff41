export default {
  backupEmpty: 'The file is empty.',
};
