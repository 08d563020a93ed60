import { Refusal, type ErrorCode } from '@musarok/domain/api/errors'
import { isApiError, type ApiError } from '../../api/ApiError'
import type { Unsubscribe } from '../../device/system'
import { filesOf, isUnsent, type Item } from './items'
import type { Context, Outcome } from './kinds/kind'
import { kindOf } from './kinds/kinds'
import { laneOf, nextInLanes } from './lanes'

const FIRST_RETRY_MS = 1_000
const LONGEST_WAIT_MS = 60_000
/** A link that dies in silence gives no error, only a transfer that stops moving. */
const STALLED_AFTER_MS = 45_000
/** Android opens five connections to a host, and the screens need some of them. */
const UPLOADS_AT_ONCE = 2
const REQUESTS_AT_ONCE = 4
/** These pass with a sign-in, a purchase or time. */
const PASSING_STATUSES = [401, 402, 429]

export interface Sender {
  /** Starts whatever is due. It needs no timer, so the recorder's tick can drive it. */
  pump(): void
  /** Makes these items due now, whatever they were waiting for. */
  hurry(items: Item[]): void
  /** Gives up the requests under way, which are then tried again. */
  abort(): void
  stop(): Promise<void>
}

interface Turn {
  dueAt: number
  failures: number
}

interface Flight {
  isUpload: boolean
  controller: AbortController
  lastMovedAt: number
  landed: Promise<void>
}

function isFinalRefusal(error: unknown): error is ApiError | Refusal {
  if (error instanceof Refusal) return true
  return isApiError(error) && !error.isTransient && !PASSING_STATUSES.includes(error.status)
}

/** Doubles, with a random spread so that phones do not all return at the same moment. */
function backoffMs(failures: number): number {
  return Math.min(LONGEST_WAIT_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (1 - Math.random() / 4)
}

export function startSender(context: Context): Sender {
  const { queue } = context
  const { clock } = context.device
  const turns = new Map<string, Turn>()
  /** By lane. */
  const flights = new Map<string, Flight>()
  let cancelTimer: Unsubscribe | undefined
  let isStopped = false

  function turnOf(item: Item): Turn {
    const turn = turns.get(item.id) ?? {
      dueAt: clock.now() + (kindOf(item).gatherMs ?? 0),
      failures: 0,
    }
    turns.set(item.id, turn)
    return turn
  }

  function hasRoom(isUpload: boolean): boolean {
    const uploads = [...flights.values()].filter((flight) => flight.isUpload).length
    return flights.size < REQUESTS_AT_ONCE && (!isUpload || uploads < UPLOADS_AT_ONCE)
  }

  function pump(): void {
    if (isStopped) return
    const now = clock.now()
    const waits: number[] = []

    // Longest due first, so that a long upload takes turns with the others piece by piece.
    const waiting = nextInLanes(queue.items()).filter((item) => !flights.has(laneOf(item)))
    for (const item of waiting.sort((a, b) => turnOf(a).dueAt - turnOf(b).dueAt)) {
      const wait = turnOf(item).dueAt - now
      const isUpload = filesOf(item).length > 0 && isUnsent(item)
      // A longer wait means that the phone's clock was set back.
      if (wait > 0 && wait <= LONGEST_WAIT_MS) waits.push(wait)
      else if (hasRoom(isUpload)) launch(item, isUpload)
    }

    for (const { lastMovedAt, controller } of flights.values()) {
      const wait = lastMovedAt + STALLED_AFTER_MS - now
      if (wait > 0) waits.push(wait)
      else controller.abort()
    }

    cancelTimer?.()
    if (waits.length > 0) cancelTimer = clock.after(Math.min(...waits), pump)
  }

  function launch(item: Item, isUpload: boolean): void {
    // Whoever hurries the item meanwhile lowers this, and that outweighs the wait after the attempt.
    turnOf(item).dueAt = Infinity
    const flight: Flight = {
      isUpload,
      controller: new AbortController(),
      lastMovedAt: clock.now(),
      // After the caller's own changes to the queue, which may come in several steps.
      landed: Promise.resolve()
        .then(() => attempt(item, flight))
        .finally(() => {
          flights.delete(laneOf(item))
          pump()
        }),
    }
    flights.set(laneOf(item), flight)
  }

  async function attempt({ id }: Item, flight: Flight): Promise<void> {
    const item = nextInLanes(queue.items()).find((each) => each.id === id)
    if (!item || isStopped) return
    const turn = turnOf(item)
    queue.update(item, { unanswered: true })

    let outcome: Outcome = { againInMs: 0 }
    let failure: ErrorCode | undefined
    try {
      outcome = await kindOf(item).send(item, context, {
        signal: flight.controller.signal,
        onProgress: () => void (flight.lastMovedAt = clock.now()),
      })
    } catch (error) {
      if (isFinalRefusal(error)) {
        const { code, message, details } = error
        queue.update(item, { unanswered: false, refusal: { code, message, details } })
        kindOf(item).onRefused?.(item, context)
        // A refusal usually means that the phone's copy of the document is out of date.
        if (item.kind !== 'create') void context.documents.refresh(item.document.id)
      } else {
        if (!isApiError(error)) console.warn(error)
        failure = isApiError(error) ? error.code : 'server_error'
        outcome = { againInMs: backoffMs(turn.failures + 1) }
      }
    }

    // A hurried item gets a fresh attempt at once, and only that one counts.
    const isSetBack = failure !== undefined && turn.dueAt === Infinity && !!queue.latest(item)
    turn.failures = isSetBack ? turn.failures + 1 : 0
    if (outcome === 'done') queue.remove(item)
    else turn.dueAt = Math.min(turn.dueAt, clock.now() + outcome.againInMs)
    if (!failure) queue.update(item, { unanswered: false })
    if (!queue.latest(item)) turns.delete(id)
    noteFailure(id, isSetBack ? failure : undefined)
  }

  function noteFailure(id: string, failure: ErrorCode | undefined): void {
    const { [id]: before, ...others } = queue.store.getState().failures
    if (failure !== before)
      queue.store.setState({ failures: failure ? { ...others, [id]: failure } : others })
  }

  const unsubscribe = queue.store.subscribe((state, before) => {
    if (state.items === before.items) return
    // An item's wait starts when it is added, and not when it reaches the front of its lane.
    state.items.forEach(turnOf)
    pump()
  })

  return {
    pump,
    hurry(items) {
      for (const item of items) {
        Object.assign(turnOf(item), { dueAt: 0, failures: 0 })
        noteFailure(item.id, undefined)
      }
      pump()
    },
    abort: () => flights.forEach(({ controller }) => controller.abort()),
    async stop() {
      isStopped = true
      unsubscribe()
      cancelTimer?.()
      this.abort()
      await Promise.all([...flights.values()].map(({ landed }) => landed))
    },
  }
}
