export {
  useDeleteFiledMutation,
  useOpenDraftQuery,
  useRecategoriseMutation,
  useSaveDraftMutation,
} from './filing.api';
