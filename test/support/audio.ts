import { writeFile } from 'node:fs/promises'
import { runFfmpeg } from '@musarok/backend/speech/audio/ffmpeg'
import { SAMPLE_RATE } from '@musarok/backend/speech/audio/samples'

/** Writes `source` to `target` with ffmpeg's output options, such as `-t 20 -f adts`. */
export async function encode(source: string, target: string, options: string): Promise<string> {
  const { output, log } = await runFfmpeg(source, [], options.split(' '))
  if (output.length === 0) throw new Error(log)
  await writeFile(target, output)
  return target
}

export async function samplesOf(file: string): Promise<Float32Array> {
  const { output } = await runFfmpeg(
    file,
    [],
    ['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 'f32le']
  )
  return new Float32Array(output.buffer)
}
