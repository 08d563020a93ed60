import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParams, idSchema } from '../api/schemas'
import { instantSchema } from '../calendar'
import { LIMITS } from '../limits'
import { textSchema } from '../text'
import { documentSchema } from './document'

const caption = textSchema(LIMITS.captionLength)
const photoParams = z.object({ documentId: idSchema, id: idSchema })

export const addPhoto = defineRoute({
  method: 'POST',
  path: '/photos',
  summary: 'Attach a photo to a draft',
  access: 'member',
  form: z.object({
    id: idSchema,
    documentId: idSchema,
    takenAt: instantSchema,
    caption: caption.default(''),
  }),
  response: documentSchema,
})

export const captionPhoto = defineRoute({
  method: 'PATCH',
  path: '/documents/:documentId/photos/:id',
  summary: "Change a photo's caption",
  access: 'member',
  params: photoParams,
  body: z.object({ caption }),
  response: documentSchema,
})

export const removePhoto = defineRoute({
  method: 'DELETE',
  path: '/documents/:documentId/photos/:id',
  summary: 'Remove a photo from a draft; a repeat changes nothing',
  access: 'member',
  params: photoParams,
  response: documentSchema,
})

export const getPhotoImage = defineRoute({
  method: 'GET',
  path: '/photos/:id',
  summary: 'The image of a photo, also of one that only a snapshot still holds',
  access: 'member',
  params: idParams,
  produces: 'image/jpeg',
})
