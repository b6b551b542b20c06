module.exports = {
  dependencies: {
    // ML Kit sends usage metrics, and an iOS app cannot give up network access. iOS uses Vision.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
