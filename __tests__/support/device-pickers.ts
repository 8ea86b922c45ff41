import type {ImagePickerResponse} from 'react-native-image-picker';
import type {Spec} from '../../specs/NativeDocuments';
import {disk} from './device-fs';

// Stand-ins for react-native-image-picker and the app's documents module.
// Until a test says what the user picks, every picker is cancelled.

interface UserFile {
  name: string;
  content: Buffer;
}

let copies = 0;

const cancelled = async (): Promise<ImagePickerResponse> => ({didCancel: true});

export const fakeImagePicker = {
  launchCamera: jest.fn(cancelled),
  launchImageLibrary: jest.fn(cancelled),
};

export const fakeDocuments = {
  pick: jest.fn<ReturnType<Spec['pick']>, Parameters<Spec['pick']>>(
    async () => [],
  ),
  share: jest.fn(async (_paths: string[]): Promise<boolean> => true),
  openPdf: jest.fn(async (_path: string): Promise<boolean> => true),
  authorizeCamera: jest.fn(async (): Promise<boolean> => true),
} satisfies Spec;

export const userPicksPhoto = (
  launcher: keyof typeof fakeImagePicker,
  {name, content}: UserFile,
): void => {
  fakeImagePicker[launcher].mockImplementationOnce(async () => {
    const temporary = `/phone/tmp/${name}`;
    disk.files.set(temporary, content);
    return {assets: [{uri: `file://${encodeURI(temporary)}`, fileName: name}]};
  });
};

export const userPicksDocuments = (...picked: UserFile[]): void => {
  fakeDocuments.pick.mockImplementationOnce(
    async (_mimeType, _multiple, folder, maxBytes) => {
      if (!disk.folders.has(folder)) {
        throw new Error(`ENOENT: ${folder}`);
      }
      if (picked.some(({content}) => content.length > maxBytes)) {
        throw Object.assign(new Error('Too large'), {code: 'too-large'});
      }
      return picked.map(({name, content}) => {
        const copy = `copy-${++copies}`;
        disk.files.set(`${folder}/${copy}`, content);
        return {copy, name, sizeBytes: content.length};
      });
    },
  );
};
