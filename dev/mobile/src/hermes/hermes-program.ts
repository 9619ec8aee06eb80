/// <reference types="node" />
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { transform } from '@swc/core';
import { build } from 'esbuild';

const BINARY_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** The syntax of ES2020 that Hermes 0.12 lacks. */
const SYNTAX_TRANSFORMS = [
  'transform-async-to-generator',
  'transform-block-scoping',
  'transform-classes',
];

function runHermes(hermesArguments: string[], input?: string): string {
  const binaryPath = createRequire(import.meta.url).resolve(
    `hermes-engine-cli/${BINARY_PATHS[process.platform] ?? 'linux64-bin/hermes'}`
  );
  return execFileSync(binaryPath, hermesArguments, { input, encoding: 'utf8' });
}

/**
 * Compiles a module to optimised bytecode for Hermes 0.12, the last VM that
 * Meta published as a program. It is older than the app's engine. The module
 * reads `input` as the global `INPUT`, and passes one JSON value to `print`.
 */
export async function compileHermesProgram(options: {
  entryUrl: URL;
  input: unknown;
  bytecodePath: string;
}): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(options.entryUrl)],
    inject: [fileURLToPath(new URL('polyfills.js', import.meta.url))],
    define: { INPUT: JSON.stringify(options.input), window: 'globalThis' },
    conditions: ['react-native'],
    target: 'es2020',
    bundle: true,
    write: false,
  });
  const { code } = await transform(
    outputFiles.map(({ text }) => text).join(''),
    {
      isModule: false,
      env: { targets: { node: '24' }, include: SYNTAX_TRANSFORMS },
    }
  );
  runHermes(
    ['-O', '-w', '-emit-binary', '-out', options.bytecodePath, '-'],
    code
  );
}

/** Runs the bytecode in a new VM, and returns the value that it printed. */
export function runHermesProgram(bytecodePath: string): unknown {
  return JSON.parse(runHermes(['-b', bytecodePath]));
}
