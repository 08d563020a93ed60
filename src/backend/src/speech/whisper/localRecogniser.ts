import { createChild, processFile, type Child } from '../../platform/child'
import { reasonOf } from '../../platform/reason'
import { SpeechError, toSpeechError } from '../errors'
import { obtainModel } from '../model/cache'
import type { Recogniser, SpeechState, Utterance, Word } from '../recogniser'
import type { SpeechSettings } from '../settings'

/** For loading, and for one window: room for a large model on a busy machine. */
const TIME_LIMIT_SECONDS = 300

export type WhisperRequest = Utterance | 'load'
type WhisperChild = Child<WhisperRequest, Word[]>

/** Whisper on this machine, in a child process. */
export function createLocalRecogniser(settings: SpeechSettings): Recogniser {
  const closing = new AbortController()
  let state: SpeechState = { status: 'idle' }
  let child: WhisperChild | undefined
  let loading: Promise<WhisperChild> | undefined

  async function load(): Promise<WhisperChild> {
    try {
      const folder = await obtainModel(settings, (progress) => (state = progress), closing.signal)
      closing.signal.throwIfAborted()
      child = createChild(processFile('whisper', import.meta.url), toSpeechError, [
        folder,
        String(settings.SPEECH_THREADS),
      ])
      await child.call('load', { limitSeconds: TIME_LIMIT_SECONDS })
      state = { status: 'ready' }
      return child
    } catch (error) {
      await child?.close()
      loading = undefined
      state = { status: 'unavailable', reason: reasonOf(error) }
      throw new SpeechError(
        'model_unavailable',
        `The speech model ${settings.SPEECH_MODEL} is unavailable: ${state.reason}`
      )
    }
  }
  const loaded = (): Promise<WhisperChild> => (loading ??= load())

  return {
    async prepare() {
      await loaded().catch((error: unknown) => {
        if (!closing.signal.aborted) throw error
      })
    },
    state: () => state,
    recognise: async (utterance, signal) =>
      (await loaded()).call(utterance, { limitSeconds: TIME_LIMIT_SECONDS, signal }),
    async close() {
      closing.abort()
      await Promise.allSettled([child?.close(), loading])
    },
  }
}
