import type { SignLanguage } from '@musarok/domain/signing/languages'
import type { JobType } from '@musarok/domain/workers/jobType'

/** What this browser keeps for tomorrow's meeting. */
interface Memory {
  browserId?: string
  name?: string
  jobType?: JobType
  language?: SignLanguage
}

const KEY = 'musarok.signer'

// A browser that blocks storage throws on any use of it. Its owner signs as a newcomer each day.
function recall(): Memory {
  try {
    return JSON.parse(localStorage.getItem(KEY) ?? '{}') as Memory
  } catch {
    return {}
  }
}

export const memory: Readonly<Memory> = recall()

export function remember(changes: Memory): void {
  try {
    localStorage.setItem(KEY, JSON.stringify(Object.assign(memory, changes)))
  } catch {
    // Signing works without it.
  }
}
