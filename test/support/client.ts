import { routePath, type Route, type RouteInput, type RouteOutput } from '@musarok/domain/api/route'

export type Client = ReturnType<typeof createClient>

/** Calls the API over HTTP as one user, or as nobody. */
export function createClient(serverUrl: string, token?: string) {
  function send(route: Route, { params, query = {}, body, form, file, headers } = {}) {
    const url = new URL(routePath(route, params), serverUrl)
    for (const [name, value] of Object.entries(query))
      if (value !== undefined) url.searchParams.set(name, String(value))

    const multipart = form && new FormData()
    for (const [name, value] of Object.entries(form ?? {})) multipart.append(name, String(value))
    multipart?.append('file', new Blob([file]), 'file')

    return fetch(url, {
      method: route.method,
      redirect: 'manual',
      headers: {
        'accept-language': 'en',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: multipart ?? JSON.stringify(body),
    })
  }

  /** The answer, or a rejection that carries the refusal's `status`, `code` and `details`. */
  async function call<R extends Route>(
    route: R,
    input?: RouteInput<R> & { file?: Uint8Array; headers?: object }
  ): Promise<RouteOutput<R>> {
    const response = await send(route, input)
    if (!response.ok) {
      const refusal = await response.json()
      throw Object.assign(new Error(refusal.message), refusal, { status: response.status })
    }
    if (route.produces) return Buffer.from(await response.arrayBuffer())
    return route.response?.parse(await response.json())
  }

  return { send, call }
}
