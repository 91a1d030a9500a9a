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

module.exports = {
  globalSetup: '<rootDir>/tests/support/setTimeZone.js',
  projects: [
    { ...nodeProject, displayName: 'node', testMatch: ['<rootDir>/{src,office,dev}/**/*.test.js'] },
    { ...nodeProject, displayName: 'contract', testMatch: ['<rootDir>/tests/contract/**/*.test.js'] },
  ],
};
