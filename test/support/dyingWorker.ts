import { startWorkers } from '@musarok/backend/app'
import { openServices } from '@musarok/backend/openServices'
import { readSettings } from '@musarok/backend/settings'
import { createScriptedSpeech } from '../fakes/speech'

// A worker process that is killed as it reaches the second of audio given as its argument.

const services = await openServices(readSettings(process.env))
const speech = createScriptedSpeech()
speech.onWindow = ({ from }) =>
  from >= Number(process.argv[2]) && process.kill(process.pid, 'SIGKILL')
await startWorkers({ ...services, speech })
