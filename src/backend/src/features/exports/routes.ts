import { getSignedEdition, type SignedEdition } from '@musarok/domain/exports/routes'
import type { Feature } from '../../feature'
import { readEdition } from '../documents/editions'
import { readSignatureImages } from '../signing/images'

export const exporting: Feature = {
  routes(api, services) {
    const { db } = services

    api.handle(getSignedEdition, async ({ actor, params }) => {
      const edition = await readEdition(db, actor, params)
      const signatureImages = await readSignatureImages(db, params.id)
      return JSON.stringify({ ...edition, signatureImages } satisfies SignedEdition)
    })
  },
}
