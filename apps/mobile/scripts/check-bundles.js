// Fails the build if a production bundle holds development code.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../dist');

// Source paths start at the repository root.
const ENTRY_SOURCE = '/apps/mobile/index.ts';
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|bench)\//;
const FORBIDDEN_SOURCES = {
  ios: [DEVELOPMENT_SOURCE],
  android: [DEVELOPMENT_SOURCE, /\/node_modules\/expo-camera\//],
};

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function reportProblem(platform, message) {
  console.error(`${platform}: ${message}`);
  process.exitCode = 1;
}

const { fileMetadata } = readJson(join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const [platform, patterns] of Object.entries(FORBIDDEN_SOURCES)) {
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = statSync(bundlePath);
  console.log(
    `${platform}: ${sources.length} sources, ${size} bytes of bytecode`
  );

  if (!sources.includes(ENTRY_SOURCE)) {
    reportProblem(platform, `sources must include ${ENTRY_SOURCE}`);
  }
  for (const source of sources) {
    if (patterns.some((pattern) => pattern.test(source))) {
      reportProblem(platform, `sources must not include ${source}`);
    }
  }
}
