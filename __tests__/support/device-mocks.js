// Under Jest, MMKV keeps its values in memory, but importing it still loads Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@dr.pogodin/react-native-fs', () => require('./device-fs').fakeFs);
jest.mock(
  'react-native-image-picker',
  () => require('./device-pickers').fakeImagePicker,
);
jest.mock(
  '../../specs/NativeDocuments',
  () => require('./device-pickers').fakeDocuments,
);
jest.mock(
  '../../specs/NativeSpeech',
  () => require('./device-recognizer').fakeSpeech,
);
