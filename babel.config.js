module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod and the HTML renderer's parser use `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest has no import(), which lazy screens use.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
