import { fillEverything } from './everything'
import { fillPack } from './pack'
import { startWorkbookWriter, type Packing } from './packing'
import { documentsIn } from './scope'

/** Progress is saved after each batch. */
const BATCH = 10
const WORKBOOK_SECONDS = 600

export interface FilledPart {
  done: number
  lastNumber: number
  isLast: boolean
}

/** Goes on where the part before ended. */
export async function fillPart(
  start: Omit<Packing, 'documents' | 'addWorkbook'>,
  signal: AbortSignal
): Promise<FilledPart> {
  const { db, archive, part, zip } = start
  const { siteId, period, language } = archive
  const before = await db
    .selectFrom('archiveParts')
    .select(['done', 'lastNumber'])
    .where('archiveId', '=', archive.id)
    .where('part', '=', part - 1)
    .executeTakeFirst()
  const filled = { done: 0, lastNumber: 0, ...before, isLast: false }

  async function* dueDocuments(): Packing['documents'] {
    while (!filled.isLast) {
      const batch = await documentsIn(db, archive)
        .select(['id', 'siteId', 'number'])
        .$if(period !== null, (query) => query.where('status', '=', 'final'))
        .where('number', '>', filled.lastNumber)
        .orderBy('number')
        .limit(BATCH)
        .execute()
      for (const document of batch) {
        if (zip.isFull()) return
        yield document
        filled.done += 1
        filled.lastNumber = document.number
      }
      filled.isLast = batch.length < BATCH
      await db
        .updateTable('archives')
        .set({ done: filled.done })
        .where('id', '=', archive.id)
        .execute()
    }
  }

  const writer = startWorkbookWriter()
  const packing: Packing = {
    ...start,
    documents: dueDocuments(),
    async addWorkbook(folder, order) {
      const file = await writer.call(
        { ...order, language },
        { signal, limitSeconds: WORKBOOK_SECONDS }
      )
      await zip.add(folder + file.name, file.bytes)
    },
  }
  try {
    await (siteId && period ? fillPack(packing, siteId, period) : fillEverything(packing))
    return filled
  } finally {
    await writer.close()
  }
}
