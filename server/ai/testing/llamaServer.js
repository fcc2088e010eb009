import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { tinyModel } from './tinyModel.js';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** The `llama-server` on PATH, serving the tiny model: `{url, stop}`. */
export async function startLlamaServer({ contextSize, key }) {
  const folder = await mkdtemp(join(tmpdir(), 'reading-timer-model-'));
  const file = join(folder, 'tiny.gguf');
  await writeFile(file, tinyModel());
  const port = await freePort();
  const options = {
    model: file,
    host: '127.0.0.1',
    port,
    'ctx-size': contextSize,
    parallel: 1,
    threads: 1,
    'api-key': key,
    'chat-template': 'chatml',
  };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  const child = spawn('llama-server', args, { stdio: 'ignore' });
  await once(child, 'spawn');
  const exited = once(child, 'exit');

  const url = `http://127.0.0.1:${port}`;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null || child.signalCode) throw new Error('llama-server ended before it was ready');
    await sleep(100);
  }

  async function stop() {
    child.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  }
  return { url, stop };
}
