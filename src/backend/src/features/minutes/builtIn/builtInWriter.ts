import { LANGUAGES } from '@musarok/domain/language'
import { sentencesOf } from '../sentences'
import type { MinutesWriter } from '../writer'
import { draftOf } from './draft'
import { modelsOf } from './models'

/** Filling one form reads every word list that a real one needs. */
const REHEARSALS = {
  ko: '오늘은 비계 해체합니다. 낭간 없는 데서 떨어질 수 있으니까 안전대 거세요.',
  en: "Today we're stripping the scaffold. You could fall off the edge, so clip on.",
}

export const builtInWriter: MinutesWriter = {
  async prepare(languages = LANGUAGES) {
    for (const language of languages) {
      const sentences = sentencesOf(REHEARSALS[language], language)
      draftOf(await modelsOf(language), { type: 'tbm', language, sentences })
    }
  },

  async write(request) {
    const models = await modelsOf(request.language)
    request.signal?.throwIfAborted()
    return draftOf(models, request)
  },
}
