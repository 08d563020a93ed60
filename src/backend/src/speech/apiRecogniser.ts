import { z } from 'zod'
import { secondsOf } from './audio/samples'
import { toWav } from './audio/wav'
import { reasonOf } from '../platform/reason'
import { SpeechError } from './errors'
import { hintOf } from './hint'
import type { Recogniser, Utterance, Word } from './recogniser'

const TIME_LIMIT_SECONDS = 120
const REST_SECONDS = 60
/** Whisper's text for noise lies below this mean log-probability, and its text for speech above. */
const LEAST_LOG_PROBABILITY = -1

export interface Endpoint {
  url: string
  model?: string
  key?: string
  limitSeconds?: number
}

const segmentSchema = z.object({
  text: z.string(),
  start: z.number(),
  end: z.number(),
  avg_logprob: z.number().nullish(),
})
type Segment = z.infer<typeof segmentSchema>

const answerSchema = z.object({ text: z.string(), segments: z.array(segmentSchema).nullish() })

const bareWords = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []

function mostlyFrom(source: string, { text }: Segment): boolean {
  const known = new Set(bareWords(source))
  const words = bareWords(text)
  return words.filter((word) => known.has(word)).length > words.length / 2
}

/** A segment has one time and one probability, so its words share them by their length. */
function wordsOf(segment: Segment, seconds: number): Word[] {
  const text = segment.text.normalize().trim()
  const length = Math.max(0, segment.end - segment.start)
  const secondAt = (index: number): number =>
    Math.max(0, Math.min(seconds, segment.start + (length * index) / text.length))
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    start: secondAt(index),
    end: secondAt(index + word.length),
    logProbability: segment.avg_logprob ?? 0,
  }))
}

function isSpeech({ text, avg_logprob }: Segment): boolean {
  const namesASound = /^\s*[[(].*[\])]\s*$/.test(text)
  return !namesASound && (avg_logprob ?? 0) >= LEAST_LOG_PROBABILITY
}

/** A model behind `POST /audio/transcriptions`, as vLLM and whisper.cpp serve it. */
export function createApiRecogniser({
  url,
  model,
  key,
  limitSeconds = TIME_LIMIT_SECONDS,
}: Endpoint): Recogniser {
  let format: 'verbose_json' | 'json' = 'verbose_json'
  // Stopped meetings wait in one line, and must not each sit out a whole time-out. So after one,
  // the next call gets less time, and if that hangs too, calls fail at once for a while.
  let hasJustHung = false
  let restsUntil = 0

  async function ask(utterance: Utterance, hint: string, signal: AbortSignal): Promise<Segment[]> {
    const body = new FormData()
    body.set('file', new Blob([toWav(utterance.samples)], { type: 'audio/wav' }), 'speech.wav')
    body.set('language', utterance.language)
    body.set('response_format', format)
    if (model) body.set('model', model)
    if (hint) body.set('prompt', hint)
    // For whisper.cpp, which else ends segments inside a syllable and runs its encoder twice.
    body.set('split_on_word', 'true')
    body.set('no_language_probabilities', 'true')

    const response = await fetch(`${url.replace(/\/$/, '')}/audio/transcriptions`, {
      method: 'POST',
      headers: key ? { authorization: `Bearer ${key}` } : {},
      body,
      redirect: 'error',
      signal,
    })
    const content = await response.text()
    // vLLM refuses the verbose format for a model that has no time stamps.
    if (
      response.status === 400 &&
      body.get('response_format') !== 'json' &&
      content.includes('verbose_json')
    ) {
      format = 'json'
      return ask(utterance, hint, signal)
    }
    if (!response.ok) throw new Error(`status ${response.status}, ${content.slice(0, 200)}`)
    const { text, segments } = answerSchema.parse(JSON.parse(content))
    return (
      segments?.length ? segments : [{ text, start: 0, end: secondsOf(utterance.samples) }]
    ).filter(isSpeech)
  }

  /** What looks like the hint counts only if the model also hears it without the hint. */
  async function askWithoutEcho(utterance: Utterance, signal: AbortSignal): Promise<Segment[]> {
    const { terms, language } = utterance
    const hint = terms.length > 0 ? hintOf(terms, language) : ''
    const segments = await ask(utterance, hint, signal)
    return segments.some((segment) => mostlyFrom(hint, segment))
      ? ask(utterance, '', signal)
      : segments
  }

  return {
    prepare: () => Promise.resolve(),
    state: () => ({ status: 'ready' }),
    close: () => Promise.resolve(),
    async recognise(utterance, signal) {
      const seconds = hasJustHung ? limitSeconds / 4 : limitSeconds
      const limit = AbortSignal.timeout(seconds * 1000)
      try {
        if (Date.now() < restsUntil) throw new Error('it has stopped answering')
        const segments = await askWithoutEcho(
          utterance,
          signal ? AbortSignal.any([signal, limit]) : limit
        )
        hasJustHung = false
        return segments.flatMap((segment) => wordsOf(segment, secondsOf(utterance.samples)))
      } catch (error) {
        signal?.throwIfAborted()
        if (limit.aborted && hasJustHung) restsUntil = Date.now() + REST_SECONDS * 1000
        hasJustHung = limit.aborted && !hasJustHung
        const reason = limit.aborted ? `no answer within ${seconds} s` : reasonOf(error)
        throw new SpeechError('recognition_failed', `The transcription endpoint failed: ${reason}`)
      }
    },
  }
}
