import { buildApp, startWorkers } from './app'
import { openServices } from './openServices'
import { onShutdown } from './platform/shutdown'
import { readSettings } from './settings'

const settings = readSettings(process.env)
const services = await openServices(settings)
const { server } = await buildApp(services)
await server.listen({ host: settings.HOST, port: settings.PORT })
await startWorkers(services)

onShutdown(async () => {
  await server.close()
  await services.close()
})
