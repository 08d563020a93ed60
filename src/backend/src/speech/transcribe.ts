import type { Language } from '@musarok/domain/language'
import type { TimedSentence } from '@musarok/domain/minutes/transcript'
import { findActivity } from './audio/activity'
import type { Decoder } from './audio/decoder'
import { joinSpans, sourceSpan } from './audio/join'
import { samplesIn, secondsOf } from './audio/samples'
import { firstWindow, LOOK_AHEAD_SECONDS, type Window } from './audio/windows'
import { listen } from './listen'
import type { Recogniser } from './recogniser'
import { endsSentence, sentencesFrom } from './sentences'

/** The seconds of speech in a window. Those of a growing file are shorter, so that less is left at Stop. */
const WINDOW_SECONDS = { complete: 28, growing: 20 }
/** Audio is decoded this much at a time, so memory does not grow with the file. */
const DECODED_SECONDS = { complete: 150, growing: LOOK_AHEAD_SECONDS + 1 }
/** A sentence that a window cuts off is heard again with the next, if it began after this share of it. */
const CARRY_OVER_FROM = 0.6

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

const toHundredths = (seconds: number): number => Math.round(seconds * 100) / 100

/** Ends a window in front of its last sentence, if that is unfinished and short. */
function withoutCutSentence(
  sentences: TimedSentence[],
  end: number
): { sentences: TimedSentence[]; end: number } {
  const [before, last] = [sentences.at(-2), sentences.at(-1)]
  if (!before || !last || endsSentence(last.text) || last.start < end * CARRY_OVER_FROM)
    return { sentences, end }
  return { sentences: sentences.slice(0, -1), end: (before.end + last.start) / 2 }
}

export async function* transcribe(
  decoder: Pick<Decoder, 'decode'>,
  recogniser: Pick<Recogniser, 'recognise'>,
  { file, language, from, complete, terms, signal }: TranscribeRequest
): AsyncGenerator<Stretch> {
  async function sentencesIn(audio: Float32Array, { spans }: Window): Promise<TimedSentence[]> {
    if (spans.length === 0) return []
    const words = await listen(
      recogniser,
      { samples: joinSpans(audio, spans), language, terms },
      signal
    )
    return sentencesFrom(
      words.map((word) => ({ ...word, ...sourceSpan(spans, word) })),
      language
    )
  }

  const kind = complete ? 'complete' : 'growing'
  let ahead: Float32Array = new Float32Array()
  let reachesEnd = false
  for (;;) {
    signal?.throwIfAborted()
    if (!reachesEnd && secondsOf(ahead) < LOOK_AHEAD_SECONDS) {
      ahead = await decoder.decode(file, from, DECODED_SECONDS[kind], signal)
      reachesEnd = secondsOf(ahead) < DECODED_SECONDS[kind] - 1
    }
    if (toHundredths(secondsOf(ahead)) === 0) return
    const audio = samplesIn(ahead, { start: 0, end: LOOK_AHEAD_SECONDS })
    const final = complete && reachesEnd && audio.length === ahead.length
    const window = firstWindow(findActivity(audio), WINDOW_SECONDS[kind], final)
    if (!window) return

    const heard = await sentencesIn(audio, window)
    const isLast = final && window.end === secondsOf(audio)
    const { sentences, end } = isLast
      ? { sentences: heard, end: window.end }
      : withoutCutSentence(heard, window.end)
    const inFile = (second: number): number => toHundredths(from + second)
    const to = inFile(end)
    yield {
      from,
      to,
      sentences: sentences.map((sentence) => ({
        ...sentence,
        start: inFile(sentence.start),
        end: inFile(sentence.end),
      })),
    }
    if (isLast) return
    ahead = samplesIn(ahead, { start: to - from, end: Infinity })
    from = to
  }
}
