import Fastify, { type FastifyInstance } from 'fastify'
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client'
import { serveHealth } from './platform/http/health'
import type { Services } from './services'

const SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.2, 0.5, 1, 2.5, 5, 15]

function timeRequests(registry: Registry, api: FastifyInstance): void {
  const durations = new Histogram({
    name: 'musarok_request_duration_seconds',
    help: "The time to answer, by the route's pattern",
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS,
    registers: [registry],
  })
  api.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode }
    durations.observe(labels, reply.elapsedTime / 1000)
    done()
  })
}

/** Gives the function that reads the queues afresh. They are the same for every process. */
function watchQueues(registry: Registry, services: Services): () => Promise<void> {
  const gauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name: `musarok_${name}`, help, labelNames, registers: [registry] })
  const jobs = gauge('jobs', 'Jobs that are ready, active or given up', ['queue', 'state'])
  const drafts = gauge('drafts_waiting', 'Stopped meetings that have no draft yet')
  const audio = gauge('audio_waiting_seconds', 'Their audio that is still to be transcribed')
  const wait = gauge('longest_draft_wait_seconds', 'How long the first of them has waited')

  return async () => {
    for (const { queue, ...states } of await services.jobs.count()) {
      for (const [state, count] of Object.entries(states)) jobs.set({ queue, state }, count)
    }
    const tasks = await services.db
      .selectFrom('processingTasks')
      .select(({ fn }) => [
        fn.countAll<number>().as('count'),
        fn.sum<number | null>('audioLeft').as('seconds'),
        fn.min<Date | null>('queuedAt').as('since'),
      ])
      .executeTakeFirstOrThrow()
    drafts.set(tasks.count)
    audio.set(tasks.seconds ?? 0)
    wait.set(tasks.since ? (services.now().getTime() - tasks.since.getTime()) / 1000 : 0)
  }
}

/** A server of its own, so that no proxy rule is needed to keep the public from reading it. */
export function buildMetrics(services: Services, api?: FastifyInstance): FastifyInstance {
  const registry = new Registry()
  collectDefaultMetrics({ register: registry })
  if (api) timeRequests(registry, api)
  const readQueues = watchQueues(registry, services)

  const server = Fastify()
  serveHealth(server, services.db)
  server.get('/metrics', async (_, reply) => {
    // The other figures matter most while the database is down.
    await readQueues().catch((err: unknown) => services.log.warn({ err }, 'queues not counted'))
    return reply.type(registry.contentType).send(await registry.metrics())
  })
  return server
}
