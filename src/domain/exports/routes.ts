import { z } from 'zod'
import { defineRoute } from '../api/route'
import { getEdition } from '../documents/routes'
import { getSignatureImages } from '../signing/routes'

export const signedEditionSchema = getEdition.response.extend({
  signatureImages: getSignatureImages.response,
})
export type SignedEdition = z.infer<typeof signedEditionSchema>

export const getSignedEdition = defineRoute({
  method: 'GET',
  path: '/documents/:id/editions/:edition/signed',
  summary: 'An edition with its drawn signatures, as a file that a phone keeps for offline export',
  access: 'member',
  params: getEdition.params,
  produces: 'application/json',
})
