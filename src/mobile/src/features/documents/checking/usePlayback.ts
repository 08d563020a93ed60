import type { TranscriptSentence } from '@musarok/domain/minutes/transcript'
import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { toast, toastError } from '../../../components/feedback'
import { useRecorderState } from '../../recorder/hooks'
import { useSession } from '../../session/hooks'
import { createPlayback, type PlaybackState } from './playback'

export interface Playback extends PlaybackState {
  play(sentences: TranscriptSentence[]): void
  stop(): void
}

/** Plays sentences of a document's recordings, until the component goes. */
export function usePlayback(documentId: string): Playback {
  const { t } = useTranslation('documents')
  const session = useSession()
  const { store, play, stop } = useMemo(
    () => createPlayback(session, documentId),
    [session, documentId]
  )
  const isRecording = useRecorderState((state) => !!state.recording)
  useEffect(() => stop, [stop])

  return {
    ...useStore(store),
    stop,
    play(sentences) {
      // The player would take the audio session away from the microphone.
      if (isRecording) toast(t('stopRecordingFirst'))
      else play(sentences).catch(toastError)
    },
  }
}
