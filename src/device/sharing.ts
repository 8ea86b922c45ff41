import {Share} from 'react-native';
import NativeDocuments from '../../specs/NativeDocuments';
import {journalPath} from './journal-path';

/**
 * The files go out under the names they have here, and must stay in place
 * afterwards: the receiving app reads them later. Android never reports a cancel.
 */
export const shareFiles = async (
  paths: string[],
): Promise<'shared' | 'cancelled'> =>
  (await NativeDocuments.share(paths.map(path => journalPath(path))))
    ? 'shared'
    : 'cancelled';

export const shareText = async (message: string): Promise<void> => {
  await Share.share({message});
};

/** The path must end in `.pdf`, which is how the viewers know its type. */
export const openPdf = async (path: string): Promise<'opened' | 'no-viewer'> =>
  (await NativeDocuments.openPdf(journalPath(path))) ? 'opened' : 'no-viewer';
