/** Packages that ship ES modules, JSX or TypeScript, by the start of their names. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@native-html',
  '@invertase',
  'lucide-react-native',
  'd3-',
  'internmap',
  'marked',
  'stemmer',
  'stringify-entities',
  'character-entities',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/(\\.|dist/|ios/|android/|vendor/)'],
  // JSON last: where file names ignore case, './App' would otherwise find app.json.
  moduleFileExtensions: ['js', 'ts', 'tsx', 'mjs', 'cjs', 'json'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/libraryMocks.js'],
  // A lazy screen is compiled inside the first test that opens it.
  testTimeout: 120_000,
};
