import type { Readable } from 'node:stream'
import type { ParsedInput, Route, RouteOutput } from '@musarok/domain/api/route'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import { admit, type Actor, type Member } from './actor'
import { documentationOf, schemaOf } from './schemas'

interface ActorByAccess {
  public: undefined
  account: Actor
  member: Member
  supervisor: Member
}

type Call<R extends Route> = ParsedInput<R> & {
  actor: ActorByAccess[R['access']]
  request: FastifyRequest
  reply: FastifyReply
}

type Answer<R extends Route> = R extends { produces: string }
  ? Readable | Uint8Array | string
  : RouteOutput<R>

export interface Api {
  /** Serves a route of the domain, with its access rule and its validation already applied. */
  handle<R extends Route>(route: R, handler: (call: Call<R>) => Promise<Answer<R>>): void
  /** Every route that is served. */
  routes: Route[]
}

export function createApi(
  server: FastifyInstance,
  authenticate: (token: string, route: Route) => Promise<Actor>
): Api {
  const routes: Route[] = []
  server.decorateRequest('actor')

  function handle<R extends Route>(route: R, handler: (call: Call<R>) => Promise<Answer<R>>): void {
    routes.push(route)
    server.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      config: { swaggerTransform: documentationOf(route) },
      // Before the body is read, so that a stranger's upload costs nothing.
      async onRequest(request) {
        if (route.access === 'public') return
        const actor = await authenticate(
          request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
          route
        )
        admit(actor, route)
        request.setDecorator('actor', actor)
      },
      async handler(request, reply) {
        const { params, query, body } = request
        const actor = request.getDecorator('actor')
        reply.header('cache-control', 'no-store')
        if (!route.response && !route.produces) reply.code(204)
        const answer = await handler({ params, query, body, actor, request, reply } as Call<R>)
        if (route.produces && !reply.hasHeader('content-type')) reply.type(route.produces)
        return reply.send(answer)
      },
    })
  }

  return { handle, routes }
}
