import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import noop from 'lodash/noop.js';
import sumBy from 'lodash/sumBy.js';
import { DownloaderHelper } from 'node-downloader-helper';

const TRANSFER = {
  resumeIfFileExists: true,
  override: true,
  removeOnFail: false,
  removeOnStop: false,
  timeout: 60_000,
};

export const wasRefused = (error) => /status was 40[134]/.test(error.message);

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
  const needed = 1.5 * bytesOf(source) - sumBy(present, 'size');
  if (bavail * bsize < needed) throw new Error(`it needs ${(needed / 1e9).toFixed(1)} GB of free disk space`);
}

/** Fetches a source of the catalog into `folder`, going on from what is there already, and checks each file. */
export async function download(source, { hubUrl, folder, onProgress }) {
  await checkRoom(source, folder);
  let done = 0;
  for (const [name, { bytes, sha256 }] of Object.entries(source.files)) {
    const savePath = join(folder, name);
    if (!(statSync(savePath, { throwIfNoEntry: false })?.size >= bytes)) {
      const url = `${hubUrl}/${source.repo}/resolve/${source.revision}/${name}`;
      const transfer = new DownloaderHelper(url, folder, { ...TRANSFER, fileName: name });
      transfer.on('progress', ({ downloaded }) => onProgress((done + downloaded) / bytesOf(source))).on('error', noop);
      // After a failure, stopping waits for the last writes, which the next try must come after.
      await transfer.start().finally(() => transfer.stop());
    }
    if ((await sha256Of(savePath)) !== sha256) {
      await rm(savePath);
      throw new Error(`${source.repo}/${name} arrived damaged`);
    }
    done += bytes;
  }
}
