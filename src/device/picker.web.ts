import {MAX_ATTACHMENT_BYTES} from '../domain/limits';
import {appendBlob} from './browser-disk.web';
import {newScratchPath} from './file-store';
import {
  MAX_READABLE_BYTES,
  PHOTO_QUALITY,
  PHOTO_SIDE,
  type PickedFile,
  type Picker,
} from './picked-file';

const choose = (attributes: Record<string, string>): Promise<File[]> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    Object.entries(attributes).forEach(([name, value]) =>
      input.setAttribute(name, value),
    );
    const finish = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

const shrink = async (photo: File): Promise<File> => {
  const image = await createImageBitmap(photo);
  const scale = Math.min(1, PHOTO_SIDE / Math.max(image.width, image.height));
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  // JPEG has no transparency, and would turn it black.
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_QUALITY,
  });
  return new File([jpeg], photo.name.replace(/(\.[^.]*)?$/, '.jpg'));
};

const keep = async (file: File): Promise<PickedFile> => {
  const path = newScratchPath();
  await appendBlob(path, file);
  return {path, name: file.name, sizeBytes: file.size};
};

const keepAttachment = async (file: File): Promise<PickedFile | 'too-large'> =>
  file.size > MAX_ATTACHMENT_BYTES ? 'too-large' : keep(file);

export const picker: Picker = {
  photo: async source => {
    const [photo] = await choose({
      accept: 'image/*',
      ...(source === 'camera' && {capture: 'environment'}),
    });
    return photo ? keepAttachment(await shrink(photo)) : null;
  },

  pdf: async () => {
    const [pdf] = await choose({accept: 'application/pdf'});
    return pdf ? keepAttachment(pdf) : null;
  },

  backupFiles: async () => {
    const chosen = await choose({multiple: ''});
    return chosen.some(file => file.size > MAX_READABLE_BYTES)
      ? 'too-large'
      : Promise.all(chosen.map(keep));
  },
};
