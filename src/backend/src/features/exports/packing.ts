import type { Form } from '@musarok/domain/documents/document'
import type { HoursStatement } from '@musarok/domain/hours/statement'
import type { Language } from '@musarok/domain/language'
import type { Contents } from '@musarok/workbook/contents'
import type { Printing } from '@musarok/workbook/forms/printing'
import type { WorkbookFile } from '@musarok/workbook/workbook'
import type { ArchiveRow } from '../../platform/database/tables/exports'
import type { Platform } from '../../platform/platform'
import { createChild, processFile, type Child } from '../../platform/child'
import { readSignatureImages } from '../signing/images'
import type { Zip } from './zip'

export type WorkbookOrder =
  Omit<Printing, 'language'> | { hours: HoursStatement } | { contents: Contents }

export type WorkbookWriter = Child<WorkbookOrder & { language: Language }, WorkbookFile>

/** A child process, which keeps the writing off the event loop. */
export function startWorkbookWriter(): WorkbookWriter {
  return createChild(processFile('workbooks', import.meta.url))
}

/** One part of an archive, while it is being filled. */
export interface Packing extends Pick<Platform, 'db' | 'files'> {
  archive: ArchiveRow
  part: number
  zip: Zip
  /** The documents that are still due, until the part is full. */
  documents: AsyncIterable<{ id: string; siteId: string }>
  /** `folder` is empty, or ends in a slash. */
  addWorkbook(folder: string, order: WorkbookOrder): Promise<void>
}

/** The form's own photos and signatures. */
export async function readImages({ db, files }: Packing, form: Form): Promise<Printing['images']> {
  const shown = new Set([...form.photos, ...form.signatures].map(({ id }) => id))
  const [signatures, photos] = await Promise.all([
    readSignatureImages(db, form.id),
    db.selectFrom('photos').select(['id', 'fileKey']).where('documentId', '=', form.id).execute(),
  ])
  const images: Printing['images'] = {}
  for (const [id, png] of Object.entries(signatures)) {
    if (shown.has(id)) images[id] = Buffer.from(png, 'base64')
  }
  await Promise.all(
    photos.map(async ({ id, fileKey }) => {
      if (fileKey && shown.has(id)) images[id] = await files.bytes(fileKey)
    })
  )
  return images
}
