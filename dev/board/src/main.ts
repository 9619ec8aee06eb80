// Boots the guest, installs the controller and runs Jest with the given arguments.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { connectToGuest } from './guest.ts';
import { installController } from './install-controller.ts';
import { runProgramWithOutput } from './run-program.ts';
import { startVirtualMachine } from './virtual-machine.ts';

const runDirectory = mkdtempSync(join(tmpdir(), 'gatepost-board-'));
process.on('exit', () =>
  rmSync(runDirectory, { recursive: true, force: true })
);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit(1));
}

await startVirtualMachine(runDirectory);
const guest = connectToGuest(runDirectory);
console.log('Booting the guest');
await guest.waitForBoot();
console.log('Installing the controller');
await installController(guest);

process.env.BOARD_RUN_DIRECTORY = runDirectory;
await runProgramWithOutput(process.execPath, [
  '--experimental-vm-modules',
  '--disable-warning=ExperimentalWarning',
  fileURLToPath(import.meta.resolve('jest/bin/jest')),
  `--config=${join(import.meta.dirname, '../jest.config.js')}`,
  ...process.argv.slice(2),
]);
