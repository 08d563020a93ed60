import type { Unsubscribe } from '../system'

interface Listeners<T> {
  add: (listener: (event: T) => void) => Unsubscribe
  emit: (event: T) => void
}

/** Several native libraries hold one callback each, and the app has many listeners. */
export function createListeners<T = void>(): Listeners<T> {
  const listeners = new Set<(event: T) => void>()
  return {
    add: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  }
}
