import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native'
import type { Ending } from './state'

// A recording can end while any screen is in front, so these rewrite the whole stack.

type StackChange = (state: NavigationState) => NavigationAction
type Route = { name: string; params?: object }

const resetTo = (routes: Route[]): NavigationAction =>
  CommonActions.reset({ routes, index: routes.length - 1 })

function withoutProcessing(routes: Route[], documentId: string): Route[] {
  return routes.filter(
    ({ name, params = {} }) =>
      !(name === 'Processing' && 'documentId' in params && params.documentId === documentId)
  )
}

export const closeProcessing =
  (documentId: string): StackChange =>
  (state) =>
    resetTo(withoutProcessing(state.routes, documentId))

/** The user's Stop leads to Processing. An automatic one leaves a crew that is signing undisturbed. */
export const leaveRecorder =
  ({ documentId, result, cause }: Ending): StackChange =>
  (state) => {
    const routes = withoutProcessing(state.routes, documentId)
    const at = routes.findIndex(({ name }) => name === 'Recorder')
    const next = result === 'saved' ? [{ name: 'Processing', params: { documentId } }] : []
    if (at < 0) return resetTo(cause === 'user' ? [...routes, ...next] : state.routes)
    const above = cause === 'user' ? [] : routes.slice(at + 1)
    return resetTo([...routes.slice(0, at), ...next, ...above])
  }
