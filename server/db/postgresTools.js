import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs one of PostgreSQL's programs. With `databaseUrl` it connects there. */
export async function runPostgresTool(program, args, databaseUrl) {
  const env = { ...process.env };
  const target = [];
  if (databaseUrl) {
    // Any user of the machine can read a command line, so the password goes in the environment.
    const url = new URL(databaseUrl);
    if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
    url.password = '';
    target.push('--no-password', `--dbname=${url}`);
  }
  await promisify(execFile)(program, [...target, ...args], { env }).catch((error) => {
    throw new Error(error.code === 'ENOENT' ? `This needs PostgreSQL’s ${program} on PATH.` : error.stderr.trim());
  });
}
