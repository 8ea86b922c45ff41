require('./__tests__/support/device-mocks');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('./src/database/op-sqlite-driver', () => ({openDriver: jest.fn()}));
