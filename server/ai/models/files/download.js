import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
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

export const bytesOf = ({ files }) => sumBy(Object.values(files), 'bytes');

/** Fetches a source of the catalog into `folder`, going on from what is there already, and checks each file. */
export async function download(source, { hubUrl, folder, onProgress }) {
  let done = 0;
  for (const [name, { bytes, sha256 }] of Object.entries(source.files)) {
    const savePath = join(folder, name);
    if (!existsSync(savePath)) {
      const url = `${hubUrl}/${source.repo}/resolve/${source.revision}/${name}`;
      const transfer = await downloadFile({ url, savePath, retry: RETRY });
      transfer.on('progress', ({ transferredBytes }) => onProgress((done + transferredBytes) / bytesOf(source)));
      await transfer.download();
    }
    if ((await sha256Of(savePath)) !== sha256) {
      await rm(savePath);
      throw new Error(`${source.repo}/${name} arrived damaged`);
    }
    done += bytes;
  }
}
