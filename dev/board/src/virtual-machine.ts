import { spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { listenOnLoopback } from '@gatepost/dev-server/listen-on-loopback';
import { ensureGuestImage } from './guest-image.ts';
import { createOptDisk } from './opt-disk.ts';
import { runProgram } from './run-program.ts';

// Without the CMOS clock, the emulated DS3231 is rtc0, as on the board.
const KERNEL_PARAMETERS =
  'root=/dev/vda rw console=ttyS0 quiet net.ifnames=0 mitigations=off no_timer_check systemd.ssh_auto=no initcall_blacklist=cmos_init';

async function findFreePort(): Promise<number> {
  await using server = createServer();
  return await listenOnLoopback(server);
}

function writeSshConfiguration(runDirectory: string, port: number): void {
  const lines = [
    'HostName 127.0.0.1',
    `Port ${port}`,
    'User root',
    `IdentityFile "${runDirectory}/key"`,
    'IdentitiesOnly yes',
    'BatchMode yes',
    `UserKnownHostsFile "${runDirectory}/known_hosts"`,
    'StrictHostKeyChecking accept-new',
    'ConnectTimeout 20',
    'LogLevel ERROR',
    'ControlMaster auto',
    `ControlPath "${runDirectory}/ssh.sock"`,
    'ControlPersist yes',
    'StreamLocalBindUnlink yes',
  ];
  writeFileSync(join(runDirectory, 'ssh_config'), lines.join('\n'));
}

/** Starts QEMU with its disks in `runDirectory`. It ends with this process. */
export async function startVirtualMachine(runDirectory: string): Promise<void> {
  const imageDirectory = await ensureGuestImage();
  await runProgram(
    'ssh-keygen',
    ['-q', '-t', 'ed25519', '-N', '', '-f', 'key'],
    runDirectory
  );
  await createOptDisk(
    join(runDirectory, 'opt.img'),
    join(runDirectory, 'key.pub')
  );
  await runProgram(
    'qemu-img',
    [
      'create',
      '-fqcow2',
      '-Fraw',
      `-b${imageDirectory}/root.img`,
      'root.qcow2',
    ],
    runDirectory
  );
  const sshPort = await findFreePort();
  writeSshConfiguration(runDirectory, sshPort);

  const options = [
    ['-accel', 'tcg'],
    ['-machine', 'q35,smbus=off'],
    ['-cpu', 'Nehalem'],
    // With two emulated CPUs, Node.js can crash when a compiler thread replaces
    // running WebAssembly code, which it uses to strip types.
    ['-smp', '1'],
    ['-m', '1536'],
    ['-nodefaults'],
    ['-display', 'none'],
    ['-serial', 'file:console.log'],
    ['-kernel', join(imageDirectory, 'vmlinuz')],
    ['-initrd', join(imageDirectory, 'initrd.img')],
    ['-append', KERNEL_PARAMETERS],
    ['-drive', 'file=root.qcow2,if=virtio'],
    ['-drive', 'file=opt.img,if=virtio,format=raw,readonly=on'],
    ['-device', 'virtio-rng-pci'],
    // `restrict` isolates the guest from every network except this forwarding.
    [
      '-netdev',
      `user,id=net0,restrict=on,hostfwd=tcp:127.0.0.1:${sshPort}-:22`,
    ],
    ['-device', 'virtio-net-pci,netdev=net0,romfile='],
  ];
  const qemu = spawn('qemu-system-x86_64', options.flat(), {
    cwd: runDirectory,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  qemu.on('exit', (code, signal) => {
    throw new Error(`QEMU exited with ${code ?? signal}`);
  });
  qemu.unref();
  process.on('exit', () => qemu.kill('SIGKILL'));
}
