import { open } from 'node:fs/promises';
import { getFloat16 } from '@petamoriken/float16';
import once from 'lodash/once.js';

/** BF16 is the upper half of a 32-bit float. */
function fromBrainFloats(buffer) {
  const halves = new Uint16Array(buffer);
  const whole = new Uint32Array(halves.length);
  for (let i = 0; i < halves.length; i += 1) whole[i] = halves[i] << 16;
  return new Float32Array(whole.buffer);
}

/** Every half-precision number, by its bits. Looking one up is many times faster than working it out. */
const halfFloats = once(() => {
  const all = new DataView(Uint16Array.from({ length: 2 ** 16 }, (_none, bits) => bits).buffer);
  return Float32Array.from({ length: 2 ** 16 }, (_none, bits) => getFloat16(all, 2 * bits, true));
});

function fromHalfFloats(buffer) {
  const [halves, values] = [new Uint16Array(buffer), halfFloats()];
  const whole = new Float32Array(halves.length);
  for (let i = 0; i < halves.length; i += 1) whole[i] = values[halves[i]];
  return whole;
}

const TYPES = {
  F32: { bytes: 4, decode: (buffer) => new Float32Array(buffer) },
  F16: { bytes: 2, decode: fromHalfFloats },
  BF16: { bytes: 2, decode: fromBrainFloats },
};

/** A file of weights: its `tensors` by name, `read(name, from, count)`, which gives a Float32Array, and `close()`. */
export async function openWeights(path) {
  const file = await open(path);
  const bytesAt = async (position, length) => (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
  const headerBytes = Number((await bytesAt(0, 8)).readBigUInt64LE());
  const tensors = JSON.parse(await bytesAt(8, headerBytes));

  async function read(name, from, count) {
    const { bytes, decode } = TYPES[tensors[name].dtype];
    const start = 8 + headerBytes + tensors[name].data_offsets[0];
    return decode((await bytesAt(start + from * bytes, count * bytes)).buffer);
  }
  return { tensors, read, close: () => file.close() };
}
