import { createSound } from 'react-native-nitro-sound'
import type { Player } from '../audio'
import type { Folders } from './folders'
import { createListeners } from './listeners'

const PROGRESS_SECONDS = 0.25

export function createPlayer(folders: Folders, isRecording: () => boolean): Player {
  const sound = createSound()
  const progress = createListeners<{ seconds: number; ended: boolean }>()

  sound.setSubscriptionDuration(PROGRESS_SECONDS)
  sound.addPlayBackListener(({ currentPosition }) =>
    progress.emit({ seconds: currentPosition / 1000, ended: false })
  )
  sound.addPlaybackEndListener(({ duration }) =>
    progress.emit({ seconds: duration / 1000, ended: true })
  )

  return {
    async play(fileName, fromSeconds) {
      // On iOS playing switches the audio session over, which ends the recording.
      if (isRecording()) throw new Error('Nothing can be played while recording')
      // Otherwise iOS leaves the last file's progress timer running.
      await sound.stopPlayer()
      await sound.startPlayer(await folders.pathOf(fileName))
      await sound.seekToPlayer(fromSeconds * 1000)
    },
    async stop() {
      await sound.stopPlayer()
    },
    onProgress: progress.add,
  }
}
