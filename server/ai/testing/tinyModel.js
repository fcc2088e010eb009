import times from 'lodash/times.js';

// A one-layer llama with random weights and a token for each byte, in GGUF version 3. It says nothing of sense, but a
// real llama-server loads it, so tests meet the real protocol, grammar and errors with no download.

const WIDTH = 64;
const ALIGNMENT = 32;
const BYTES = times(256, (byte) => `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`);
const SPECIAL = ['<unk>', '<s>', '</s>'];
const TOKENS = [...SPECIAL, ...BYTES];

const bytesOf = (numbers) => Buffer.from(numbers.buffer);
const u32 = (value) => bytesOf(Uint32Array.of(value));
const u64 = (value) => bytesOf(BigUint64Array.of(BigInt(value)));
const f32 = (value) => bytesOf(Float32Array.of(value));
const string = (text) => Buffer.concat([u64(Buffer.byteLength(text)), Buffer.from(text)]);

const TYPES = { u32: [4, u32], i32: [5, u32], f32: [6, f32], bool: [7, (on) => Buffer.of(on)], string: [8, string] };
const ARRAY = 9;

function metadata([key, type, value]) {
  const [code, write] = TYPES[type];
  const body = Array.isArray(value)
    ? [u32(ARRAY), u32(code), u64(value.length), ...value.map(write)]
    : [u32(code), write(value)];
  return Buffer.concat([string(key), ...body]);
}

const METADATA = [
  ['general.architecture', 'string', 'llama'],
  ['llama.context_length', 'u32', 16384],
  ['llama.embedding_length', 'u32', WIDTH],
  ['llama.feed_forward_length', 'u32', WIDTH],
  ['llama.block_count', 'u32', 1],
  ['llama.attention.head_count', 'u32', 1],
  ['llama.attention.layer_norm_rms_epsilon', 'f32', 1e-5],
  ['tokenizer.ggml.model', 'string', 'llama'],
  ['tokenizer.ggml.tokens', 'string', TOKENS],
  ['tokenizer.ggml.scores', 'f32', TOKENS.map(() => 0)],
  // Unknown, control, control, then bytes.
  ['tokenizer.ggml.token_type', 'i32', [2, 3, 3, ...BYTES.map(() => 6)]],
  ['tokenizer.ggml.add_space_prefix', 'bool', false],
];

// One dimension leans the model towards closing each string and list, so that a reply ends within its token limit.
const LEANINGS = [/"/, /[a-z]/, /[\]}]/, /,/, /[1-9]/, /[{[:]/];
function leaning(token) {
  const rank = LEANINGS.findIndex((characters) => characters.test(String.fromCharCode(token - SPECIAL.length)));
  return rank < 0 ? 0 : LEANINGS.length - rank;
}

function tensors() {
  let seed = 1;
  const random = () => ((seed = (seed * 16807) % 2147483647) / 2147483647 - 0.5) / 25;
  const matrix = (name, rows, first = random) => ({
    name,
    shape: [WIDTH, rows],
    values: times(WIDTH * rows, (index) => (index % WIDTH ? random() : first(index / WIDTH))),
  });
  const norm = (name) => ({ name, shape: [WIDTH], values: Array(WIDTH).fill(1) });
  return [
    matrix('token_embd', TOKENS.length, () => 1),
    matrix('output', TOKENS.length, leaning),
    ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map(norm),
    ...['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map((name) =>
      matrix(`blk.0.${name}`, WIDTH),
    ),
  ];
}

export function tinyModel() {
  const all = tensors();
  let offset = 0;
  const table = all.flatMap(({ name, shape, values }) => {
    const entry = [string(`${name}.weight`), u32(shape.length), ...shape.map(u64), u32(0), u64(offset)];
    offset += values.length * Float32Array.BYTES_PER_ELEMENT;
    return entry;
  });
  const head = Buffer.concat([
    Buffer.from('GGUF'),
    u32(3),
    u64(all.length),
    u64(METADATA.length),
    ...METADATA.map(metadata),
    ...table,
  ]);
  const padding = Buffer.alloc((ALIGNMENT - (head.length % ALIGNMENT)) % ALIGNMENT);
  return Buffer.concat([head, padding, ...all.map(({ values }) => bytesOf(Float32Array.from(values)))]);
}
