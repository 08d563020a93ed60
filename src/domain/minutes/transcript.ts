import { z } from 'zod'

/** One sentence as it was heard. Times are seconds from the start of its recording. */
const timedSentenceSchema = z.object({
  text: z.string(),
  start: z.number(),
  end: z.number(),
  /** The recogniser was unsure of these words. */
  doubtful: z.boolean(),
})
export type TimedSentence = z.infer<typeof timedSentenceSchema>

/** A sentence of a document's transcript, which can span several recordings. */
export const transcriptSentenceSchema = timedSentenceSchema.extend({ recordingId: z.uuid() })
export type TranscriptSentence = z.infer<typeof transcriptSentenceSchema>
