import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type CopiedDocument = {
  /** The name of the copy, inside the folder that was given. */
  copy: string;
  name: string;
  sizeBytes: number;
};

/** Paths are absolute and have no scheme. */
export interface Spec extends TurboModule {
  /**
   * Copies what the user picks into `folder`; a cancel gives no documents.
   * Rejects with the code `too-large` when a file passes `maxBytes`.
   */
  pick(
    mimeType: string,
    multiple: boolean,
    folder: string,
    maxBytes: number,
  ): Promise<CopiedDocument[]>;
  /** False when the sheet is known to have been dismissed. */
  share(paths: string[]): Promise<boolean>;
  /** False when the phone has no viewer. */
  openPdf(path: string): Promise<boolean>;
  authorizeCamera(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDocuments');
