import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

/** Resolves with the trimmed standard output. */
export async function runProgram(
  program: string,
  args: string[],
  workingDirectory?: string
): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd: workingDirectory,
  });
  return stdout.trim();
}

/** The program writes to this process's standard output and error. */
export async function runProgramWithOutput(
  program: string,
  args: string[]
): Promise<void> {
  const child = spawn(program, args, { stdio: 'inherit' });
  process.on('exit', () => child.kill());
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(
      `${program} exited with ${child.exitCode ?? child.signalCode}`
    );
  }
}
