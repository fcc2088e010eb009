// Packs a publisher's original weights as GGUF, which llama.cpp reads. It holds a few megabytes of them at a time.
import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { GGUFValueType, serializeGgufMetadata } from '@huggingface/gguf';
import { ARCHITECTURES } from './architectures.js';
import { FORMATS } from './quantise.js';
import { openWeights } from './safetensors.js';

const ALIGNMENT = 32;
// A whole number of attention heads, since rows are reordered within a head.
const ROWS_AT_ONCE = 1024;

const padding = (bytes) => Buffer.alloc((ALIGNMENT - (bytes % ALIGNMENT)) % ALIGNMENT);
const uint32 = (value) => new Uint8Array(Uint32Array.of(value).buffer);
const uint64 = (value) => new Uint8Array(BigUint64Array.of(BigInt(value)).buffer);

/** The token table is also the output layer, where four bits would blur every odds. */
function formatOf(name, shape, precision) {
  if (name === 'token_embd.weight') return FORMATS.Q8_0;
  return name.startsWith('blk.') && shape.length === 2 ? FORMATS[precision] : FORMATS.F32;
}

/** The tensors that llama.cpp needs, each with its name there, its format and its size. */
function planTensors(tensors, { names }, precision) {
  return Object.entries(tensors).flatMap(([source, { shape }]) => {
    const [, stem, part] = /^(.*)\.(weight|bias)$/.exec(source) ?? [];
    const target = stem && names[stem.replace(/\d+/, '#')];
    if (!target) return [];
    const name = `${target.replace('#', /\d+/.exec(stem))}.${part}`;
    const format = formatOf(name, shape, precision);
    const [rows, width] = shape.length === 2 ? shape : [1, shape[0]];
    return { source, name, shape, format, rows, width, bytes: format.bytesFor(rows * width) };
  });
}

function headerOf(metadata, tensors) {
  const counts = {
    version: { type: GGUFValueType.UINT32, value: 3 },
    tensor_count: { type: GGUFValueType.UINT64, value: BigInt(tensors.length) },
  };
  const parts = [serializeGgufMetadata({ ...counts, ...metadata }, { alignment: 1 })];
  let offset = 0;
  for (const { name, shape, format, bytes } of tensors) {
    const dimensions = shape.toReversed().map(uint64);
    parts.push(uint64(name.length), Buffer.from(name), uint32(shape.length), ...dimensions);
    parts.push(uint32(format.type), uint64(offset));
    offset += bytes + padding(bytes).length;
  }
  const header = Buffer.concat(parts);
  return Buffer.concat([header, padding(header.length)]);
}

function reorderRows(weights, width, sourceRow) {
  const reordered = new Float32Array(weights.length);
  for (let row = 0; row < weights.length / width; row += 1) {
    reordered.set(weights.subarray(sourceRow(row) * width, (sourceRow(row) + 1) * width), row * width);
  }
  return reordered;
}

/** `folder` holds config.json, tokenizer.json and model.safetensors. */
export async function packAsGguf(folder, path, precision) {
  const readJson = async (name) => JSON.parse(await readFile(join(folder, name)));
  const config = await readJson('config.json');
  const architecture = ARCHITECTURES[config.model_type];
  const metadata = architecture.metadata(config, await readJson('tokenizer.json'));
  const weights = await openWeights(join(folder, 'model.safetensors'));
  const tensors = planTensors(weights.tensors, architecture, precision);

  async function* contents() {
    yield headerOf(metadata, tensors);
    for (const { source, name, format, rows, width, bytes } of tensors) {
      const sourceRow = architecture.rowOrder?.(name, config);
      for (let row = 0; row < rows; row += ROWS_AT_ONCE) {
        const some = await weights.read(source, row * width, Math.min(ROWS_AT_ONCE, rows - row) * width);
        yield Buffer.from(format.encode(sourceRow ? reorderRows(some, width, sourceRow) : some).buffer);
      }
      yield padding(bytes);
    }
  }
  await pipeline(contents, createWriteStream(path)).finally(weights.close);
}
