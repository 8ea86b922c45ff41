/** A copy of what the user picked, in the scratch area. */
export interface PickedFile {
  path: string;
  /** As the user knows it. */
  name: string;
  sizeBytes: number;
}

export type PhotoSource = 'camera' | 'library';

export type PickRefusal = 'denied' | 'no-camera' | 'too-large';

/** The longer side of a photo once shrunk, in pixels: a receipt stays legible. */
export const PHOTO_SIDE = 2048;
export const PHOTO_QUALITY = 0.8;

/** On Android, react-native-fs seeks with a 32-bit offset. */
export const MAX_READABLE_BYTES = 2 ** 31 - 1;

/** A cancel gives null, or no files. Any other failure rejects. */
export interface Picker {
  photo(source: PhotoSource): Promise<PickedFile | PickRefusal | null>;
  pdf(): Promise<PickedFile | 'too-large' | null>;
  /** Of any type, since systems label JSON and zip files unreliably. */
  backupFiles(): Promise<PickedFile[] | 'too-large'>;
}
