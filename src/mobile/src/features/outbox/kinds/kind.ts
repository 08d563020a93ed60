import type { SafetyDocument } from '@musarok/domain/documents/document'
import type { Api } from '../../../api/client'
import type { Device } from '../../../device/device'
import type { KeptFiles } from '../../session/keptFiles'
import type { DocumentCache } from '../documents/cache'
import type { DocumentHead, Item } from '../items'
import { itemsOf, type Queue } from '../queue'

export interface Context {
  api: Api
  device: Device
  queue: Queue
  documents: DocumentCache
  keptFiles: KeptFiles
}

/** Spread it into a request, so that the sender can watch it and give it up. */
export interface Transfer {
  signal: AbortSignal
  onProgress(): void
}

export type Outcome = 'done' | { againInMs: number }

/** Long enough to gather a few keystrokes into one request. */
export const TYPING_MS = 2_000

/** How one kind of item is sent and shown. */
export interface Kind<I extends Item> {
  /** Makes one step. It may be repeated at any point, and throws what the server refuses. */
  send(item: I, context: Context, transfer: Transfer): Promise<Outcome>
  /** The document as it will be once the item has arrived. It may have arrived already. */
  layOver?(document: SafetyDocument, item: I): SafetyDocument
  /** A new item waits this long for more of the same. */
  gatherMs?: number
  onRefused?(item: I, context: Context): void
}

/** The id and the document of a new item. */
export function addressTo(
  { device, queue, documents }: Context,
  documentId: string
): { id: string; document: DocumentHead } {
  const known = documents.summary(documentId) ?? itemsOf(queue.items(), documentId)[0]?.document
  if (!known) throw new Error('This phone has never seen that document')
  const { id, siteId, type, date, createdAt } = known
  return { id: device.randomId(), document: { id, siteId, type, date, createdAt } }
}
