import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParams, idSchema } from '../api/schemas'
import { documentSchema } from '../documents/document'
import { languageSchema } from '../language'
import { LIMITS } from '../limits'
import { transcriptSentenceSchema } from '../minutes/transcript'

export const retryProcessing = defineRoute({
  method: 'POST',
  path: '/documents/:id/retry',
  summary: "Process a draft's recordings again; what a person typed stays",
  access: 'member',
  params: idParams,
  /** Without a language, each recording keeps its own. */
  body: z.object({ language: languageSchema.optional() }),
  response: documentSchema,
})

export const getTranscript = defineRoute({
  method: 'GET',
  path: '/documents/:id/transcript',
  summary: 'The sentences heard so far in all of its recordings, with their times',
  access: 'member',
  params: idParams,
  response: z.object({ sentences: z.array(transcriptSentenceSchema) }),
})

const second = z.coerce.number<number>().min(0)

export const getAudioClip = defineRoute({
  method: 'GET',
  path: '/documents/:documentId/recordings/:id/audio',
  summary: `A stretch of a recording as MP3, cut off after ${LIMITS.clipSeconds} seconds`,
  access: 'member',
  params: idParams.extend({ documentId: idSchema }),
  query: z.object({ start: second, end: second }),
  produces: 'audio/mpeg',
})
