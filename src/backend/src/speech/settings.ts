import { availableParallelism } from 'node:os'
import envPaths from 'env-paths'
import { z } from 'zod'

export const DEFAULT_MODEL = 'openai/whisper-small'

/** The decoder waits on memory, so threads past these add little. */
const MOST_USEFUL_THREADS = 4

export const speechSettingsSchema = z.object({
  /** A Whisper checkpoint: `owner/name`, `owner/name@revision`, or the path of a folder. */
  SPEECH_MODEL: z.string().min(1).default(DEFAULT_MODEL),
  SPEECH_HUB_URL: z.url({ protocol: /^https?$/ }).default('https://huggingface.co'),
  SPEECH_CACHE_DIR: z
    .string()
    .min(1)
    .default(envPaths('musarok', { suffix: '' }).cache),
  SPEECH_THREADS: z.coerce
    .number()
    .int()
    .min(1)
    .default(Math.min(availableParallelism(), MOST_USEFUL_THREADS)),
  /** The base of an `/audio/transcriptions` endpoint. When set, no model runs on this machine. */
  SPEECH_API_URL: z.url({ protocol: /^https?$/ }).optional(),
  SPEECH_API_MODEL: z.string().optional(),
  SPEECH_API_KEY: z.string().optional(),
})
export type SpeechSettings = z.infer<typeof speechSettingsSchema>
