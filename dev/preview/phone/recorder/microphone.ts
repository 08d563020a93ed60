import { levelOf, type Source } from './source'

const CHUNK_MS = 1_000

export async function openMicrophone(): Promise<Source> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
  const context = new AudioContext()
  const analyser = context.createAnalyser()
  context.createMediaStreamSource(stream).connect(analyser)
  const samples = new Float32Array(analyser.fftSize)

  const chunks: Blob[] = []
  const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm', audioBitsPerSecond: 48_000 })
  recorder.ondataavailable = ({ data }) => chunks.push(data)
  const stopped = new Promise((resolve) => (recorder.onstop = resolve))
  recorder.start(CHUNK_MS)

  return {
    take(positionMs) {
      analyser.getFloatTimeDomainData(samples)
      return { bytes: chunks.splice(0), positionMs, levelDb: levelOf(samples) }
    },
    async close() {
      recorder.stop()
      await stopped
      stream.getTracks().forEach((track) => track.stop())
      await context.close()
      return chunks.splice(0)
    },
  }
}
