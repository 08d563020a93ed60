import { isErrorCode, Refusal } from '@musarok/domain/api/errors'
import { routePath, type Route, type RouteInput, type RouteOutput } from '@musarok/domain/api/route'
import { refusalSchema } from '@musarok/domain/api/schemas'
import { i18n } from '../i18n/i18n'

interface AnyInput {
  params?: object
  query?: Record<string, string>
  body?: unknown
  token?: string
}

/** Calls the API of the server that served the page. A failure rejects with a `Refusal`. */
export async function call<R extends Route>(
  route: R,
  input: RouteInput<R> & Pick<AnyInput, 'token'>
): Promise<RouteOutput<R>> {
  const { params, query, body, token } = input as AnyInput
  const search = query ? `?${new URLSearchParams(query)}` : ''
  const response = await fetch(routePath(route, params) + search, {
    method: route.method,
    headers: {
      'accept-language': i18n.language,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  }).catch(() => {
    throw new Refusal('unreachable')
  })
  const answer: unknown = await response.json().catch(() => undefined)
  if (response.ok) return route.response?.parse(answer) as RouteOutput<R>
  const { code, details } = refusalSchema.safeParse(answer).data ?? {}
  throw new Refusal(isErrorCode(code) ? code : 'server_error', details)
}
