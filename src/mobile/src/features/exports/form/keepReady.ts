import type { SafetyDocument } from '@musarok/domain/documents/document'
import { getPhotoImage } from '@musarok/domain/documents/photoRoutes'
import { getSignedEdition } from '@musarok/domain/exports/routes'
import type { Query } from '@tanstack/react-query'
import { documentKey, type Known } from '../../outbox/documents/cache'
import { startKeptFiles } from '../../session/keptFiles'
import type { Service, Session } from '../../session/session'
import { signatureImagesOf } from '../../signing/api/images'
import { removeLeftovers } from '../share'

const [DOCUMENT] = documentKey('')

/** Fetches the images of each document that the phone comes to hold, so that it exports offline. */
export function startKeepingReady(session: Session): Service {
  const keptFiles = session.service(startKeptFiles)
  const due = new Map<string, SafetyDocument>()
  const readyRevisions = new Map<string, number>()

  async function fetchImages(document: SafetyDocument): Promise<void> {
    const { id, status, finalization, photos, revision } = document
    if (status === 'final' && finalization)
      await keptFiles.fetch(getSignedEdition, { id, edition: finalization.edition })
    else await signatureImagesOf(session, document)
    for (const photo of photos) if (due.has(id)) await keptFiles.fetch(getPhotoImage, photo)
    readyRevisions.set(id, revision)
  }

  /** One at a time, to leave the link to the outbox. A failure is made up for at the next answer. */
  async function fetchDue(): Promise<void> {
    for (const [id, document] of due) {
      await fetchImages(document).catch(() => undefined)
      due.delete(id)
    }
  }

  function consider(query: Query): void {
    const { document } = query.state.data as Known
    if (!document || readyRevisions.get(document.id) === document.revision) return
    // A draft on screen changes with every signature, and keeps its images by showing them.
    if (document.status !== 'final' && query.getObserversCount() > 0) return
    const isIdle = due.size === 0
    due.set(document.id, document)
    if (isIdle) void fetchDue()
  }

  const unsubscribe = session.queryClient.getQueryCache().subscribe((event) => {
    const hasAnswer = event.type === 'updated' && event.action.type === 'success'
    if (hasAnswer && event.query.queryKey[0] === DOCUMENT) consider(event.query)
  })
  void removeLeftovers(session.device)

  return {
    stop() {
      unsubscribe()
      due.clear()
    },
  }
}
