import {ATTACHMENTS_FOLDER} from '../../device/file-store';
import type {Attachment} from '../../domain/records';
import {newAttachmentPath} from '../attachments/attachments.effects';
import type {Journal} from '../journal';
import type {Inspected} from './backup.inspect';

const OWN_PATH = new RegExp(`^${ATTACHMENTS_FOLDER}/[0-9a-f-]+(\\.\\w+)$`);

const isOwnPathLike = (path: string, model: string): boolean =>
  path.length === model.length &&
  OWN_PATH.exec(path)?.[1] === OWN_PATH.exec(model)?.[1];

/** Gives each attachment a path that the present journal does not use, or that has its very file. */
export const withPaths = async (
  journal: Journal,
  {backup, unpacked}: Inspected,
): Promise<{attachments: Attachment[]; missingFiles: number}> => {
  const onDisk = new Set(await journal.files.list(ATTACHMENTS_FOLDER));
  const before = await journal.read(tables => tables.attachments.list());
  const present = new Map(
    before.filter(it => onDisk.has(it.localUri)).map(it => [it.id, it]),
  );
  const taken = new Set([...onDisk, ...before.map(it => it.localUri)]);
  let missingFiles = 0;
  const attachments = backup.attachments.map(listed => {
    if (!unpacked.has(listed.id)) {
      const twin = present.get(listed.id);
      if (
        twin?.addedAt === listed.addedAt &&
        twin.sizeBytes === listed.sizeBytes
      ) {
        return {...listed, localUri: twin.localUri};
      }
      missingFiles++;
    }
    const fresh = newAttachmentPath(listed.kind);
    const keepsName =
      isOwnPathLike(listed.localUri, fresh) && !taken.has(listed.localUri);
    taken.add(listed.localUri);
    return keepsName ? listed : {...listed, localUri: fresh};
  });
  return {attachments, missingFiles};
};
