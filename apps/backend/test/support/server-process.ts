import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../../..');
const LISTENING_PATTERN = /Listening on (\S+) \(pid (\d+)\)/;

export type ServerEnvironment = Record<string, string>;

export class ServerExitError extends Error {
  constructor(
    readonly exitCode: number | null,
    readonly output: string,
  ) {
    super(`The server exited with status ${exitCode} before listening:\n${output}`);
  }
}

/**
 * Runs a server on a free loopback port. It inherits no settings from the caller's environment.
 * Rejects with a `ServerExitError` if it exits before it listens.
 */
export async function startServerProcess(
  [command, ...commandArguments]: string[],
  environment: ServerEnvironment,
) {
  const { PATH, HOME } = process.env;
  const child = spawn(command, commandArguments, {
    cwd: REPOSITORY_ROOT,
    env: { PATH, HOME, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(child, 'close').then(([exitCode]) => exitCode as number | null);
  let output = '';

  const [, url, pid] = await new Promise<string[]>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const match = LISTENING_PATTERN.exec(output);
        if (match) resolve(match);
      });
    }
    exit.then((exitCode) => reject(new ServerExitError(exitCode, output)), reject);
  });

  return {
    url,
    pid: Number(pid),
    getOutput: () => output,
    /** Sends SIGTERM to the command, as a supervisor does, and resolves to its exit code. */
    stop() {
      child.kill('SIGTERM');
      return exit;
    },
    /** Simulates a crash. */
    kill() {
      process.kill(Number(pid), 'SIGKILL');
      return exit;
    },
  };
}
