import { Readable } from 'node:stream'
import type { Finalization, Form } from '@musarok/domain/documents/document'
import { fileName } from '@musarok/workbook/fileName'
import { fileTypeStream } from 'file-type/node'
import { readEditions } from '../documents/editions'
import { readDocument } from '../documents/read'
import { readRecordedHalfYears } from '../hours/statements'
import { readSegment } from '../recordings/readSegment'
import { segmentsOf } from '../recordings/segments'
import { reportPage } from '../reports/mail'
import { readWholeReport } from '../reports/read'
import { GUIDE } from './guide'
import { addHours } from './hours'
import { readImages, type Packing } from './packing'
import { addRecords } from './records'

/** As it was recorded: one file for each stretch between pauses. */
async function addAudio(packing: Packing, folder: string, { recordings }: Form): Promise<void> {
  for (const [index, recording] of recordings.entries()) {
    for (const { id, position } of await segmentsOf(packing.db, recording.id)) {
      const audio = await fileTypeStream(
        Readable.from(readSegment(packing, id, 0), { objectMode: false })
      )
      const name = `${index + 1}-${position + 1}.${audio.fileType?.ext ?? 'bin'}`
      await packing.zip.addStream(`${folder}audio/${name}`, audio)
    }
  }
}

async function addDocument(packing: Packing, id: string, siteId: string): Promise<void> {
  const { db, zip } = packing
  const document = await readDocument(db, { siteIds: [siteId] }, id)
  const folder = `documents/${fileName(document.siteName)}/${document.date}_${document.number}/`
  const added = new Set<string>()

  async function addForm(form: Form, finalization: Finalization | null): Promise<void> {
    const images = await readImages(packing, form)
    await packing.addWorkbook(folder, { form, finalization, images })
    for (const [imageId, image] of Object.entries(images)) {
      if (added.has(imageId)) continue
      added.add(imageId)
      const isPhoto = form.photos.some((photo) => photo.id === imageId)
      await zip.add(
        folder + (isPhoto ? `photos/${imageId}.jpg` : `signatures/${imageId}.png`),
        image
      )
    }
  }

  if (document.status !== 'final') await addForm(document, null)
  for (const { form, finalization, text } of await readEditions(db, id)) {
    await addForm(form, finalization)
    await zip.add(`${folder}revision-${finalization.edition}.json`, text)
  }
  if (document.transcript !== '') await zip.add(`${folder}transcript.txt`, document.transcript)
  await addAudio(packing, folder, document)
}

async function addReports({ db, zip, archive }: Packing): Promise<void> {
  const reports = await db
    .selectFrom('reports')
    .select(['id', 'cadence', 'start'])
    .where('orgId', '=', archive.orgId)
    .execute()
  for (const { id, cadence, start } of reports) {
    const page = reportPage(await readWholeReport(db, id), archive.language)
    await zip.add(`reports/${cadence}/${start}.html`, page)
  }
}

export async function fillEverything(packing: Packing): Promise<void> {
  if (packing.part === 1) {
    await packing.zip.add('README.txt', GUIDE[packing.archive.language])
    await addRecords(packing)
    await addReports(packing)
    for (const halfYear of await readRecordedHalfYears(packing.db, packing.archive.orgId))
      await addHours(packing, 'hours/', halfYear)
  }
  for await (const { id, siteId } of packing.documents) await addDocument(packing, id, siteId)
}
