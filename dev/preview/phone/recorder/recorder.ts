import type { Recorder, RecorderTick } from '../../../../src/mobile/src/device/audio'
import { simulator, watch } from '../../simulator'
import { clock, onClockStep } from '../device/clock'
import type { Disk } from '../device/disk'
import { openMicrophone } from './microphone'
import type { Source } from './source'
import { loadTape, playTape, type Tape } from './tape'

const TICK_MS = 200

export function createRecorder(disk: Disk): Recorder {
  const listeners = new Set<(tick: RecorderTick) => void>()
  let finishSegment: (() => Promise<void>) | undefined
  let tape: Tape | undefined

  // A pause only ends a segment. The recording is over when its indicator goes.
  watch(
    (state) => state.indicator === null,
    (isOver) => isOver && (tape = undefined)
  )
  watch(
    (state) => state.sound,
    () => (tape = undefined)
  )

  async function openSource(): Promise<Source> {
    const { sound, atOnce } = simulator.getState()
    if (sound === 'microphone') return openMicrophone()
    tape ??= await loadTape(sound)
    return playTape(tape, atOnce)
  }

  return {
    format: { extension: 'webm', mimeType: 'audio/webm' },

    async start(fileName) {
      if (finishSegment) throw new Error('A segment is being recorded already')
      const source = await openSource()
      const startedAt = clock.now()
      let writing = disk.write(fileName, new Blob())

      function append(bytes: BlobPart[]): Promise<void> {
        if (bytes.length > 0) writing = writing.then(() => disk.append(fileName, new Blob(bytes)))
        return writing
      }

      async function tick(): Promise<void> {
        const { bytes, ...reading } = source.take(clock.now() - startedAt)
        await append(bytes)
        if (finishSegment === finish) listeners.forEach((listener) => listener(reading))
      }

      async function finish(): Promise<void> {
        finishSegment = undefined
        clearInterval(ticker)
        stopFollowingClock()
        await append([...source.take(clock.now() - startedAt).bytes, ...(await source.close())])
      }

      const ticker = setInterval(tick, TICK_MS)
      const stopFollowingClock = onClockStep(tick)
      finishSegment = finish
      await writing
    },

    stop: async () => finishSegment?.(),

    onTick(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },

    onInterruption: (listener) => watch((state) => (state.inCall ? 'began' : 'ended'), listener),
  }
}
