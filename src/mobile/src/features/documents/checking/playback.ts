import type { Source } from '@musarok/domain/documents/content'
import type { TranscriptSentence } from '@musarok/domain/minutes/transcript'
import { getAudioClip } from '@musarok/domain/processing/routes'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Session } from '../../session/session'

/** Short enough to start at once on a site's connection. */
const CLIP_SECONDS = 45
/** A longer pause is skipped. */
const PAUSE_SECONDS = 3
/** The recogniser's times can cut into the first and the last word. */
const MARGIN_SECONDS = 0.3

export interface PlaybackState {
  /** The sentence that is being fetched or heard. */
  current: TranscriptSentence | undefined
  isLoading: boolean
}

interface PlaybackControl {
  store: StoreApi<PlaybackState>
  play(sentences: TranscriptSentence[]): Promise<void>
  stop(): void
}

interface Clip extends Source {
  sentences: TranscriptSentence[]
}

const SILENT: PlaybackState = { current: undefined, isLoading: false }

/** Sentences that follow each other are fetched and played as one. */
function clipsOf(sentences: TranscriptSentence[]): Clip[] {
  const clips: Clip[] = []
  for (const sentence of sentences) {
    const { recordingId } = sentence
    const start = Math.max(0, sentence.start - MARGIN_SECONDS)
    const end = sentence.end + MARGIN_SECONDS
    const last = clips.at(-1)
    if (
      last?.recordingId === recordingId &&
      start - last.end < PAUSE_SECONDS &&
      end - last.start < CLIP_SECONDS
    ) {
      last.end = end
      last.sentences.push(sentence)
    } else {
      clips.push({ recordingId, start, end, sentences: [sentence] })
    }
  }
  return clips
}

export function createPlayback({ api, device }: Session, documentId: string): PlaybackControl {
  const { player, files } = device
  const store = createStore(() => SILENT)
  let running: AbortController | undefined

  function hear(fileName: string, clip: Clip, signal: AbortSignal): Promise<void> {
    let unsubscribe: () => void
    return new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve())
      unsubscribe = player.onProgress(({ seconds, ended }) => {
        const current = clip.sentences.find(({ end }) => end > clip.start + seconds)
        if (current) store.setState({ current, isLoading: false })
        if (ended) resolve()
      })
      player.play(fileName, 0).catch(reject)
    }).finally(() => unsubscribe())
  }

  async function playClip(clip: Clip, signal: AbortSignal): Promise<void> {
    const { recordingId: id, start, end } = clip
    const fileName = `clip-${device.randomId()}.mp3`
    store.setState({ current: clip.sentences[0], isLoading: true })
    try {
      await api.download(
        getAudioClip,
        { params: { documentId, id }, query: { start, end } },
        fileName
      )
      if (!signal.aborted) await hear(fileName, clip, signal)
    } finally {
      await files.remove(fileName)
    }
  }

  function stop(): void {
    if (!running) return
    running.abort()
    running = undefined
    store.setState(SILENT)
    void player.stop()
  }

  async function play(sentences: TranscriptSentence[]): Promise<void> {
    stop()
    running = new AbortController()
    const { signal } = running
    try {
      for (const clip of clipsOf(sentences)) if (!signal.aborted) await playClip(clip, signal)
    } finally {
      if (!signal.aborted) stop()
    }
  }

  return { store, play, stop }
}
