import { resolve } from 'node:path'
import type { Services } from '@musarok/backend/services'
import { LINK_SCHEME } from '@musarok/domain/brand'
import type { FastifyInstance } from 'fastify'
import { build, createServer, preview, type PreviewServer, type ViteDevServer } from 'vite'
import { PREVIEW_COOKIE } from '../preview/protocol'
import { freePort, LOOPBACK } from './network'
import { previewBackend } from './previewBackend'

const root = resolve(import.meta.dirname, '../preview')

interface Preview {
  url: string
  close(): Promise<void>
}

function handleOf(server: ViteDevServer | PreviewServer): Preview {
  return { url: new URL(server.resolvedUrls?.local[0] ?? '').origin, close: () => server.close() }
}

/** Serves the preview from its source, with hot reloading. */
export async function startPreview(
  services: Services,
  apiUrl: string,
  mailboxUrl: string
): Promise<Preview> {
  const server = await createServer({
    root,
    plugins: [previewBackend(services, apiUrl, mailboxUrl)],
    server: { host: LOOPBACK, port: await freePort(5173) },
  })
  return handleOf(await server.listen())
}

export async function buildPreview(outDir: string): Promise<void> {
  await build({ root, build: { outDir, emptyOutDir: true } })
}

/** Serves what `buildPreview` made, on any free port. */
export async function serveBuiltPreview(
  services: Services,
  apiUrl: string,
  outDir: string
): Promise<Preview> {
  const server = await preview({
    root,
    configFile: false,
    logLevel: 'silent',
    plugins: [previewBackend(services, apiUrl)],
    build: { outDir },
    preview: { host: LOOPBACK, port: 0 },
  })
  return handleOf(server)
}

/** A desktop browser cannot follow a redirect to the app's scheme, so a page passes it on. */
export function returnAppLinksToPreview(server: FastifyInstance, previewUrl: string): void {
  server.addHook('onSend', async (request, reply) => {
    const location = String(reply.getHeader('location'))
    if (
      location.startsWith(`${LINK_SCHEME}:`) &&
      request.headers.cookie?.includes(PREVIEW_COOKIE)
    ) {
      reply.header('location', `${previewUrl}/open.html#${encodeURIComponent(location)}`)
    }
  })
}
