import type { IncomingMessage } from 'node:http'
import { json } from 'node:stream/consumers'
import type { Services } from '@musarok/backend/services'
import type { Connect, Plugin } from 'vite'
import { DEV_ACTIONS } from '../actions'
import { ACTIONS_PATH, API_PATH, MAILBOX_PATH, networkCookie } from '../preview/protocol'

/** The server's side of the preview: the way to the API, airplane mode and the dev actions. */
export function previewBackend(services: Services, apiUrl: string, mailboxUrl?: string): Plugin {
  const proxy = {
    [`${API_PATH}/`]: { target: apiUrl, rewrite: (path: string) => path.slice(API_PATH.length) },
  }

  async function runAction(request: IncomingMessage): Promise<unknown> {
    const action = DEV_ACTIONS[request.url?.slice(1) ?? '']
    // Another site's page cannot post JSON here without asking first.
    if (!action || request.headers['content-type'] !== 'application/json')
      throw new Error('No such action')
    return action(services, await json(request))
  }

  function install({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(API_PATH, ({ headers, socket, url }, response, next) => {
      if (headers['sec-fetch-dest'] === 'document') {
        response.writeHead(302, { location: services.settings.PUBLIC_URL + url }).end()
      } else if (headers.cookie?.includes(networkCookie(false))) {
        socket.destroy()
      } else {
        next()
      }
    })

    middlewares.use(ACTIONS_PATH, (request, response) => {
      runAction(request).then(
        (result) => response.end(JSON.stringify(result ?? null)),
        (error: Error) => response.writeHead(500).end(error.message)
      )
    })

    if (mailboxUrl) {
      middlewares.use(MAILBOX_PATH, (_, response) =>
        response.writeHead(302, { location: mailboxUrl }).end()
      )
    }
  }

  return {
    name: 'preview-backend',
    config: () => ({ server: { proxy }, preview: { proxy } }),
    configureServer: install,
    configurePreviewServer: install,
  }
}
