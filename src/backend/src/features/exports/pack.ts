import { halfYearOf, type Period } from '@musarok/domain/calendar'
import { DOCUMENT_TYPE_NAMES } from '@musarok/domain/documents/content'
import { entryOf, type Entry } from '@musarok/workbook/contents'
import { readEditions } from '../documents/editions'
import { addHours } from './hours'
import { readImages, type Packing } from './packing'

/** Each final form from its latest snapshot, a list of them, and the half-year's hours. */
export async function fillPack(packing: Packing, siteId: string, period: Period): Promise<void> {
  const { db, archive, documents, addWorkbook } = packing
  const entries: Entry[] = []
  for await (const { id } of documents) {
    const [latest] = await readEditions(db, id)
    // Reopened and deleted meanwhile.
    if (!latest) continue
    const { form, finalization } = latest
    const images = await readImages(packing, form)
    await addWorkbook(`${DOCUMENT_TYPE_NAMES[form.type][archive.language]}/`, {
      form,
      finalization,
      images,
    })
    entries.push(entryOf(form, finalization))
  }

  const site = await db
    .selectFrom('sites')
    .select('name')
    .where('id', '=', siteId)
    .executeTakeFirstOrThrow()
  await addWorkbook('', { contents: { siteName: site.name, period, entries } })
  if (packing.part === 1) await addHours(packing, '', halfYearOf(period.start))
}
