import { createDocument, getDocument } from '@musarok/domain/documents/routes'
import type { Feature } from '../../feature'
import { createDraft } from './create'
import { readDocument } from './read'

export const documents: Feature = {
  routes(api, services) {
    api.handle(createDocument, async ({ actor, body }) => {
      await createDraft(services, actor, body)
      return readDocument(services.db, actor, body.id)
    })
    api.handle(getDocument, ({ actor, params }) => readDocument(services.db, actor, params.id))
  },
}
