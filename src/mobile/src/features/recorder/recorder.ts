import type { Language } from '@musarok/domain/language'
import { LIMITS } from '@musarok/domain/limits'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { RecorderTick } from '../../device/audio'
import { startOutbox } from '../outbox/outbox'
import type { Service, Session } from '../session/session'
import { getReady, whenActive } from './getReady'
import { handOver, recover } from './handOver'
import { reportChange, showIndicator } from './pocket'
import { checkSpace } from './space'
import {
  AT_REST,
  FLOOR_DB,
  type PauseReason,
  type Phase,
  type RecorderState,
  type RecordingPlan,
  type Recovered,
  type StopCause,
} from './state'

const DEAF_AFTER_SECONDS = 60
const SPACE_CHECK_SECONDS = 5
const UNDER_WAY: Phase[] = ['recording', 'paused']

type Outcome = Partial<Pick<RecorderState, 'ending' | 'startFailure'>>

/**
 * The account's one recorder. Actions run one at a time, do nothing in a phase that does not allow
 * them, and never reject: what came of them is in `store`.
 */
export interface MeetingRecorder extends Service {
  store: StoreApi<RecorderState>
  start(plan: RecordingPlan): Promise<void>
  pause(): Promise<void>
  resume(): Promise<void>
  /** The user's Stop. */
  finish(): Promise<void>
  discard(): Promise<void>
  setLanguage(language: Language): void
  /** Gives each recovered recording once, to be announced. */
  takeRecovered(): Recovered[]
}

export function startRecorder(session: Session): MeetingRecorder {
  const { device } = session
  const outbox = session.service(startOutbox)
  const { recordings } = outbox
  const store = createStore<RecorderState>(() => ({ ...AT_REST, plan: undefined, recovered: [] }))
  const { getState, setState } = store

  /** In recorded seconds: where the open segment began, and when two things last happened. */
  let marks = { segmentStart: 0, heard: 0, spaceChecked: -Infinity }
  let segmentCount = 0
  let signOut = (): void => {}
  const signedOut = new Promise<'signedOut'>((resolve) => (signOut = () => resolve('signedOut')))
  let queue = recover(recordings, device.files).then(
    (recovered) => setState({ recovered }),
    console.error
  )

  function inPhase(phases: Phase[], action: () => Promise<void>): Promise<void> {
    queue = queue
      .then(() => (phases.includes(getState().phase) ? action() : undefined))
      .catch(console.error)
    return queue
  }

  function current(): { id: string; documentId: string } {
    const { recording } = getState()
    if (!recording) throw new Error('No recording is under way')
    return recording
  }

  async function start(plan: RecordingPlan): Promise<void> {
    setState({ ...AT_REST, phase: 'starting', plan })
    marks = { segmentStart: 0, heard: 0, spaceChecked: -Infinity }
    segmentCount = 0
    try {
      const readiness = await Promise.race([signedOut, getReady(device)])
      if (readiness === 'signedOut') return setState(AT_REST)
      if (readiness !== 'ready') return setState({ ...AT_REST, startFailure: readiness })
      await showIndicator(device, getState())

      // Read again, since the language can be changed meanwhile.
      const { type, siteId, language } = getState().plan ?? plan
      const documentId = plan.documentId ?? outbox.createDocument({ type, siteId })
      setState({ recording: { id: recordings.begin(documentId, language), documentId } })
      await openSegment()
      // Only now, so that a start that fails leaves no document behind.
      if (plan.changes) outbox.edit(documentId, plan.changes)
    } catch (error) {
      console.warn(error)
      const { recording } = getState()
      await end(async () => {
        if (recording) recordings.discard(recording.id)
        return { startFailure: 'microphoneBusy' }
      })
    }
  }

  async function openSegment(): Promise<void> {
    const { extension, mimeType } = device.recorder.format
    const name = `${current().id}-${segmentCount++}.${extension}`
    recordings.addSegment(current().id, { name, mimeType })
    marks.segmentStart = getState().seconds
    await device.recorder.start(name)
    setState({ phase: 'recording', pauseReason: undefined })
  }

  /** Whatever goes wrong in closing, the file holds what was written. */
  const closeSegment = (): Promise<void> => device.recorder.stop().catch(console.warn)

  async function pause(pauseReason: PauseReason): Promise<void> {
    setState({ phase: 'pausing', pauseReason, levelDb: FLOOR_DB })
    await closeSegment()
    setState({ phase: 'paused' })
  }

  async function resume(ifRefused: PauseReason): Promise<void> {
    if (segmentCount >= LIMITS.segmentsPerRecording) return finish('limit')
    setState({ phase: 'resuming' })
    await openSegment().catch(() => setState({ phase: 'paused', pauseReason: ifRefused }))
  }

  async function end(settle: () => Promise<Outcome>): Promise<void> {
    setState({ phase: 'stopping' })
    let outcome: Outcome = {}
    try {
      await closeSegment()
      outcome = await settle()
    } finally {
      setState({ ...AT_REST, seconds: getState().seconds, ...outcome })
      hideIndicator(outcome).catch(console.warn)
    }
  }

  /** On Android it is what keeps the app running in a pocket, so there it waits for the upload. */
  async function hideIndicator({ ending }: Outcome): Promise<void> {
    if (ending?.result === 'saved' && !device.lifecycle.isActive()) {
      const tried = Promise.allSettled([
        showIndicator(device, getState()),
        outbox.flush(ending.documentId),
      ])
      await Promise.race([tried, whenActive(device.lifecycle), signedOut])
    }
    if (!getState().recording) await device.recordingIndicator.hide()
  }

  function finish(cause: StopCause): Promise<void> {
    return end(async () => {
      const { id, documentId } = current()
      const result = await handOver(recordings, device.files, { id, seconds: getState().seconds })
      return { ending: { documentId, result, cause } }
    })
  }

  function discard(): Promise<void> {
    return end(async () => {
      const { id, documentId } = current()
      recordings.discard(id)
      return { ending: { documentId, result: 'discarded', cause: 'user' } }
    })
  }

  const stopFor = (cause: StopCause): Promise<void> => inPhase(UNDER_WAY, () => finish(cause))

  function continueAfter(...reasons: PauseReason[]): Promise<void> {
    return inPhase(['paused'], async () => {
      const { pauseReason } = getState()
      if (pauseReason && reasons.includes(pauseReason)) await resume('callOver')
    })
  }

  /** The only clock that runs with the screen off, so all that depends on time hangs on it. */
  function onTick({ positionMs, levelDb }: RecorderTick): void {
    if (getState().phase !== 'recording') return
    const seconds = Math.max(getState().seconds, marks.segmentStart + positionMs / 1000)
    if (seconds >= LIMITS.recordingMaxSeconds) void stopFor('limit')
    if (seconds >= marks.spaceChecked + SPACE_CHECK_SECONDS) {
      marks.spaceChecked = seconds
      void watchSpace()
    }
    if (levelDb > FLOOR_DB) marks.heard = seconds
    setState({ seconds, levelDb, hearsNothing: seconds - marks.heard >= DEAF_AFTER_SECONDS })
    recordings.tick(current().id, seconds)
  }

  async function watchSpace(): Promise<void> {
    const space = await checkSpace(device.files)
    if (space === 'full') await stopFor('diskFull')
    else if (getState().phase === 'recording') setState({ isSpaceLow: space === 'low' })
  }

  function isDocumentDeleted(): boolean {
    const documentId = getState().recording?.documentId
    const { items } = outbox.store.getState()
    return items.some(({ kind, document }) => kind === 'deletion' && document.id === documentId)
  }

  const subscriptions = [
    store.subscribe((state, before) => reportChange(device, state, before)),
    device.recorder.onTick(onTick),
    device.recorder.onInterruption((phase) =>
      phase === 'began'
        ? inPhase(['recording'], () => pause('call'))
        : continueAfter('call', 'callOver')
    ),
    // This is what the tap on "tap to continue" does.
    device.lifecycle.onChange((isActive) => isActive && continueAfter('callOver')),
    device.recordingIndicator.onStopPressed(() => stopFor('user')),
    outbox.store.subscribe(() => isDocumentDeleted() && inPhase(UNDER_WAY, discard)),
  ]

  return {
    store,
    start: (plan) => inPhase(['idle'], () => start(plan)),
    pause: () => inPhase(['recording'], () => pause('user')),
    // Refused during a call, it still continues by itself when the call ends.
    resume: () =>
      inPhase(['paused'], () =>
        resume(getState().pauseReason === 'call' ? 'call' : 'microphoneBusy')
      ),
    finish: () => stopFor('user'),
    discard: () => inPhase(UNDER_WAY, discard),

    setLanguage(language) {
      const { plan, recording } = getState()
      setState({ plan: plan && { ...plan, language } })
      if (recording) recordings.setLanguage(recording.id, language)
    },

    takeRecovered() {
      const { recovered } = getState()
      setState({ recovered: [] })
      return recovered
    },

    // A meeting cannot be held twice, so it is recorded to its end even if the server refuses it.
    isBusy: () => getState().recording !== undefined,
    async stop() {
      signOut()
      // It stays unfinished, so that the account's next sign-in announces and sends it.
      await inPhase(UNDER_WAY, () => end(async () => ({})))
      subscriptions.forEach((unsubscribe) => unsubscribe())
    },
  }
}
