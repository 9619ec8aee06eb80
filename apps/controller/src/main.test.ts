import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from '@jest/globals';

function getPath(name) {
  return fileURLToPath(new URL(name, import.meta.url));
}

function runScript(name, env) {
  return spawnSync(process.execPath, [getPath(name)], {
    env,
    encoding: 'utf8',
  });
}

test('the service exits with the name of each invalid variable', () => {
  const { status, stdout } = runScript('main.ts', {
    CONTROLLER_ID: 'a b',
    RELAY_DIRECTORY: '',
  });

  expect(status).toBe(1);
  expect(stdout).toContain('CONTROLLER_ID must be');
  expect(stdout).toContain('RELAY_DIRECTORY is empty');
  expect(stdout).toContain('BUTTON_DEVICE is missing');
  expect(stdout).not.toMatch(/DISPLAY_DIRECTORY|SENSOR_DEVICE/);
});

test('print-registration fails before the first start', () => {
  const { status, stderr } = runScript('print-registration.ts', {
    CONTROLLER_ID: 'GP-0001',
    STATE_DIRECTORY: getPath('missing'),
  });

  expect(status).toBe(1);
  expect(stderr).toContain('has no keys: start the service first');
});
