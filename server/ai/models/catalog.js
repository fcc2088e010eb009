// The trained models, each under Apache-2.0 or MIT. Every file is pinned by its SHA-256.

/** These make the grade, and run everywhere. */
export const SMALL = ['meaning', 'fluency'];

const SMOL_TOKENIZER = { bytes: 2104556, sha256: '9ca9acddb6525a194ec8ac7a87f24fbba7232a9a15ffa1af0c1224fcd888e47c' };

/**
 * `original` is the publisher's weights, which are packed as GGUF here, with `precision` for the matrices.
 * `published` is a GGUF of the publisher's, which is taken instead where the hub serves it.
 */
export const CATALOG = {
  meaning: {
    name: 'paraphrase-multilingual-MiniLM-L12-v2',
    precision: 'Q8_0',
    original: {
      repo: 'sentence-transformers/paraphrase-multilingual-MiniLM-L12-v2',
      revision: 'e8f8c211226b894fcb81acc59f3b34ba3efd5f42',
      files: {
        'config.json': { bytes: 645, sha256: '6300193cb75e01cf80c96decef7187dfb33094d97cc1490b7ead6ff134476e4e' },
        'tokenizer.json': {
          bytes: 9081518,
          sha256: '2c3387be76557bd40970cec13153b3bbf80407865484b209e655e5e4729076b8',
        },
        'model.safetensors': {
          bytes: 470641600,
          sha256: 'eaa086f0ffee582aeb45b36e34cdd1fe2d6de2bef61f8a559a1bbc9bd955917b',
        },
      },
    },
  },
  fluency: {
    name: 'SmolLM2-135M-Instruct',
    precision: 'Q8_0',
    original: {
      repo: 'HuggingFaceTB/SmolLM2-135M-Instruct',
      revision: '12fd25f77366fa6b3b4b768ec3050bf629380bac',
      files: {
        'config.json': { bytes: 861, sha256: '8eb740e8bbe4cff95ea7b4588d17a2432deb16e8075bc5828ff7ba9be94d982a' },
        'tokenizer.json': SMOL_TOKENIZER,
        'model.safetensors': {
          bytes: 269060552,
          sha256: '5af571cbf074e6d21a03528d2330792e532ca608f24ac70a143f6b369968ab8c',
        },
      },
    },
  },
  nuance: {
    name: 'multilingual-e5-large-instruct',
    precision: 'Q8_0',
    original: {
      repo: 'intfloat/multilingual-e5-large-instruct',
      revision: '2c2f4331d31ac0028b5b492c9469f8fa57a65d46',
      files: {
        'config.json': { bytes: 690, sha256: 'd185df634c872f06fc6dcb3bad4375d3c447234baea8a6e548103f653b595a35' },
        'tokenizer.json': {
          bytes: 17082756,
          sha256: 'f59925fcb90c92b894cb93e51bb9b4a6105c5c249fe54ce1c704420ac39b81af',
        },
        'model.safetensors': {
          bytes: 1119825680,
          sha256: 'dd6b6e4f52db0a7aff83a13d10e6c5342ef9f6ab799bad3221f4b35ef390fa85',
        },
      },
    },
  },
  large: {
    name: 'SmolLM2-1.7B-Instruct',
    precision: 'Q4_0',
    published: {
      repo: 'HuggingFaceTB/SmolLM2-1.7B-Instruct-GGUF',
      revision: '2d4a76a30b4af41ecd395c35725ac11688d4cfe4',
      files: {
        'smollm2-1.7b-instruct-q4_k_m.gguf': {
          bytes: 1055609536,
          sha256: 'decd2598bc2c8ed08c19adc3c8fdd461ee19ed5708679d1c54ef54a5a30d4f33',
        },
      },
    },
    original: {
      repo: 'HuggingFaceTB/SmolLM2-1.7B-Instruct',
      revision: '31b70e2e869a7173562077fd711b654946d38674',
      files: {
        'config.json': { bytes: 908, sha256: '994f50b16abb4ae00880baefe03c10260b5bd608d2bf586f7056ca05a534feea' },
        'tokenizer.json': SMOL_TOKENIZER,
        'model.safetensors': {
          bytes: 3422777952,
          sha256: 'f55217be716b6a997b97b9d8d7eb6fad02e00858f5010ec24f64603c3a98a0e8',
        },
      },
    },
  },
};
