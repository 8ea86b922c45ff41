import {fileAt} from './browser-disk.web';
import {nameOf} from './file-store';

const download = (blob: Blob, name: string): void => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
};

export const shareFiles = async (
  paths: string[],
): Promise<'shared' | 'cancelled'> => {
  for (const path of paths) {
    download(await fileAt(path), nameOf(path));
  }
  return 'shared';
};

export const shareText = async (message: string): Promise<void> =>
  download(new Blob([message], {type: 'text/plain'}), 'entry.txt');

export const openPdf = async (
  path: string,
): Promise<'opened' | 'no-viewer'> => {
  const pdf = new Blob([await fileAt(path)], {type: 'application/pdf'});
  return window.open(URL.createObjectURL(pdf)) ? 'opened' : 'no-viewer';
};
