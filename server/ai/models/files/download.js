import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { downloadFile } from 'ipull';
import sumBy from 'lodash/sumBy.js';

// Few tries, so that a server with no network soon says so. It tries again later.
const RETRY = { retries: 3, minTimeout: 200, maxTimeout: 2000 };

export async function sha256Of(path) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: 2 ** 22 }), hash);
  return hash.digest('hex');
}

const bytesOf = ({ files }) => sumBy(Object.values(files), 'bytes');

/** The database may share the disk, so a download must not fill it. Half as much again is for packing and to spare. */
async function checkRoom(source, folder) {
  const { bavail, bsize } = await statfs(folder);
  const present = await Promise.all((await readdir(folder)).map((name) => stat(join(folder, name))));
  const needed = 1.5 * bytesOf(source) - sumBy(present, ({ blocks }) => blocks * 512);
  if (bavail * bsize < needed) throw new Error(`it needs ${(needed / 1e9).toFixed(1)} GB of free disk space`);
}

/** Fetches a source of the catalog into `folder`, going on from what is there already, and checks each file. */
export async function download(source, { hubUrl, folder, onProgress }) {
  await checkRoom(source, folder);
  let done = 0;
  for (const [name, { bytes, sha256 }] of Object.entries(source.files)) {
    const savePath = join(folder, name);
    if (!existsSync(savePath)) {
      const url = `${hubUrl}/${source.repo}/resolve/${source.revision}/${name}`;
      const transfer = await downloadFile({ url, savePath, retry: RETRY, parallelStreams: 1 });
      transfer.on('progress', ({ transferredBytes }) => onProgress((done + transferredBytes) / bytesOf(source)));
      await transfer.download().finally(() => transfer.close());
    }
    if ((await sha256Of(savePath)) !== sha256) {
      await rm(savePath);
      throw new Error(`${source.repo}/${name} arrived damaged`);
    }
    done += bytes;
  }
}
