import type { Source } from '@musarok/domain/documents/content'
import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { toastError } from '../../../components/feedback'
import { useSession } from '../../session/hooks'
import { createPlayback, type PlaybackState } from './playback'

export interface Playback extends PlaybackState {
  play(sentences: Source[]): void
  stop(): void
}

/** Plays sentences of a document's recordings, until the component goes. */
export function usePlayback(documentId: string): Playback {
  const session = useSession()
  const { store, play, stop } = useMemo(
    () => createPlayback(session, documentId),
    [session, documentId]
  )
  useEffect(() => stop, [stop])
  return { ...useStore(store), stop, play: (sentences) => void play(sentences).catch(toastError) }
}
