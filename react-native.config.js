module.exports = {
  dependencies: {
    // A peer of react-native-ui-lib. The kit's controls that the app uses need no
    // native code, and this package's targets the legacy architecture.
    'uilib-native': {platforms: {android: null, ios: null}},
  },
};
