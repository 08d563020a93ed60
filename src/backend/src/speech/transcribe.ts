import type { Language } from '@musarok/domain/language'
import type { TimedSentence } from '@musarok/domain/minutes/transcript'
import type { Decoder } from './audio/decoder'
import { samplesIn, secondsOf } from './audio/samples'
import { LONGEST_WINDOW_SECONDS, windowEnd } from './audio/windows'
import type { Recogniser } from './recogniser'

export interface TranscribeRequest {
  /** A path on this machine. It may be a torn ADTS or WebM file that is still being recorded. */
  file: string
  language: Language
  /** The second of the file to start at: 0, or the `to` of the last stretch that was saved. */
  from: number
  /** False while the file still grows: its tail is then left for a later call. */
  complete: boolean
  /** Words that this site uses, the most important first. */
  terms: string[]
  signal?: AbortSignal
}

/** What was said between two seconds of a file. Sentence times count from the file's start. */
export interface Stretch {
  from: number
  to: number
  sentences: TimedSentence[]
}

export async function* transcribe(
  decoder: Pick<Decoder, 'decode'>,
  recogniser: Pick<Recogniser, 'recognise'>,
  { file, language, from, complete, terms, signal }: TranscribeRequest
): AsyncGenerator<Stretch> {
  for (;;) {
    const ahead = await decoder.decode(file, from, LONGEST_WINDOW_SECONDS + 1, signal)
    const end = windowEnd(ahead)
    const last = end === secondsOf(ahead)
    if (end === 0 || (last && !complete)) return
    const samples = samplesIn(ahead, { start: 0, end })
    const phrases = await recogniser.recognise({ samples, language, terms }, signal)
    const sentences = phrases
      .filter((phrase) => phrase.logProbability > -1)
      .map((phrase) => ({
        text: phrase.text,
        start: from + Math.min(phrase.start, end),
        end: from + Math.min(phrase.end, end),
        doubtful: phrase.logProbability < -0.6,
      }))
    yield { from, to: from + end, sentences }
    if (last) return
    from += end
  }
}
