import type { Clock, Unsubscribe } from '../../../../src/mobile/src/device/system'
import { simulate, simulator, watch } from '../../simulator'

const STEP_MS = 30_000
const RESOLUTION_MS = 25

const timers = new Set<{ dueAt: number; run(): void }>()
const stepListeners = new Set<() => Promise<void>>()

/** Runs with real time, and can be moved ahead. */
export const clock: Clock = {
  now: () => Date.now() + simulator.getState().clockOffsetMs,
  after(milliseconds, run) {
    const timer = { dueAt: clock.now() + milliseconds, run }
    timers.add(timer)
    return () => void timers.delete(timer)
  },
}

function runDueTimers(): void {
  // A phone may hold back timers while its screen is off, so this one always does.
  if (simulator.getState().locked) return
  const due = [...timers]
    .filter(({ dueAt }) => dueAt <= clock.now())
    .sort((a, b) => a.dueAt - b.dueAt)
  for (const timer of due) if (timers.delete(timer)) timer.run()
}

setInterval(runDueTimers, RESOLUTION_MS)
watch((state) => state.locked, runDueTimers)

/** Moves in steps, so that the app sees the time pass and can act on the way. */
export async function advanceClock(milliseconds: number): Promise<void> {
  for (let left = milliseconds; left > 0;) {
    const step = stepListeners.size > 0 ? Math.min(left, STEP_MS) : left
    left -= step
    simulate({ clockOffsetMs: simulator.getState().clockOffsetMs + step })
    runDueTimers()
    await Promise.all([...stepListeners].map((listener) => listener()))
  }
}

export function onClockStep(listener: () => Promise<void>): Unsubscribe {
  stepListeners.add(listener)
  return () => void stepListeners.delete(listener)
}
