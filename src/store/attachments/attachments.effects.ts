import {ATTACHMENTS_FOLDER} from '../../device/file-store';
import {newId} from '../../device/new-id';
import type {PickedFile} from '../../device/picked-file';
import {MAX_NAME_LENGTH} from '../../domain/limits';
import type {StoredFile} from '../../domain/records';
import type {Journal} from '../journal';

// PDF viewers go by the extension. Image decoders go by the bytes, but iOS wants one all the same.
const EXTENSIONS = {image: 'jpg', pdf: 'pdf'};

export const newAttachmentPath = (kind: StoredFile['kind']): string =>
  `${ATTACHMENTS_FOLDER}/${newId()}.${EXTENSIONS[kind]}`;

/** Moves a picked file among the attachments. It has no record until its form is saved. */
export const keepPickedFile = async (
  journal: Journal,
  {kind, path, name, sizeBytes}: PickedFile & Pick<StoredFile, 'kind'>,
): Promise<StoredFile> => {
  const localUri = newAttachmentPath(kind);
  await journal.files.move(path, localUri);
  return {kind, localUri, fileName: name.slice(-MAX_NAME_LENGTH), sizeBytes};
};

/**
 * Deletes the files that no record names: of those given, or of all.
 * It fails quietly, since nothing is lost and the next launch tries again.
 */
export const sweepFiles = async (
  journal: Journal,
  {among}: {among?: string[]},
): Promise<void> => {
  try {
    const paths = among ?? (await journal.files.list(ATTACHMENTS_FOLDER));
    if (paths.length > 0) {
      await journal.files.remove(
        await journal.read(tables => tables.attachments.unnamed(paths)),
      );
    }
  } catch {}
};
