import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { apiClient, overHttp } from './client.js';

export const CLI = join(import.meta.dirname, '../cli.js');

/** Runs a command with no settings but `env`, and gives `{stdout, stderr}`. */
export const cli = (args, env) =>
  promisify(execFile)(process.execPath, [CLI, ...args], { env: { PATH: process.env.PATH, MODELS: 'off', ...env } });

/**
 * Runs `reading-timer serve` as a process of its own, on a free port, with no settings but `env`.
 * Gives an `apiClient` with `url`, `child` and `stop(signal?)`, which resolves to the exit code.
 */
export async function spawnServer(env, command = [process.execPath, CLI, 'serve']) {
  const child = spawn(command[0], command.slice(1), {
    env: { PATH: process.env.PATH, PORT: '0', RATE_LIMIT: '0', MODELS: 'off', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([code]) => code);
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /is at (http\S+)/.exec(line);
      if (address) resolve(address[1]);
    });
    exited.then((code) => reject(new Error(`The server exited with ${code} before it listened`)), reject);
  });

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { ...apiClient(overHttp(url)), url, child, stop };
}
