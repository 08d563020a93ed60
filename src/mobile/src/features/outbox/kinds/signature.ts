import { addSignature } from '@musarok/domain/signing/routes'
import { withSignature, type PhoneSignature } from '@musarok/domain/signing/submission'
import type { ItemOf } from '../items'
import { addressTo, type Context, type Kind } from './kind'

export function queueSignature(
  context: Context,
  documentId: string,
  signature: PhoneSignature
): void {
  context.queue.add({ kind: 'signature', ...addressTo(context, documentId), signature })
}

export const signature: Kind<ItemOf<'signature'>> = {
  async send({ document: { id }, signature: body }, { api, documents }, transfer) {
    documents.remember(await api.call(addSignature, { params: { id }, body, ...transfer }))
    return 'done'
  },

  layOver: (document, item) => ({
    ...document,
    signatures: withSignature(document.signatures, item.signature),
  }),
}
