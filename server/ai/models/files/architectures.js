// How llama.cpp names the settings and tensors of each kind of model. Its convert_hf_to_gguf is the reference.
import { GGUFValueType } from '@huggingface/gguf';

const { ARRAY, BOOL, FLOAT32, INT8, INT32, STRING, UINT32 } = GGUFValueType;
const typed = (type) => (value) => ({ type, value });
const [text, whole, real, flag] = [STRING, UINT32, FLOAT32, BOOL].map(typed);
const list = (subType, value) => ({ type: ARRAY, subType, value });

const TOKEN = { normal: 1, unknown: 2, control: 3, unused: 5 };
const MEAN_POOLING = 1;

const sizes = (architecture, config) => ({
  'general.architecture': text(architecture),
  [`${architecture}.block_count`]: whole(config.num_hidden_layers),
  [`${architecture}.context_length`]: whole(config.max_position_embeddings),
  [`${architecture}.embedding_length`]: whole(config.hidden_size),
  [`${architecture}.feed_forward_length`]: whole(config.intermediate_size),
  [`${architecture}.attention.head_count`]: whole(config.num_attention_heads),
});

const specialIds = (tokenizer) => new Set(tokenizer.added_tokens.map(({ id }) => id));

/** SmolLM2. */
const llama = {
  metadata(config, tokenizer) {
    const tokens = [];
    for (const [token, id] of Object.entries(tokenizer.model.vocab)) tokens[id] = token;
    const special = specialIds(tokenizer);
    const types = tokens.map((_token, id) => (special.has(id) ? TOKEN.control : TOKEN.normal));
    return {
      ...sizes('llama', config),
      'llama.attention.head_count_kv': whole(config.num_key_value_heads),
      'llama.attention.layer_norm_rms_epsilon': real(config.rms_norm_eps),
      'llama.rope.freq_base': real(config.rope_theta),
      'tokenizer.ggml.model': text('gpt2'),
      'tokenizer.ggml.pre': text('smollm'),
      'tokenizer.ggml.tokens': list(STRING, tokens),
      'tokenizer.ggml.token_type': list(INT32, types),
      'tokenizer.ggml.merges': list(STRING, tokenizer.model.merges),
      'tokenizer.ggml.bos_token_id': whole(config.bos_token_id),
      'tokenizer.ggml.eos_token_id': whole(config.eos_token_id),
      'tokenizer.ggml.add_bos_token': flag(false),
    };
  },
  names: {
    'model.embed_tokens': 'token_embd',
    'model.norm': 'output_norm',
    'model.layers.#.input_layernorm': 'blk.#.attn_norm',
    'model.layers.#.self_attn.q_proj': 'blk.#.attn_q',
    'model.layers.#.self_attn.k_proj': 'blk.#.attn_k',
    'model.layers.#.self_attn.v_proj': 'blk.#.attn_v',
    'model.layers.#.self_attn.o_proj': 'blk.#.attn_output',
    'model.layers.#.post_attention_layernorm': 'blk.#.ffn_norm',
    'model.layers.#.mlp.gate_proj': 'blk.#.ffn_gate',
    'model.layers.#.mlp.up_proj': 'blk.#.ffn_up',
    'model.layers.#.mlp.down_proj': 'blk.#.ffn_down',
  },
  /** llama.cpp rotates neighbouring rows of a query or key head, where the original rotates its two halves. */
  rowOrder(name, config) {
    if (!/attn_[qk]\./.test(name)) return undefined;
    const head = config.hidden_size / config.num_attention_heads;
    return (row) => row - (row % head) + Math.floor((row % head) / 2) + (row % 2) * (head / 2);
  },
};

/** MiniLM, with XLM-R's vocabulary. */
const bert = {
  metadata(config, tokenizer) {
    const { vocab, unk_id: unknown } = tokenizer.model;
    const special = specialIds(tokenizer);
    const entries = Array.from({ length: config.vocab_size }, (_entry, id) => vocab[id] ?? [`[PAD${id}]`, 0]);
    const typeOf = (id) => {
      if (id === unknown) return TOKEN.unknown;
      if (special.has(id)) return TOKEN.control;
      return id < vocab.length ? TOKEN.normal : TOKEN.unused;
    };
    const idOf = (token) => whole(vocab.findIndex(([piece]) => piece === token));
    const characterMap = Buffer.from(tokenizer.normalizer.precompiled_charsmap, 'base64');
    return {
      ...sizes('bert', config),
      'bert.attention.layer_norm_epsilon': real(config.layer_norm_eps),
      'bert.attention.causal': flag(false),
      'bert.pooling_type': whole(MEAN_POOLING),
      'tokenizer.ggml.model': text('t5'),
      'tokenizer.ggml.tokens': list(
        STRING,
        entries.map(([piece]) => piece),
      ),
      'tokenizer.ggml.scores': list(
        FLOAT32,
        entries.map(([, score]) => score),
      ),
      'tokenizer.ggml.token_type': list(INT32, [...entries.keys()].map(typeOf)),
      'tokenizer.ggml.token_type_count': whole(config.type_vocab_size),
      'tokenizer.ggml.precompiled_charsmap': list(INT8, [...Int8Array.from(characterMap)]),
      'tokenizer.ggml.add_space_prefix': flag(true),
      'tokenizer.ggml.remove_extra_whitespaces': flag(true),
      'tokenizer.ggml.bos_token_id': idOf('<s>'),
      'tokenizer.ggml.eos_token_id': idOf('</s>'),
      'tokenizer.ggml.padding_token_id': idOf('<pad>'),
      'tokenizer.ggml.unknown_token_id': whole(unknown),
    };
  },
  names: {
    'embeddings.word_embeddings': 'token_embd',
    'embeddings.position_embeddings': 'position_embd',
    'embeddings.token_type_embeddings': 'token_types',
    'embeddings.LayerNorm': 'token_embd_norm',
    'encoder.layer.#.attention.self.query': 'blk.#.attn_q',
    'encoder.layer.#.attention.self.key': 'blk.#.attn_k',
    'encoder.layer.#.attention.self.value': 'blk.#.attn_v',
    'encoder.layer.#.attention.output.dense': 'blk.#.attn_output',
    'encoder.layer.#.attention.output.LayerNorm': 'blk.#.attn_output_norm',
    'encoder.layer.#.intermediate.dense': 'blk.#.ffn_up',
    'encoder.layer.#.output.dense': 'blk.#.ffn_down',
    'encoder.layer.#.output.LayerNorm': 'blk.#.layer_output_norm',
  },
};

/** The same, but its places are numbered from 2, and llama.cpp's from 0. */
const roberta = {
  ...bert,
  rowOrder: (name, config) =>
    name === 'position_embd.weight' ? (row) => (row + 2) % config.max_position_embeddings : undefined,
};

/** By the `model_type` of a model's config.json. `#` in a name is a layer's number. */
export const ARCHITECTURES = { llama, bert, 'xlm-roberta': roberta };
