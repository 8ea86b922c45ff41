import {mkdir, moveFile} from '@dr.pogodin/react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import NativeDocuments from '../../specs/NativeDocuments';
import {MAX_ATTACHMENT_BYTES} from '../domain/limits';
import {newScratchPath, SCRATCH_FOLDER} from './file-store';
import {files} from './files';
import {journalPath} from './journal-path';
import {
  MAX_READABLE_BYTES,
  PHOTO_QUALITY,
  PHOTO_SIDE,
  type PickedFile,
  type Picker,
} from './picked-file';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_SIDE,
  maxHeight: PHOTO_SIDE,
  quality: PHOTO_QUALITY,
  // Otherwise iOS can hand over HEIC bytes under a .jpg name.
  assetRepresentationMode: 'compatible',
};

const keepPhoto = async ({
  uri,
  fileName = 'photo.jpg',
}: Asset): Promise<PickedFile | 'too-large'> => {
  if (!uri) {
    throw new Error('The image picker gave no file.');
  }
  const path = newScratchPath();
  await mkdir(journalPath(SCRATCH_FOLDER));
  await moveFile(decodeURIComponent(uri), journalPath(path));
  const sizeBytes = await files.size(path);
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    await files.remove([path]);
    return 'too-large';
  }
  return {path, name: fileName, sizeBytes};
};

const pickDocuments = async (
  mimeType: string,
  multiple: boolean,
  maxBytes: number,
): Promise<PickedFile[] | 'too-large'> => {
  const folder = journalPath(SCRATCH_FOLDER);
  await mkdir(folder);
  try {
    const copies = await NativeDocuments.pick(
      mimeType,
      multiple,
      folder,
      maxBytes,
    );
    return copies.map(({copy, name, sizeBytes}) => ({
      path: `${SCRATCH_FOLDER}/${copy}`,
      name,
      sizeBytes,
    }));
  } catch (error) {
    if ((error as {code?: string}).code === 'too-large') {
      return 'too-large';
    }
    throw error;
  }
};

export const picker: Picker = {
  photo: async source => {
    // Without this, iOS shows a black viewfinder and reports nothing.
    if (source === 'camera' && !(await NativeDocuments.authorizeCamera())) {
      return 'denied';
    }
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const {assets, errorCode, errorMessage} = await launch(PHOTO_OPTIONS);
    switch (errorCode) {
      case undefined:
        return assets?.[0] ? keepPhoto(assets[0]) : null;
      case 'permission':
        return 'denied';
      case 'camera_unavailable':
        return 'no-camera';
      default:
        throw new Error(errorMessage ?? errorCode);
    }
  },

  pdf: async () => {
    const picked = await pickDocuments(
      'application/pdf',
      false,
      MAX_ATTACHMENT_BYTES,
    );
    return picked === 'too-large' ? picked : picked[0] ?? null;
  },

  backupFiles: () => pickDocuments('*/*', true, MAX_READABLE_BYTES),
};
