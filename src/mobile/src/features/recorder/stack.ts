import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native'
import { isScreenOf } from '../../navigation/routes'
import type { Ending } from './state'

// A recording can end while any screen is in front, so these rewrite the whole stack.

type StackChange = (state: NavigationState) => NavigationAction
type Route = { name: string; params?: object }

const resetTo = (routes: Route[]): NavigationAction =>
  CommonActions.reset({ routes, index: routes.length - 1 })

function withoutProcessing(routes: Route[], documentId: string): Route[] {
  return routes.filter((route) => !isScreenOf(route, 'Processing', documentId))
}

export const closeProcessing =
  (documentId: string): StackChange =>
  (state) =>
    resetTo(withoutProcessing(state.routes, documentId))

/** The user's Stop leads to Processing, unless a worker is signing. An automatic one disturbs nobody. */
export const leaveRecorder =
  ({ documentId, result, cause }: Ending): StackChange =>
  (state) => {
    const routes = withoutProcessing(state.routes, documentId)
    const at = routes.findIndex(({ name }) => name === 'Recorder')
    const next = result === 'saved' ? [{ name: 'Processing', params: { documentId } }] : []
    const leadsOn = cause === 'user' && routes.at(-1)?.name !== 'SignHere'
    if (at < 0) return resetTo(leadsOn ? [...routes, ...next] : state.routes)
    const above = leadsOn ? [] : routes.slice(at + 1)
    return resetTo([...routes.slice(0, at), ...next, ...above])
  }
