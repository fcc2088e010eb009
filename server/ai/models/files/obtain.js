// Puts a model's GGUF in MODELS_DIR, beside a file that holds its SHA-256. Processes that share the folder fetch it once.
import { existsSync, writeFileSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import attempt from 'lodash/attempt.js';
import noop from 'lodash/noop.js';
import { lock } from 'proper-lockfile';
import { download, sha256Of, wasRefused } from './download.js';
import { packAsGguf } from './pack.js';

const LOCK = { realpath: false, stale: 60_000 };
const WAIT_MS = 500;

const readText = (path) => readFile(path, 'utf8').catch(() => '');

async function isIntact(path) {
  const expected = await readText(`${path}.sha256`);
  return expected !== '' && existsSync(path) && (await sha256Of(path)) === expected.trim();
}

/** Runs `work(report)` while no other process does. One that waits is told the progress of the one that works. */
async function alone(path, onProgress, work) {
  const progressFile = `${path}.progress`;
  let release;
  while (!release) {
    release = await lock(path, LOCK).catch(async (error) => {
      if (error.code !== 'ELOCKED') throw error;
      const percent = await readText(progressFile);
      if (percent) onProgress(Number(percent));
      await sleep(WAIT_MS);
    });
  }
  let last;
  function report(share) {
    // Checking and packing follow the last byte.
    const percent = Math.min(99, Math.floor(share * 100));
    if (percent === last) return;
    last = percent;
    onProgress(percent);
    attempt(writeFileSync, progressFile, String(percent));
  }
  try {
    report(0);
    return await work(report);
  } finally {
    await rm(progressFile, { force: true });
    await release();
  }
}

/** The path of the GGUF that it leaves in `folder`: the publisher's own, or one packed from the original weights. */
async function fetchGguf({ published, original, precision }, options) {
  if (published) {
    try {
      await download(published, options);
      return join(options.folder, Object.keys(published.files)[0]);
    } catch (error) {
      if (!wasRefused(error)) throw error;
    }
  }
  await download(original, options);
  const packed = join(options.folder, 'packed.gguf');
  await packAsGguf(options.folder, packed, precision);
  return packed;
}

async function fromCatalog(entry, { modelsDir, hubUrl }, onProgress) {
  const path = join(modelsDir, `${entry.name}.gguf`);
  if (await isIntact(path)) return path;
  await mkdir(modelsDir, { recursive: true });
  await alone(path, onProgress, async (report) => {
    if (await isIntact(path)) return;
    const folder = `${path}.download`;
    await mkdir(folder, { recursive: true });
    const made = await fetchGguf(entry, { hubUrl, folder, onProgress: report });
    await writeFile(`${path}.sha256`, await sha256Of(made));
    await rename(made, path);
    await rm(folder, { recursive: true });
  });
  return path;
}

async function fromHub(uri, { modelsDir, hubUrl }, onProgress) {
  const { resolveModelFile } = await import('node-llama-cpp');
  const options = { directory: modelsDir, cli: false, endpoints: { huggingFace: hubUrl } };
  const present = await resolveModelFile(uri, { ...options, download: false }).catch(noop);
  if (present) return present;
  await mkdir(modelsDir, { recursive: true });
  return alone(join(modelsDir, 'local-model'), onProgress, (report) =>
    resolveModelFile(uri, { ...options, onProgress: (size) => report(size.downloadedSize / size.totalSize) }),
  );
}

/** The path of a model: an entry of the catalog, `{uri}` on the hub, or `{path}`. `onProgress` is given a percentage. */
export async function obtain(model, settings, onProgress) {
  if (model.path) return model.path;
  return model.uri ? fromHub(model.uri, settings, onProgress) : fromCatalog(model, settings, onProgress);
}
