const ESM_PACKAGES = ['marked', 'entities', '@noble', '@scure', 'micro-'];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
];

/** Matches every file in node_modules that is outside the named packages. */
function createIgnorePattern(packageNames) {
  return `/node_modules/(?!(.*/node_modules/)?(${packageNames.join('|')}))`;
}

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch,
    transform: { '\\.[jt]sx?$': 'babel-jest' },
    transformIgnorePatterns: [createIgnorePattern([...ESM_PACKAGES, 'expo/virtual'])],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
  };
}

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/screens/setup.ts'],
    // The package's CommonJS build makes Reanimated enumerate every export of react-native.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      createIgnorePattern([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
  };
}

module.exports = {
  // The first screen test of a run with a cold cache transforms all of React Native.
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{src,dev,scripts,ssh2-platform,terminal-page}/**/*.test.ts',
    ]),
    createScreenProject('ios'),
    createScreenProject('android'),
    createNodeProject('native', ['<rootDir>/test/native/**/*.test.ts']),
    createNodeProject('integration', ['<rootDir>/test/integration/**/*.test.ts']),
  ],
};
