import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The rows of a JSON Lines file. */
export const readRows = (path) =>
  readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

/** One of the project's own model-labelled sets to fit or tune on. Those kept for measuring are in bench/data. */
export const readFittingSet = (name) => readRows(join(import.meta.dirname, 'data', `${name}.jsonl`));

/** The rows of a public data set in the folder given on the command line, or null with a note when it is not there. */
export function readDataSet(file, folder = process.argv[2] ?? '.') {
  if (existsSync(join(folder, file))) return readRows(join(folder, file));
  console.log(`Left out: ${file} is not in ${folder}. Name its folder with --data.`);
  return null;
}
