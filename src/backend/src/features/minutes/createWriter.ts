import { builtInWriter } from './builtIn/builtInWriter'
import { createChatWriter } from './chat/chatWriter'
import type { MinutesSettings } from './settings'
import type { MinutesWriter } from './writer'

const ANSWER_TIMEOUT_MS = 180_000

export function createMinutesWriter(settings: MinutesSettings): MinutesWriter {
  const { MINUTES_API_URL: url, MINUTES_API_MODEL: model, MINUTES_API_KEY: key } = settings
  return url ? createChatWriter({ url, model, key, timeoutMs: ANSWER_TIMEOUT_MS }) : builtInWriter
}
