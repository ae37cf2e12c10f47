module.exports = {
  assets: ['./src/assets/fonts'],
  dependencies: {
    // On iOS it would make us ask for the photo library, and React Native shares files there itself.
    'react-native-share': { platforms: { ios: null } },
    // Apple sign-in is offered on iOS only.
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
  },
};
