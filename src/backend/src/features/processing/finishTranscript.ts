import { setTimeout as sleep } from 'node:timers/promises'
import type { TaskRow } from '../../platform/database/tables/processing'
import type { Attempt, Job } from '../../platform/jobs'
import type { Services } from '../../services'
import { SpeechError } from '../../speech/errors'
import { backlogJob, stoppedJob, writeJob, type DocumentJob } from './jobs'
import { listen, measure } from './listen'
import { endedParts, heardSeconds, isHeard, partsOf, unheardSeconds } from './parts'
import type { Part, Segment } from './parts'
import {
  attemptTask,
  isHopeless,
  isOvertaken,
  jobFor,
  passOn,
  standingOf,
  updateTask,
} from './tasks'
import { turnsAt } from './turns'
import { passVerdicts } from './verdicts'

const NEARLY_HEARD_SECONDS = 90
const MODEL_REPORT_MS = 500

interface Turn {
  services: Services
  task: TaskRow
  job: Job<DocumentJob>
  signal: AbortSignal
}

export async function finishStopped(
  services: Services,
  { documentId }: DocumentJob,
  { signal }: Attempt
): Promise<void> {
  const task = await attemptTask(services.db, documentId, 'transcribe')
  if (!task) return
  const turns = turnsAt(services.speech)
  await turns.goFirst(documentId, async () => {
    await updateTask(services.db, task, { stage: 'transcribing', pace: turns.pace() })
    // Its own stretch under way is work that would only have to be done again.
    await turns.letFinish(documentId)
    await takeTurn({ services, task, job: stoppedJob, signal })
  })
}

export async function finishBacklog(
  services: Services,
  { documentId }: DocumentJob,
  attempt: Attempt
): Promise<void> {
  const task = await attemptTask(services.db, documentId, 'transcribe')
  if (!task) return
  const hadItsTurn = await turnsAt(services.speech).giveWay(documentId, attempt.signal, (signal) =>
    takeTurn({ services, task, job: backlogJob, signal })
  )
  if (!hadItsTurn) await requeue(services, task)
}

/** A failure of speech ends in a draft that says why. Any other is thrown, and so tried again. */
async function takeTurn(turn: Turn): Promise<void> {
  const { services, task, signal } = turn
  let problem: TaskRow['problem'] = isHopeless(task) ? 'speechFailed' : null
  try {
    if (!problem && !(await transcribeRest(turn))) return await requeue(services, task)
  } catch (err) {
    if (!(err instanceof SpeechError) || signal.aborted) throw err
    services.log.warn({ err, documentId: task.documentId }, 'a recording could not be transcribed')
    problem = err.code === 'model_unavailable' ? 'modelUnavailable' : 'speechFailed'
    // The audio is stored and its time counts all the same, unless decoding is what fails.
    await decode(turn, () => true).catch((error: unknown) => {
      if (!(error instanceof SpeechError)) throw error
    })
  }
  await passOn(services, task, writeJob, { stage: 'writing', problem, audioLeft: 0 })
}

async function loadParts(services: Services, { documentId }: TaskRow): Promise<Part[]> {
  return endedParts(await partsOf(services.db, documentId), services.now())
}

async function requeue(services: Services, task: TaskRow): Promise<void> {
  const standing = await standingOf(services.db, task, await loadParts(services, task))
  await passOn(services, task, jobFor(standing), { ...standing, stage: 'queued' })
}

/** Its last stretch will tell its length, so it need not be decoded once more for that. */
const isNearlyHeard = (segment: Segment): boolean =>
  heardSeconds(segment) > 0 && unheardSeconds(segment) <= NEARLY_HEARD_SECONDS

/** False when it stopped early, because the document now belongs elsewhere in the queue. */
async function transcribeRest(turn: Turn): Promise<boolean> {
  const { services, task, job, signal } = turn
  const { db, speech } = services
  const isFinal = await isFinalDocument(turn)
  await decode(turn, (segment) => isFinal || !isNearlyHeard(segment))
  if (isFinal) return true

  const parts = await loadParts(services, task)
  async function report(changes?: Partial<TaskRow>): Promise<'first' | 'overtaken' | 'misplaced'> {
    const standing = await standingOf(db, task, parts)
    const progress = { ...standing, ...changes, pace: turnsAt(speech).pace() }
    const isOwn = await updateTask(db, task, { ...progress, stage: 'transcribing' })
    if (!isOwn || jobFor(standing) !== job) return 'misplaced'
    return (await isOvertaken(db, standing)) ? 'overtaken' : 'first'
  }
  const goOn = async (): Promise<boolean> => (await report({ attempts: 0 })) === 'first'

  for (const part of parts) {
    for (const segment of part.segments.filter((each) => !isHeard(each))) {
      await awaitModel(turn)
      // Even when overtaken it does one stretch, since the other's job may not be due.
      if ((await report()) === 'misplaced') return false
      if (!(await listen(services, part, segment, { complete: true, signal, goOn }))) return false
    }
  }
  await passVerdicts(services, parts)
  return true
}

async function isFinalDocument({ services, task }: Turn): Promise<boolean> {
  const document = await services.db
    .selectFrom('documents')
    .select('status')
    .where('id', '=', task.documentId)
    .executeTakeFirst()
  return document?.status === 'final'
}

/** It needs no model, so a file that is no meeting is refused before any wait. */
async function decode(
  { services, task }: Turn,
  isDue: (segment: Segment) => boolean
): Promise<void> {
  const parts = await loadParts(services, task)
  for (const segment of parts.flatMap((part) => part.segments)) {
    if (segment.seconds === undefined && isDue(segment)) await measure(services, segment)
  }
  await passVerdicts(services, parts)
}

async function awaitModel({ services: { db, speech }, task, signal }: Turn): Promise<void> {
  const ready = speech.prepare().then(() => true)
  while (!(await Promise.race([ready, sleep(MODEL_REPORT_MS, false)]))) {
    signal.throwIfAborted()
    const state = speech.state()
    const progress =
      state.status === 'downloading' && state.total ? state.bytes / state.total : null
    await updateTask(db, task, { stage: 'preparingModel', progress })
  }
}
