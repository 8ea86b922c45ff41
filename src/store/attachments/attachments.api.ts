import {journalApi, running} from '../journal';
import {keepPickedFile, sweepFiles} from './attachments.effects';
import {readFileUri} from './attachments.reads';

// None of these changes a record, so none refreshes the screens.
export const {
  useFileUriQuery,
  useKeepPickedFileMutation,
  useSweepFilesMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    fileUri: build.query({queryFn: running(readFileUri, 'readFailed')}),
    keepPickedFile: build.mutation({
      queryFn: running(keepPickedFile, 'writeFailed'),
    }),
    sweepFiles: build.mutation({queryFn: running(sweepFiles, 'writeFailed')}),
  }),
});
