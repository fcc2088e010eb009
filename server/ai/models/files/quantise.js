// llama.cpp's number formats. A quantised block is 32 weights: a 16-bit scale, and then a small integer for each.
import { GGMLQuantizationType } from '@huggingface/gguf';
import { setFloat16 } from '@petamoriken/float16';

const BLOCK = 32;

/** The weight furthest from zero in the block that starts at `from`. */
function extremeOf(weights, from) {
  let extreme = 0;
  for (let i = from; i < from + BLOCK; i += 1) if (Math.abs(weights[i]) > Math.abs(extreme)) extreme = weights[i];
  return extreme;
}

function writeEightBits(weights, from, view, at) {
  const scale = Math.abs(extremeOf(weights, from)) / 127;
  const inverse = scale && 1 / scale;
  setFloat16(view, at, scale, true);
  for (let i = 0; i < BLOCK; i += 1) view.setInt8(at + 2 + i, Math.round(weights[from + i] * inverse));
}

function writeFourBits(weights, from, view, at) {
  const scale = extremeOf(weights, from) / -8;
  const inverse = scale && 1 / scale;
  setFloat16(view, at, scale, true);
  for (let i = 0; i < BLOCK / 2; i += 1) {
    const low = Math.min(15, Math.trunc(weights[from + i] * inverse + 8.5));
    const high = Math.min(15, Math.trunc(weights[from + i + BLOCK / 2] * inverse + 8.5));
    view.setUint8(at + 2 + i, low | (high << 4));
  }
}

const inBlocks = (type, blockBytes, writeBlock) => ({
  type,
  bytesFor: (count) => (count / BLOCK) * blockBytes,
  encode(weights) {
    const view = new DataView(new ArrayBuffer((weights.length / BLOCK) * blockBytes));
    for (let block = 0; block < weights.length / BLOCK; block += 1) {
      writeBlock(weights, block * BLOCK, view, block * blockBytes);
    }
    return view;
  },
});

/** Each has GGUF's `type`, `bytesFor(count)` and `encode(weights)`, which takes a Float32Array. */
export const FORMATS = {
  F32: { type: GGMLQuantizationType.F32, bytesFor: (count) => count * 4, encode: (weights) => weights },
  Q8_0: inBlocks(GGMLQuantizationType.Q8_0, 34, writeEightBits),
  Q4_0: inBlocks(GGMLQuantizationType.Q4_0, 18, writeFourBits),
};
