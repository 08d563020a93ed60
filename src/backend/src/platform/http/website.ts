import { resolve } from 'node:path'
import fastifyStatic from '@fastify/static'
import { PAGES } from '@musarok/domain/website/pages'
import type { FastifyInstance, FastifyReply } from 'fastify'

const UNLISTED = { schema: { hide: true } }

/** Serves the built website beside the API. */
export async function serveWebsite(server: FastifyInstance, folder: string): Promise<void> {
  // An asset's name holds its hash, so it can be kept for good.
  await server.register(fastifyStatic, {
    root: resolve(folder, 'assets'),
    prefix: '/assets/',
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
    // A watching build may not have written the folder yet.
    suppressWarning: true,
  })

  function sendPage(reply: FastifyReply): FastifyReply {
    return reply.header('cache-control', 'no-cache').sendFile('index.html', resolve(folder), {
      cacheControl: false,
      etag: false,
      lastModified: false,
    })
  }

  for (const path of Object.values(PAGES)) server.get(path, UNLISTED, (_, reply) => sendPage(reply))
  server.get('/*', UNLISTED, (request, reply) =>
    request.headers.accept?.includes('text/html') ? sendPage(reply.code(404)) : reply.callNotFound()
  )
}
