import type { FastifyInstance } from 'fastify'

const PATIENCE_MS = 15_000

/** Stops listening and lets running requests finish. A phone resumes an upload that is cut. */
export async function drain(server: FastifyInstance): Promise<void> {
  // A kept-alive connection would otherwise stay open after its last answer.
  const sweeping = setInterval(() => server.server.closeIdleConnections(), 100)
  const cutting = setTimeout(() => server.server.closeAllConnections(), PATIENCE_MS)
  await server.close()
  clearInterval(sweeping)
  clearTimeout(cutting)
}
