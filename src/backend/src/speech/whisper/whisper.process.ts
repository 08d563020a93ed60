import { serveParent } from '../../platform/child'
import type { WhisperRequest } from './localRecogniser'
import { loadWhisper, type Whisper } from './whisper'

const [folder = '', threads] = process.argv.slice(2)
let whisper: Whisper | undefined

serveParent(async (request: WhisperRequest, signal) => {
  whisper ??= await loadWhisper(folder, Number(threads))
  return request === 'load' ? [] : whisper(request, signal)
})
