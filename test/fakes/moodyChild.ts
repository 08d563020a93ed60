import { once } from 'node:events'
import { serveParent } from '@musarok/backend/platform/child'
import { SpeechError } from '@musarok/backend/speech/errors'

// A child process that misbehaves as it is told to, and otherwise answers with its id.
serveParent(async (request: string, signal) => {
  if (request === 'crash') process.exit(3)
  if (request === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0)
  if (request === 'refuse') throw new SpeechError('not_audio', 'No sound')
  if (request === 'work') await once(signal, 'abort')
  return process.pid
})
