import type { Clock } from './system'

const PATIENCE_MS = 1_500

/** Waits for fresh data after a tap. On a bad link, what the phone last knew has to do. */
export async function waitBriefly(clock: Clock, refresh: Promise<void>): Promise<void> {
  await Promise.race([refresh, new Promise<void>((resolve) => clock.after(PATIENCE_MS, resolve))])
}
