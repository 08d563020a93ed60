import { once } from 'node:events'
import { readFile, stat } from 'node:fs/promises'
import { speechSettingsSchema } from '@musarok/backend/speech/settings'
import {
  createSpeech,
  type SpeechState,
  type TranscribeRequest,
} from '@musarok/backend/speech/speech'
import { RECORDED_BYTES_PER_SECOND as SECOND } from '@musarok/domain/processing/length'

const MARK = 'scripted:'
const WINDOW_SECONDS = 30

/** What is heard, one sentence a second, in audio that brings no script of its own. */
export const MEETING = {
  ko: [
    '오늘은 3층 외부 비계 해체 작업을 합니다.',
    '비계 위에서 작업하다가 추락할 위험이 있습니다.',
    '안전대를 꼭 체결하고 작업하세요.',
  ],
  en: [
    'Today we are dismantling the scaffold on the third floor.',
    'There is a risk of falling from the scaffold.',
    'Keep your harness clipped on at all times.',
  ],
}

/** Bytes that the scripted recogniser hears as `seconds` of audio, with `said[n]` at second n. */
export function scriptedAudio(seconds: number, said: Record<number, string> = {}): Buffer {
  const audio = Buffer.alloc(Math.round(seconds * SECOND), ' ')
  for (let second = 0; second < seconds; second++)
    audio.write(MARK + (said[second] ?? ''), second * SECOND)
  return audio
}

type Window = TranscribeRequest & { to: number; texts: string[] }

/**
 * Speech with no model. Real audio is measured and clipped by the real decoder. With
 * `bytesPerSecond`, any bytes count as audio.
 */
export function createScriptedSpeech({ bytesPerSecond }: { bytesPerSecond?: number } = {}) {
  const real = createSpeech(speechSettingsSchema.parse({}))
  const lengths = new Map<string, number>()

  /** Once for each size of a file, since an hour takes seconds. */
  async function decodedLength(file: string, atMost?: number) {
    const key = `${file} ${(await stat(file)).size}`
    if (!lengths.has(key)) lengths.set(key, await real.measure(file, atMost))
    return lengths.get(key)
  }

  async function read(file: string) {
    const bytes = await readFile(file)
    if (bytes.toString('utf8', 0, MARK.length) === MARK) {
      const textAt = (second: number) =>
        bytes.toString('utf8', second * SECOND + MARK.length, (second + 1) * SECOND).trim()
      return { seconds: bytes.length / SECOND, textAt }
    }
    return { seconds: bytesPerSecond && bytes.length / bytesPerSecond }
  }

  const speech = {
    /** Every window that was recognised, in order. */
    heard: [] as Window[],
    /** Runs before each window. Hold it to be slow, or throw to fail. */
    onWindow: (() => {}) as (window: Window) => unknown,
    onPrepare: (() => {}) as () => unknown,
    modelState: { status: 'ready' } as SpeechState,

    reset() {
      const modelState = { status: 'ready' }
      Object.assign(speech, { heard: [], onWindow() {}, onPrepare() {}, modelState })
    },

    prepare: async () => void (await speech.onPrepare()),
    state: () => speech.modelState,
    measure: async (file: string, atMost?: number) =>
      (await read(file)).seconds ?? decodedLength(file, atMost),
    clip: real.clip,
    close: real.close,

    async *transcribe(request: TranscribeRequest) {
      const { file, language, complete, signal } = request
      const audio = await read(file)
      // Decoding real audio for every piece would only slow the browser tests down.
      if (audio.seconds === undefined && !complete) return
      const seconds = audio.seconds ?? (await decodedLength(file))
      const textAt = audio.textAt ?? ((second: number) => MEETING[language][second])

      for (let { from } = request; complete ? from < seconds : from + WINDOW_SECONDS <= seconds;) {
        const to = Math.min(seconds, from + WINDOW_SECONDS)
        const sentences = []
        for (let start = Math.ceil(from); start < to; start++) {
          const text = textAt(start)
          if (text) sentences.push({ text, start, end: Math.min(to, start + 1), doubtful: false })
        }
        const window = { ...request, from, to, texts: sentences.map(({ text }) => text) }
        signal?.throwIfAborted()
        const held = speech.onWindow(window)
        if (held instanceof Promise)
          await Promise.race([held, ...(signal ? [once(signal, 'abort')] : [])])
        signal?.throwIfAborted()
        speech.heard.push(window)
        yield { from, to, sentences }
        from = to
      }
    },
  }
  return speech
}
