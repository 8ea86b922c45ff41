import {files} from '../../src/device/files';
import type {PickedFile} from '../../src/device/picked-file';
import {picker} from '../../src/device/picker';
import {openPdf, shareFiles} from '../../src/device/sharing';
import {MAX_ATTACHMENT_BYTES} from '../../src/domain/limits';
import {disk, wipeDisk} from '../support/device-fs';
import {
  fakeDocuments,
  fakeImagePicker,
  userPicksDocuments,
  userPicksPhoto,
} from '../support/device-pickers';

const small = (name: string) => ({name, content: Buffer.from(name)});
const sized = (bytes: number) => ({name: 'big', content: Buffer.alloc(bytes)});

beforeEach(() => {
  wipeDisk();
  jest.clearAllMocks();
});

it('gives nothing when any picker is cancelled', async () => {
  expect(await picker.photo('camera')).toBeNull();
  expect(await picker.photo('library')).toBeNull();
  expect(await picker.pdf()).toBeNull();
  expect(await picker.backupFiles()).toEqual([]);
});

describe('a photo', () => {
  it('is shrunk, and taken out of the temporary folder', async () => {
    userPicksPhoto('launchImageLibrary', small('caffè 1.jpg'));
    const photo = (await picker.photo('library')) as PickedFile;

    expect(photo).toMatchObject({name: 'caffè 1.jpg', sizeBytes: 12});
    expect(photo.path).toMatch(/^scratch\/[\w-]+$/);
    expect(await files.size(photo.path)).toBe(12);
    expect(disk.files.size).toBe(1);
    expect(fakeImagePicker.launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({maxWidth: 2048, maxHeight: 2048, quality: 0.8}),
    );
  });

  it('is refused over the limit, leaving no file', async () => {
    userPicksPhoto('launchCamera', sized(MAX_ATTACHMENT_BYTES + 1));
    expect(await picker.photo('camera')).toBe('too-large');
    expect(disk.files.size).toBe(0);
  });

  it('does not open a camera that was denied', async () => {
    fakeDocuments.authorizeCamera.mockResolvedValueOnce(false);
    expect(await picker.photo('camera')).toBe('denied');
    expect(fakeImagePicker.launchCamera).not.toHaveBeenCalled();
  });

  it.each([
    ['permission', 'denied'],
    ['camera_unavailable', 'no-camera'],
  ] as const)('reports %s as %s', async (errorCode, refusal) => {
    fakeImagePicker.launchCamera.mockResolvedValueOnce({errorCode});
    expect(await picker.photo('camera')).toBe(refusal);
  });

  it('does not take another failure for a cancel', async () => {
    fakeImagePicker.launchCamera.mockResolvedValueOnce({errorCode: 'others'});
    await expect(picker.photo('camera')).rejects.toThrow('others');
  });
});

describe('documents', () => {
  it('takes a PDF at the limit, and refuses one byte more', async () => {
    userPicksDocuments(sized(MAX_ATTACHMENT_BYTES));
    expect(await picker.pdf()).toMatchObject({sizeBytes: MAX_ATTACHMENT_BYTES});
    userPicksDocuments(sized(MAX_ATTACHMENT_BYTES + 1));
    expect(await picker.pdf()).toBe('too-large');
  });

  it('takes the files of a backup together, whatever their type', async () => {
    userPicksDocuments(small('journal.json'), small('journal.zip'));
    const picked = (await picker.backupFiles()) as PickedFile[];

    expect(picked.map(file => file.name)).toEqual([
      'journal.json',
      'journal.zip',
    ]);
    expect(await files.list('scratch')).toEqual(picked.map(file => file.path));
    expect(fakeDocuments.pick.mock.calls[0]?.slice(0, 2)).toEqual([
      '*/*',
      true,
    ]);
  });

  it('passes on a failed copy', async () => {
    fakeDocuments.pick.mockRejectedValueOnce(new Error('No space left'));
    await expect(picker.pdf()).rejects.toThrow('No space left');
  });

  it('shares by absolute path, and reports a dismissed sheet', async () => {
    expect(await shareFiles(['scratch/a.json'])).toBe('shared');
    expect(fakeDocuments.share).toHaveBeenCalledWith([
      `${disk.documents}/journal/scratch/a.json`,
    ]);
    fakeDocuments.share.mockResolvedValueOnce(false);
    expect(await shareFiles(['scratch/a.json'])).toBe('cancelled');
  });

  it('reports a phone with no PDF viewer', async () => {
    fakeDocuments.openPdf.mockResolvedValueOnce(false);
    expect(await openPdf('attachments/a.pdf')).toBe('no-viewer');
  });
});
