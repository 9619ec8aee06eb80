import baseConfig from '../../jest.config.js';

export default {
  ...baseConfig,
  rootDir: '../..',
  roots: ['<rootDir>/dev/board'],
  testPathIgnorePatterns: ['/node_modules/'],
  // The files share one guest.
  maxWorkers: 1,
  testTimeout: 900_000,
  verbose: true,
};
