import baseConfig from './jest.config.js';

export default {
  ...baseConfig,
  testMatch: ['**/*.system.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
};
