import { startWorkers } from './app'
import { openServices } from './openServices'
import { onShutdown } from './platform/shutdown'
import { readSettings } from './settings'

const services = await openServices(readSettings(process.env))
await startWorkers(services)
onShutdown(() => services.close())
