import { draftOf } from './builtIn/draft'
import { modelsOf } from './builtIn/models'
import type { MinutesSettings } from './settings'
import type { MinutesWriter } from './writer'

export function createMinutesWriter(_settings: MinutesSettings): MinutesWriter {
  return { write: async (request) => draftOf(modelsOf(request.language), request) }
}
