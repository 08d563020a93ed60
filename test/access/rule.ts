import type { Route } from '@musarok/domain/api/route'
import type { Client } from '../support/client'
import type { Stage } from './stage'

/** Whose business a request is. It is stated here again, and never read from the route. */
export type Reach =
  | 'anyone'
  /** Whoever is signed in and holds the token. */
  | 'its holder'
  // These name no record, and act on what is the caller's.
  | 'own account'
  | 'own sites'
  | 'own organization'
  | 'own organization, as supervisor'
  // These name records.
  | 'that site'
  | 'that organization, as supervisor'

export interface Request {
  params?: object
  query?: object
  /** As a function, it gets the caller's session token. */
  body?: object | ((token: string) => object)
  form?: object
  file?: Uint8Array
  /** Who may send it, if not the stage's manager or supervisor. */
  owner?: Client
  /** Puts back what a further request on the same stage needs. */
  undo?(): Promise<unknown>
}

export type Rule = ReturnType<typeof rule>

/** `prepare` makes what is needed, and gives a request that succeeds for its owner. */
export function rule(
  route: Route,
  reach: Reach,
  whenExpired: 'works' | 'refused',
  prepare: (stage: Stage) => Promise<Request> | Request = () => ({}),
  exceptions: {
    /** A replaced manager may still call it. */
    admitsReplaced?: true
    /** Removing what the caller's document does not hold is a harmless repeat, and no 404. */
    ignoresForeignId?: true
  } = {}
) {
  return { route, reach, whenExpired, prepare, ...exceptions }
}

export const nameOf = ({ method, path }: Pick<Route, 'method' | 'path'>) => `${method} ${path}`

export function ownerOf({ reach }: Rule, stage: Stage, request: Request): Client {
  if (reach === 'anyone') return stage.server.nobody
  return request.owner ?? (reach.endsWith('supervisor') ? stage.supervisor : stage.manager)
}

export function sendAs(caller: Client & { token?: string }, route: Route, request: Request) {
  const { body } = request
  return caller.send(route, {
    ...request,
    body: typeof body === 'function' ? body(caller.token ?? '') : body,
  })
}
