import type { MinutesDraft } from '@musarok/domain/minutes/draft'
import type { TranscriptSentence } from '@musarok/domain/minutes/transcript'
import { RECORDED_BYTES_PER_SECOND } from '@musarok/domain/processing/length'
import type { ProcessingProblem } from '@musarok/domain/recordings/recording'
import { sum } from 'es-toolkit'
import type { TaskRow } from '../../platform/database/tables/processing'
import type { Attempt } from '../../platform/jobs'
import type { Services } from '../../services'
import { lockDocumentRow } from '../documents/access'
import { applyDraft } from '../documents/applyDraft'
import { recordChange } from '../documents/update'
import { composeDraft } from './composeDraft'
import type { DocumentJob } from './jobs'
import { endedParts, isRunning, partsOf, type Part, type Segment } from './parts'
import { attemptTask, enqueue, isHopeless } from './tasks'
import { sentencesIn } from './transcript'

interface Result {
  parts: Part[]
  sentences: TranscriptSentence[]
  /** Missing when a step failed. The form is then left as it is. */
  draft: MinutesDraft | undefined
}

/** The last step: fills the form, and makes the document a draft whatever came of that. */
export async function writeDraft(
  services: Services,
  { documentId }: DocumentJob,
  { signal }: Attempt
): Promise<void> {
  const { db, log, minutesWriter } = services
  const task = await attemptTask(db, documentId, 'write')
  const document = await db
    .selectFrom('documents')
    .select(['type', 'status'])
    .where('id', '=', documentId)
    .executeTakeFirst()
  if (!task || !document) return

  const parts = endedParts(await partsOf(db, documentId), services.now())
  const sentences = await sentencesIn(db, parts)
  let draft: MinutesDraft | undefined
  if (document.status !== 'final' && !task.problem && !isHopeless(task)) {
    try {
      draft = await composeDraft(minutesWriter, { type: document.type, parts, sentences }, signal)
    } catch (err) {
      if (signal.aborted) throw err
      log.warn({ err, documentId }, 'the minutes could not be written')
    }
  }
  await settle(services, task, { parts, sentences, draft })
}

const idsOf = (parts: Part[]): string => parts.map(({ id }) => id).join()

function settle(services: Services, task: TaskRow, result: Result): Promise<void> {
  const { sentences, draft } = result
  return services.db.transaction().execute(async (trx) => {
    const at = services.now()
    const document = await lockDocumentRow(trx, task.documentId)
    const { numDeletedRows } = await trx
      .deleteFrom('processingTasks')
      .where('id', '=', task.id)
      .executeTakeFirstOrThrow()
    if (!document || numDeletedRows === 0n || document.status === 'final') return

    const all = await partsOf(trx, document.id)
    const parts = endedParts(all, at)
    // A recording was discarded or taken up again while the form was being written.
    if (idsOf(parts) !== idsOf(result.parts)) return enqueue(trx, services, document)

    if (draft) await applyDraft(trx, document, { draft, sentences, at })
    const goesOn = all.some((part) => isRunning(part, at))
    const problem = goesOn ? null : (task.problem ?? problemOf(all, result))
    await recordChange(
      trx,
      document,
      { action: 'document.processed', at, actorId: null, details: { problem } },
      {
        status: goesOn ? 'processing' : 'draft',
        problem,
        transcript: sentences.map(({ text }) => text).join('\n'),
        recordedSeconds: sum(
          parts.flatMap((part) => part.segments).map(({ seconds = 0 }) => seconds)
        ),
      }
    )
  })
}

/** A pause right after a resume leaves a file with a head and no sound, which is no loss. */
const isLost = ({ seconds, bytes }: Segment): boolean =>
  seconds === 0 && bytes > RECORDED_BYTES_PER_SECOND

function problemOf(parts: Part[], { sentences, draft }: Result): ProcessingProblem | null {
  const has = (state: Part['state']): boolean => parts.some((part) => part.state === state)
  if (!draft) return 'minutesFailed'
  if (has('tooLong')) return 'tooLong'
  if (has('unreadable')) return 'audioUnreadable'
  if (has('receiving') || parts.some(({ segments }) => segments.some(isLost)))
    return 'audioIncomplete'
  return parts.length > 0 && sentences.length === 0 ? 'noSpeech' : null
}
