import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';

/** The absolute form of a path inside the journal's folder, or of that folder. */
export const journalPath = (path?: string): string =>
  `${DocumentDirectoryPath}/journal${path ? `/${path}` : ''}`;
