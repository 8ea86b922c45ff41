export {
  useFileUriQuery,
  useKeepPickedFileMutation,
  useSweepFilesMutation,
} from './attachments.api';
