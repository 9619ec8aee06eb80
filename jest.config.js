import { availableParallelism } from 'node:os';

export default {
  testEnvironment: 'node',
  roots: ['apps', 'packages', 'dev', 'bench'].map(
    (name) => `<rootDir>/${name}`
  ),
  testMatch: ['**/*.test.ts'],
  // These need programs that the README does not name; .ci/run runs them.
  testPathIgnorePatterns: ['/node_modules/', '\\.(system|board)\\.test\\.ts$'],
  modulePathIgnorePatterns: ['/\\.cache/', '/\\.data/'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': [
      '@swc/jest',
      {
        jsc: { target: 'esnext', experimental: { keepImportAttributes: true } },
      },
    ],
  },
  // The tests often wait. More workers could exceed PostgreSQL's connection limit.
  maxWorkers: Math.min(availableParallelism() + 1, 6),
  testTimeout: 60_000,
};
