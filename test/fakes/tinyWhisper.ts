const WIDTH = 8
const WORDS = ['Ġa', 'Ġb', '.']
const END = WORDS.length
/** 0.125 as a 16-bit float. */
const AN_EIGHTH = 0x3000

function shapes(): Record<string, number[]> {
  const all: Record<string, number[]> = {
    'encoder.embed_positions.weight': [1500, WIDTH],
    'decoder.embed_positions.weight': [448, WIDTH],
    'decoder.embed_tokens.weight': [END + 7, WIDTH],
  }
  const add = (name: string, ...inputs: number[]) =>
    Object.assign(all, { [`${name}.weight`]: [WIDTH, ...inputs], [`${name}.bias`]: [WIDTH] })
  add('encoder.conv1', 80, 3)
  add('encoder.conv2', WIDTH, 3)
  for (const side of ['encoder', 'decoder']) {
    const layer = `${side}.layers.0`
    add(`${side}.layer_norm`)
    add(`${layer}.final_layer_norm`)
    for (const name of ['fc1', 'fc2']) add(`${layer}.${name}`, WIDTH)
    for (const attention of ['self_attn', 'encoder_attn']) {
      add(`${layer}.${attention}_layer_norm`)
      for (const part of ['q', 'k', 'v', 'out']) add(`${layer}.${attention}.${part}_proj`, WIDTH)
    }
  }
  return all
}

function weights(): Buffer {
  let bytes = 0
  const entries = Object.entries(shapes()).map(([name, shape]) => {
    const start = bytes
    bytes += shape.reduce((size, length) => size * length, 2)
    return [`model.${name}`, { dtype: 'F16', shape, data_offsets: [start, bytes] }]
  })
  const header = Buffer.from(JSON.stringify(Object.fromEntries(entries)))
  const values = new Uint16Array(bytes / 2).map((_, index) => AN_EIGHTH + ((index * 37) % 1024))
  return Buffer.concat([
    Buffer.from(BigUint64Array.of(BigInt(header.length)).buffer),
    header,
    Buffer.from(values.buffer),
  ])
}

const json = (value: object): Buffer => Buffer.from(JSON.stringify(value))

/** The files of a checkpoint with Whisper's layout and meaningless weights. It converts at once. */
export const TINY_WHISPER: Record<string, Buffer> = {
  'model.safetensors': weights(),
  'config.json': json({
    model_type: 'whisper',
    d_model: WIDTH,
    num_mel_bins: 80,
    encoder_layers: 1,
    encoder_attention_heads: 2,
    decoder_layers: 1,
    decoder_attention_heads: 2,
    max_target_positions: 448,
  }),
  'generation_config.json': json({
    eos_token_id: END,
    decoder_start_token_id: END + 1,
    prev_sot_token_id: END + 2,
    no_timestamps_token_id: END + 3,
    lang_to_id: { '<|ko|>': END + 4, '<|en|>': END + 5 },
    task_to_id: { transcribe: END + 6 },
    suppress_tokens: [],
    alignment_heads: [[0, 1]],
  }),
  'tokenizer_config.json': json({}),
  'tokenizer.json': json({
    added_tokens: [],
    normalizer: null,
    pre_tokenizer: { type: 'ByteLevel' },
    post_processor: null,
    decoder: { type: 'ByteLevel' },
    model: {
      type: 'BPE',
      vocab: Object.fromEntries(WORDS.map((word, id) => [word, id])),
      merges: [],
    },
  }),
}
