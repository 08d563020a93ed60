import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import sharp from 'sharp'

// sharp would also render an SVG, whose cost no limit on bytes or pixels bounds.
const PHOTO_FORMATS = ['jpeg', 'png', 'webp']

function unreadable(): never {
  throw new Refusal('not_an_image')
}

/** An upright JPEG within the long edge. It carries no metadata, and so no location. */
export async function encodePhoto(path: string): Promise<Buffer> {
  // Phone cameras write JPEGs with harmless warnings, on which sharp fails by default.
  const image = sharp(path, { failOn: 'error', limitInputPixels: false })
  const { format, width, height } = await image.metadata().catch(unreadable)
  if (!PHOTO_FORMATS.includes(format)) unreadable()
  if (width * height > LIMITS.photoMegapixels * 1e6) throw new Refusal('too_many_pixels')

  return image
    .autoOrient()
    .resize(LIMITS.photoLongEdge, LIMITS.photoLongEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(unreadable)
}
