module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/e2e/sync'],
  testMatch: ['**/*.test.js'],
  globalSetup: '<rootDir>/e2e/sync/startStack.cjs',
  globalTeardown: '<rootDir>/e2e/sync/stopStack.cjs',
  transform: {'^.+\\.(js|mjs)$': 'babel-jest'},
  transformIgnorePatterns: ['node_modules/(?!@noble|uuid)'],
  testTimeout: 120_000,
};
