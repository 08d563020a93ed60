import { useRef } from 'react'

interface AfterClose {
  closeThen(run: () => void): void
  /** For the sheet's `onGone`. */
  onGone(): void
}

/** Holds an action back until its sheet has gone, so that the action may open something else. */
export function useAfterClose(close: () => void): AfterClose {
  const pending = useRef<() => void>(undefined)
  return {
    closeThen(run) {
      pending.current = run
      close()
    },
    onGone() {
      const run = pending.current
      pending.current = undefined
      run?.()
    },
  }
}
