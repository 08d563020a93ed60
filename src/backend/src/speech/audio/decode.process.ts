import { serveParent } from '../../platform/child'
import { SpeechError } from '../errors'
import type { DecodeRequest } from './decoder'
import { runFfmpeg } from './ffmpeg'

/** What phones and browsers record. Playlists and other formats that name further files stay out. */
const FORMATS = 'aac,mov,matroska,ogg,mp3,amr,wav,flac'

serveParent(async ({ file, from, seconds, rate, encoding }: DecodeRequest): Promise<Uint8Array> => {
  const seek = from > 0 ? ['-ss', from.toFixed(3)] : []
  // `async` fills a gap in the time stamps with silence, so that counting samples and seeking agree.
  const mono = ['-af', `aresample=${rate}:async=1`, '-ac', '1']
  const { output, log } = await runFfmpeg(
    file,
    ['-protocol_whitelist', 'file', '-format_whitelist', FORMATS, ...seek],
    ['-map', '0:a:0', '-t', seconds.toFixed(3), ...mono, ...encoding]
  )
  const foundSound = log.includes('Output #0')
  if (!foundSound) throw new SpeechError('not_audio', 'The file holds no audio that can be read')
  return output
})
