#!/usr/bin/env node
// Each file in commands/ exports its `usage`, its `summary` and `run({args, config})`, which throws to fail.
import { readdirSync } from 'node:fs';
import { readConfig } from './config.js';

const names = readdirSync(new URL('commands', import.meta.url))
  .filter((file) => /^[\w-]+\.js$/.test(file))
  .map((file) => file.replace('.js', ''));
const load = (name) => import(`./commands/${name}.js`);

async function help() {
  const commands = await Promise.all(names.map(load));
  const width = Math.max(...commands.map(({ usage }) => usage.length));
  const lines = commands.map(({ usage, summary }) => `  ${usage.padEnd(width)}  ${summary}`);
  return ['Usage: reading-timer COMMAND', '', ...lines].join('\n');
}

const [name = '--help', ...args] = process.argv.slice(2);
try {
  if ([name, ...args].some((word) => ['--help', '-h'].includes(word))) console.log(await help());
  else if (!names.includes(name)) throw new Error(`There is no command "${name}".\n\n${await help()}`);
  else await (await load(name)).run({ args, config: readConfig(process.env) });
} catch (error) {
  console.error(error.message || error.code);
  process.exit(1);
}
