import { setTimeout as sleep } from 'node:timers/promises'
import type { Speech, Stretch } from '../../speech/speech'

/** Time for the job of the next stopped meeting to be fetched, before the others go on. */
const HAND_BACK_MS = 100
/** The weight that each new stretch leaves to those before it. */
const PACE_MEMORY = 0.8

/** How the jobs of one process share its recogniser. */
interface Turns {
  /** Interrupts the work on other documents, and keeps it waiting until `work` is done. */
  goFirst(documentId: string, work: () => Promise<void>): Promise<void>
  /** Waits for its turn. False when `goFirst` then interrupted it. */
  giveWay(
    documentId: string,
    signal: AbortSignal,
    work: (signal: AbortSignal) => Promise<void>
  ): Promise<boolean>
  /** Resolves when work that gives way is no longer on this document. */
  letFinish(documentId: string): Promise<unknown>
  /** Passes the stretches through, and learns the pace from them. */
  timed(stretches: AsyncIterable<Stretch>): AsyncIterable<Stretch>
  /** The seconds that a second of audio has lately taken. */
  pace(): number | null
}

const turnsBySpeech = new WeakMap<Speech, Turns>()

export function turnsAt(speech: Speech): Turns {
  const turns = turnsBySpeech.get(speech) ?? createTurns()
  turnsBySpeech.set(speech, turns)
  return turns
}

function createTurns(): Turns {
  const yielding = new Set<{ documentId: string; interrupt(): void; done: Promise<unknown> }>()
  let taken: Promise<unknown> | undefined
  const recent = { work: 0, audio: 0 }

  return {
    goFirst(documentId, work) {
      for (const other of yielding) if (other.documentId !== documentId) other.interrupt()
      const done = work()
      const handedBack: Promise<unknown> = Promise.allSettled([done])
        .then(() => sleep(HAND_BACK_MS))
        .then(() => taken === handedBack && (taken = undefined))
      taken = handedBack
      return done
    },

    async giveWay(documentId, signal, work) {
      while (taken) await taken
      const interruption = new AbortController()
      const turn = {
        documentId,
        interrupt: () => interruption.abort(),
        done: work(AbortSignal.any([signal, interruption.signal])),
      }
      yielding.add(turn)
      try {
        await turn.done
        return true
      } catch (error) {
        if (interruption.signal.aborted) return false
        throw error
      } finally {
        yielding.delete(turn)
      }
    },

    letFinish: (documentId) =>
      Promise.allSettled(
        [...yielding].filter((turn) => turn.documentId === documentId).map(({ done }) => done)
      ),

    async *timed(stretches) {
      let since = performance.now()
      for await (const stretch of stretches) {
        const now = performance.now()
        recent.work = recent.work * PACE_MEMORY + (now - since) / 1000
        recent.audio = recent.audio * PACE_MEMORY + stretch.to - stretch.from
        since = now
        yield stretch
      }
    },

    pace: () => (recent.audio > 0 ? recent.work / recent.audio : null),
  }
}
