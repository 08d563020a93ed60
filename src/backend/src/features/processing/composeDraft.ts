import type { DocumentType } from '@musarok/domain/documents/content'
import { DRAFTED_FIELDS, type MinutesDraft } from '@musarok/domain/minutes/draft'
import type { TranscriptSentence } from '@musarok/domain/minutes/transcript'
import type { MinutesWriter } from '../minutes/writer'
import type { Part } from './parts'

interface Meeting {
  type: DocumentType
  parts: Part[]
  sentences: TranscriptSentence[]
}

/** One draft from all parts. A writer takes one language, so each language is written by itself. */
export async function composeDraft(
  writer: MinutesWriter,
  { type, parts, sentences: all }: Meeting,
  signal: AbortSignal
): Promise<MinutesDraft> {
  const whole: MinutesDraft = {
    lines: { workSummary: [], instructions: [], topic: [], instructor: [] },
    hazards: [],
  }
  for (const language of new Set(parts.map((part) => part.language))) {
    const spoken = parts.filter((part) => part.language === language)
    const picked = [...all.entries()].filter(([, { recordingId }]) =>
      spoken.some(({ id }) => id === recordingId)
    )
    if (picked.length === 0) continue

    const hints = spoken
      .flatMap((part) => part.segments)
      .flatMap((each) => each.transcript?.terms ?? [])
    const sentences = picked.map(([, sentence]) => sentence)
    const draft = await writer.write({
      type,
      language,
      sentences,
      terms: [...new Set(hints)],
      signal,
    })
    const inWhole = <Line extends { sentences: number[] }>(line: Line): Line => ({
      ...line,
      sentences: line.sentences.flatMap((index) => picked[index]?.[0] ?? []),
    })
    for (const field of DRAFTED_FIELDS) whole.lines[field].push(...draft.lines[field].map(inWhole))
    whole.hazards.push(...draft.hazards.map(inWhole))
  }
  return whole
}
