import type { z } from 'zod'

/**
 * Who may call a route: anyone, anyone signed in, an active member of an organisation,
 * or its supervisor.
 */
export type Access = 'public' | 'account' | 'member' | 'supervisor'

/** One call of the API. The server, its OpenAPI document and both clients are built from these. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  summary: string
  access: Access
  /** A member's write is refused once the subscription has expired, unless this is set. */
  worksWhenExpired?: true
  /** A deactivated user may call it too, as one with no organisation. */
  worksWhenInactive?: true
  params?: z.ZodObject
  query?: z.ZodObject
  body?: z.ZodType
  /** The text fields of a multipart body. They come before its one file, named `file`. */
  form?: z.ZodObject
  /** A JSON answer. With neither this nor `produces`, the answer is 204. */
  response?: z.ZodType
  /** The media type of an answer that is not JSON. */
  produces?: string
}

export function defineRoute<const R extends Route>(route: R): R {
  return route
}

type InputPart = 'params' | 'query' | 'body' | 'form'

/** What a caller passes. */
export type RouteInput<R extends Route> = { [P in InputPart & keyof R]: z.input<R[P]> }

/** What a handler gets, after validation. */
export type ParsedInput<R extends Route> = {
  [P in Exclude<InputPart, 'form'> & keyof R]: z.output<R[P]>
}

export type RouteOutput<R extends Route> = R extends { response: infer S } ? z.output<S> : void

/** The route's path with its parameters filled in. */
export function routePath(route: Pick<Route, 'path'>, params: object = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name]))
  )
}
