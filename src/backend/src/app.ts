import type { Route } from '@musarok/domain/api/route'
import type { FastifyInstance } from 'fastify'
import { FEATURES } from './features'
import { authenticate } from './features/accounts/sessions'
import { createApi } from './platform/http/api'
import { serveHealth } from './platform/http/health'
import { createHttpServer } from './platform/http/server'
import { serveWebsite } from './platform/http/website'
import type { Services } from './services'

export interface App {
  server: FastifyInstance
  routes: Route[]
}

/** The API and the website. It holds no state, so any number can run side by side. */
export async function buildApp(services: Services): Promise<App> {
  const server = await createHttpServer(services.settings, services.log)
  const api = createApi(server, (token, route) => authenticate(services, token, route))
  for (const feature of FEATURES) feature.routes?.(api, services)
  serveHealth(server, services.db)
  await serveWebsite(server, services.settings.WEBSITE_DIR)
  return { server, routes: api.routes }
}

/** Takes jobs until the services are closed. */
export async function startWorkers(services: Services): Promise<void> {
  for (const worker of FEATURES.flatMap(({ workers = [] }) => workers)) await worker.start(services)
  for (const feature of FEATURES)
    feature.warmUp?.(services).catch((err: unknown) => services.log.warn({ err }, 'warm-up failed'))
}
