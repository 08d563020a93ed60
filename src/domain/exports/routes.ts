import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParams, idSchema, ordinalParam } from '../api/schemas'
import { monthSchema } from '../calendar'
import { getEdition } from '../documents/routes'
import { languageSchema } from '../language'
import { LIMITS } from '../limits'
import { getSignatureImages } from '../signing/routes'
import { ARCHIVE_TYPE, archiveKindSchema, archiveSchema, spanSchema } from './archive'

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

/** A repeat under the same id changes nothing. A new one replaces the last of the same scope. */
const archiveRequest = z.object({ id: idSchema, language: languageSchema })

export const requestPack = defineRoute({
  method: 'POST',
  path: '/archives/packs',
  summary: "Start a zip of a site's final forms of one month or half-year",
  access: 'member',
  worksWhenExpired: true,
  body: archiveRequest.extend({ siteId: idSchema, span: spanSchema, month: monthSchema }),
  response: archiveSchema,
})

export const requestEverything = defineRoute({
  method: 'POST',
  path: '/archives/everything',
  summary: 'Start a zip of all that the organisation has stored',
  access: 'supervisor',
  worksWhenExpired: true,
  body: archiveRequest,
  response: archiveSchema,
})

export const listArchives = defineRoute({
  method: 'GET',
  path: '/archives',
  summary: 'The newest archives of one kind that are still kept, with their progress',
  access: 'member',
  query: z.object({ kind: archiveKindSchema.default('pack') }),
  response: z.object({ items: z.array(archiveSchema) }),
})

export const getArchivePart = defineRoute({
  method: 'GET',
  path: '/archives/:id/parts/:part',
  summary: 'One zip of an archive',
  access: 'member',
  params: idParams.extend({ part: ordinalParam }),
  produces: ARCHIVE_TYPE,
})

/** A browser streams a download to disk only from a link or a form, and neither can set a header. */
export const saveArchivePart = defineRoute({
  ...getArchivePart,
  method: 'POST',
  summary: "The same for a web page's form, which sends the session token as a field",
  access: 'public',
  body: z.object({ token: z.string().max(LIMITS.tokenLength) }),
})
