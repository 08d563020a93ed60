import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { captionPhoto, getPhotoImage, removePhoto } from '@musarok/domain/documents/photoRoutes'
import { getDocument } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import sharp from 'sharp'
import { afterAll, expect, test } from 'vitest'
import { attachPhoto, plainImage } from '../../../../../test/support/documents'
import { newDraft, newManager, newSupervisor } from '../../../../../test/support/fixtures'
import { startTestServer } from '../../../../../test/support/server'
import { documentFolder } from '../../platform/fileStore'
import { documents } from './routes'

const server = await startTestServer()
afterAll(() => server.close())
const member = await newSupervisor(server)
const filesOf = (id) =>
  readdir(join(server.env.FILES_DIR, documentFolder({ ...member, id }), 'photos'))

/** For each EXIF orientation, the stored corner that a viewer shows at the top left. */
const CORNERS = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
  'northwest',
  'southwest',
  'southeast',
  'northeast',
]

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a photo in EXIF orientation %i is stored upright, at 1600 px, with no location',
  async (orientation) => {
    const [width, height] = orientation <= 4 ? [2000, 1000] : [1000, 2000]
    const mark = await plainImage({ width: 200, height: 200, background: 'black' }).png().toBuffer()
    const file = await plainImage({ width, height, background: 'white' })
      .composite([{ input: mark, gravity: CORNERS[orientation - 1] }])
      .withMetadata({ orientation })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 32/1 40/1' } })
      .jpeg()
      .toBuffer()
    expect(await sharp(file).metadata()).toMatchObject({ orientation, exif: expect.anything() })

    const { photos } = await attachPhoto(member, (await newDraft(member)).id, { file })

    const stored = sharp(await member.call(getPhotoImage, { params: photos[0] }))
    const metadata = await stored.metadata()
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1600, height: 800 })
    expect([metadata.exif, metadata.xmp]).toEqual([undefined, undefined])
    const [topLeft] = await stored.raw().toBuffer()
    expect(topLeft).toBeLessThan(20)
  }
)

test('of 14 photos sent at once, 10 are kept and the rest leave no file', async () => {
  const { id } = await newDraft(member)

  const results = await Promise.allSettled(
    Array.from({ length: 14 }, () => attachPhoto(member, id))
  )

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(
    Array(4).fill('too_many_photos')
  )
  expect((await member.call(getDocument, { params: { id } })).photos).toHaveLength(10)
  expect(await filesOf(id)).toHaveLength(10)
})

test('a photo is captioned and removed, and a repeated upload never brings it back', async () => {
  const { id: documentId } = await newDraft(member)
  const params = { documentId, id: randomUUID() }
  const upload = () => attachPhoto(member, documentId, { id: params.id })
  await Promise.all([upload(), upload()])

  const captioned = await member.call(captionPhoto, { params, body: { caption: '3층 개구부' } })
  expect(captioned.photos).toMatchObject([{ id: params.id, caption: '3층 개구부' }])
  expect(await filesOf(documentId)).toHaveLength(1)
  const otherSite = await newManager(member)
  await expect(otherSite.call(getPhotoImage, { params })).rejects.toMatchObject({ status: 404 })

  const removed = await member.call(removePhoto, { params })
  expect(removed.photos).toEqual([])
  expect(await member.call(removePhoto, { params })).toEqual(removed)
  expect(await upload()).toEqual(removed)
  await expect(member.call(getPhotoImage, { params })).rejects.toMatchObject({ status: 404 })
  for (const worker of documents.workers) await worker.start(server.services)
  await expect.poll(() => filesOf(documentId), { timeout: 20_000 }).toEqual([])
})

const jpeg = await plainImage().jpeg().toBuffer()
/** A small file whose frame header claims 60,000 × 60,000 pixels. */
const bomb = Buffer.from(jpeg)
bomb.writeUInt32BE(0xea60ea60, bomb.indexOf(Buffer.from([0xff, 0xc0])) + 5)

test.each([
  ['text', Buffer.from('not a photo'), 'not_an_image'],
  ['an empty file', Buffer.alloc(0), 'not_an_image'],
  ['a cut-off JPEG', jpeg.subarray(0, jpeg.length / 2), 'not_an_image'],
  [
    'an SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'not_an_image',
  ],
  ['a pixel bomb', bomb, 'too_many_pixels'],
  ['too many bytes', Buffer.alloc(LIMITS.photoBytes + 1), 'too_large'],
])('%s is refused', async (_, file, code) => {
  const { id } = await newDraft(member)
  await expect(attachPhoto(member, id, { file })).rejects.toMatchObject({ code })
  expect((await member.call(getDocument, { params: { id } })).photos).toEqual([])
})
