import type { Player } from '../../../../src/mobile/src/device/audio'
import type { Disk } from './disk'

export function createPlayer(disk: Disk): Player {
  const audio = new Audio()
  return {
    async play(fileName, fromSeconds) {
      URL.revokeObjectURL(audio.src)
      audio.src = URL.createObjectURL(disk.read(fileName))
      audio.currentTime = fromSeconds
      await audio.play()
    },
    stop: async () => audio.pause(),
    onProgress(listener) {
      const report = () => listener({ seconds: audio.currentTime, ended: audio.ended })
      audio.addEventListener('timeupdate', report)
      return () => audio.removeEventListener('timeupdate', report)
    },
  }
}
