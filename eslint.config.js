import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import typescriptEslint from 'typescript-eslint';
import { LAYERS } from './layers.js';

const TEST_FILES = ['**/*.test.ts', '**/*.spec.ts'];
const REACT_FILES = [
  'apps/mobile/**/*.{ts,tsx}',
  'packages/ui/**/*.{ts,tsx}',
  'dev/**/*.tsx',
];

const DEV_IMPORTS = {
  regex: '^@gatepost/(dev-|e2e|bench)|^\\.\\./(.*/)?(dev|e2e|bench)/',
  message: 'Production code must not import dev/, e2e/ or bench/.',
};
const APP_IMPORTS = {
  regex:
    '^@gatepost/(mobile|server|controller)(/|$)|^\\.\\./(.*/)?(mobile|server|controller)/src/',
  message: 'Only dev/, e2e/, bench/ and tests may import an app.',
};
const WORKSPACE_IMPORTS = {
  regex: '^@gatepost/',
  message: 'packages/protocol must not import another workspace.',
};
const REACT_IMPORTS = {
  regex: '^(@?react|@?expo|zustand$)',
  message: 'packages/client must not import React, React Native or Expo.',
};
const WEAK_RANDOM_MESSAGE =
  'getRandomBytes falls back to Math.random in development; use getRandomValues.';

function restrictImports(directory, patterns) {
  const paths = [
    {
      name: 'expo-crypto',
      importNames: ['getRandomBytes'],
      message: WEAK_RANDOM_MESSAGE,
    },
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: [...TEST_FILES, '**/test/**'],
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

/** A layer may import itself and the layers before it, and nothing else in `src`. */
function listLayerZones([workspace, layers]) {
  return layers.map((layer, index) => ({
    target: `${workspace}/src/${layer}`,
    from: `${workspace}/src`,
    except: layers.slice(0, index + 1),
    message: `${layer} may import only the directories before it in layers.js.`,
  }));
}

export default defineConfig(
  globalIgnores([
    '**/{dist,.cache,.data,.expo,.turbo,test-results,playwright-report}/',
    'apps/mobile/{ios,android}/',
    '**/expo-env.d.ts',
  ]),
  {
    files: REACT_FILES,
    extends: [expoConfig],
    // tsc reports the same faults without parsing each dependency again.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((ruleName) => [`import/${ruleName}`, 'off'])
    ),
  },
  typescriptEslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['**/*.cjs', '{apps,dev}/mobile/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { layers: importPlugin },
    rules: {
      'layers/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: Object.entries(LAYERS).flatMap(listLayerZones),
        },
      ],
    },
  },
  restrictImports('{apps,packages}', [DEV_IMPORTS, APP_IMPORTS]),
  restrictImports('packages/protocol', [DEV_IMPORTS, WORKSPACE_IMPORTS]),
  restrictImports('packages/client', [DEV_IMPORTS, APP_IMPORTS, REACT_IMPORTS])
);
