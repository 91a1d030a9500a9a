const { compilerOptions } = require('./jsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [directory]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    directory.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transformIgnorePatterns: ['/node_modules/(?!flatbush|flatqueue)'],
};

const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@fortawesome/react-native-fontawesome',
  // Its worklets need the Babel plugin.
  '@gorhom/bottom-sheet',
  '@shopify/flash-list',
  'flatbush',
  'flatqueue',
];

function createPhoneProject(platformName, componentTestPattern) {
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    testMatch: [componentTestPattern, '<rootDir>/tests/acceptance/**/*.test.jsx'],
    // As in Metro, the React Compiler runs on the app's source and not on packages.
    transform: {
      '^(?!.*(node_modules|tests/support)).+\\.jsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform: platformName, supportsReactCompiler: true } },
      ],
    },
    resolver: 'react-native-worklets/jest/resolver',
    // Under the preset's export conditions, axios resolves every request with undefined data.
    moduleNameMapper: { ...moduleNameMapper, '^axios$': require.resolve('axios') },
    modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: [
      '<rootDir>/tests/support/phone/mockExpoModules.js',
      '<rootDir>/tests/support/phone/mockReactNativeModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone/setUpPhoneTest.js'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/tests/support/setTimeZone.js',
  projects: [
    { ...nodeProject, displayName: 'node', testMatch: ['<rootDir>/{src,office,dev}/**/*.test.js'] },
    createPhoneProject('ios', '<rootDir>/src/**/*.test.jsx'),
    createPhoneProject('android', '<rootDir>/src/platform/**/*.test.jsx'),
    { ...nodeProject, displayName: 'contract', testMatch: ['<rootDir>/tests/contract/**/*.test.js'] },
  ],
};
