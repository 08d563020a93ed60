import { localDate } from '@musarok/domain/calendar'
import { createDocument } from '@musarok/domain/documents/routes'
import type { DocumentHead, ItemOf } from '../items'
import type { Context, Kind } from './kind'

export type NewDocument = Pick<DocumentHead, 'siteId' | 'type'>

export function queueCreate(
  { device, queue }: Context,
  { siteId, type }: NewDocument,
  timeZone: string
): string {
  const createdAt = new Date(device.clock.now()).toISOString()
  const date = localDate(createdAt, timeZone)
  const document = { id: device.randomId(), siteId, type, date, createdAt }
  queue.add({ kind: 'create', id: document.id, document })
  return document.id
}

export const create: Kind<ItemOf<'create'>> = {
  async send({ document }, { api, documents }, transfer) {
    documents.remember(await api.call(createDocument, { body: document, ...transfer }))
    return 'done'
  },
}
