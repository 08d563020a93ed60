import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { z } from 'zod'

export const WEIGHTS_FILE = 'model.safetensors'
export const DESCRIPTION_FILES = [
  'config.json',
  'generation_config.json',
  'tokenizer.json',
  'tokenizer_config.json',
] as const
type DescriptionFile = (typeof DESCRIPTION_FILES)[number]
export type CheckpointFile = DescriptionFile | typeof WEIGHTS_FILE

const sizesSchema = z.object({
  model_type: z.literal('whisper'),
  d_model: z.int(),
  num_mel_bins: z.int(),
  encoder_layers: z.int(),
  encoder_attention_heads: z.int(),
  decoder_layers: z.int(),
  decoder_attention_heads: z.int(),
  max_target_positions: z.int(),
})

const generationSchema = z.object({
  decoder_start_token_id: z.int(),
  eos_token_id: z.int(),
  prev_sot_token_id: z.int(),
  no_timestamps_token_id: z.int(),
  lang_to_id: z.object({ '<|ko|>': z.int(), '<|en|>': z.int() }),
  task_to_id: z.object({ transcribe: z.int() }),
  suppress_tokens: z.array(z.int()),
  alignment_heads: z.array(z.tuple([z.int(), z.int()])).min(1),
})

export type WhisperConfig = z.infer<typeof sizesSchema> & z.infer<typeof generationSchema>

export function readDescription(folder: string, file: DescriptionFile): object {
  return JSON.parse(readFileSync(join(folder, file), 'utf8')) as object
}

export function readConfig(folder: string): WhisperConfig {
  return {
    ...sizesSchema.parse(readDescription(folder, 'config.json')),
    ...generationSchema.parse(readDescription(folder, 'generation_config.json')),
  }
}
