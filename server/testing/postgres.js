import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, which Debian keeps off PATH, or undefined. */
export function findPostgres() {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
  const folders = [...debian.reverse(), ...process.env.PATH.split(delimiter)];
  return folders.find((folder) => ['initdb', 'postgres'].every((name) => existsSync(join(folder, name))));
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a throw-away PostgreSQL on loopback, and gives `{url, stop}`. */
export async function startPostgres() {
  const [programs, port, user] = [findPostgres(), await freePort(), owner()];
  const folder = mkdtempSync(join(tmpdir(), 'reading-timer-postgres-'));
  if (user.uid) chownSync(folder, user.uid, user.gid);

  function run(name, ...args) {
    const { status, stderr } = spawnSync(join(programs, name), ['-D', 'data', ...args], { cwd: folder, ...user });
    if (status !== 0) throw new Error(`${name} failed: ${stderr}`);
  }
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  run('pg_ctl', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k '' -N 300`, 'start');

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    stop() {
      run('pg_ctl', '--mode=immediate', 'stop');
      rmSync(folder, { recursive: true });
    },
  };
}
