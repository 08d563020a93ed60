import { LANGUAGES } from '@musarok/domain/language'
import type { MinutesWriter } from '../writer'
import { draftOf } from './draft'
import { modelsOf } from './models'

export const builtInWriter: MinutesWriter = {
  async prepare() {
    for (const language of LANGUAGES) await this.write({ type: 'tbm', language, sentences: [] })
  },

  async write(request) {
    const models = await modelsOf(request.language)
    request.signal?.throwIfAborted()
    return draftOf(models, request)
  },
}
