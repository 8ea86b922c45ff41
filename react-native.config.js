module.exports = {
  dependencies: {
    // Only its Android file provider is used: iOS shares plain file URLs.
    'react-native-blob-util': {platforms: {ios: null}},
  },
};
