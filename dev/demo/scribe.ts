import { randomUUID } from 'node:crypto'
import { rm, writeFile } from 'node:fs/promises'
import { lockDocument } from '@musarok/backend/features/documents/access'
import { createDraft } from '@musarok/backend/features/documents/create'
import { applyEdit } from '@musarok/backend/features/documents/edit'
import { finalize } from '@musarok/backend/features/documents/finalize'
import { attachPhoto } from '@musarok/backend/features/documents/photos'
import { drawSubmission, recordSignature } from '@musarok/backend/features/signing/record'
import { storeRoster } from '@musarok/backend/features/workers/import/store'
import type { Member } from '@musarok/backend/platform/http/actor'
import type { Platform } from '@musarok/backend/platform/platform'
import { scratchPath } from '@musarok/backend/platform/scratch'
import { blankHazardRow, type HazardRow } from '@musarok/domain/documents/content'
import type { JobType } from '@musarok/domain/workers/jobType'
import { addMinutes, addSeconds } from 'date-fns'
import { memoize } from 'es-toolkit'
import { backAt, momentOn } from './clock'
import { handwrite } from './handwriting'
import { DEMO_ORGANIZATION } from './logins'
import { drawPhoto } from './photos'
import type { PlannedDocument } from './plan'
import { createRandom } from './random'
import type { SiteStory } from './sites'

/** Does a site manager's work through the server's own use cases. */
export interface Scribe {
  enrolCrew(at: Date): Promise<unknown>
  /** Writes those of the documents that are its site's. */
  write(documents: PlannedDocument[]): Promise<void>
}

const SUBCONTRACTOR = '대성이엔씨'
const photoOf = memoize(drawPhoto)

function startOf({ type, date, minutes }: PlannedDocument): Date {
  if (type === 'tbm') return momentOn(date, 7, minutes % 5)
  return momentOn(date, minutes > 120 ? 9 : 13)
}

function hazardRows({ hazards }: PlannedDocument): HazardRow[] {
  return hazards.map(([kind, hazard, countermeasure], index) => ({
    ...blankHazardRow(randomUUID()),
    kind,
    hazard,
    countermeasure,
    isKey: index === 0,
    actionTaken: countermeasure ? 'yes' : '',
  }))
}

export function createScribe(platform: Platform, manager: Member, site: SiteStory): Scribe {
  const [siteId = ''] = manager.siteIds
  const random = createRandom(site.trainsEvery)
  const jobTypeOf = (name: string): JobType => (site.office.includes(name) ? 'office' : 'nonOffice')
  // Each is drawn once. Thousands of drawings would take longer than all the rest.
  const signatureOf = memoize((name: string) => {
    const strokes = handwrite(name, random)
    return drawSubmission({ id: '', name, jobType: jobTypeOf(name), suggestion: '', strokes })
  })

  function sign(id: string, { signers }: PlannedDocument, from: Date): Promise<void> {
    return platform.db.transaction().execute(async (trx) => {
      const document = await lockDocument(trx, manager, id)
      for (const [turn, { name, suggestion }] of signers.entries()) {
        const at = addSeconds(from, turn * 20)
        const arrival = {
          id: randomUUID(),
          suggestion,
          method: 'qr',
          browserKey: null,
          signedAt: at,
        } as const
        await recordSignature(
          trx,
          document,
          { ...signatureOf(name), ...arrival },
          { at, actorId: null }
        )
      }
    })
  }

  async function addPhotos(
    documentId: string,
    { photos }: PlannedDocument,
    at: Date
  ): Promise<void> {
    for (const [scene, caption] of photos) {
      const [path, image] = [scratchPath(), await photoOf(scene)]
      const form = { id: randomUUID(), documentId, caption, takenAt: at.toISOString() }
      await writeFile(path, image)
      await attachPhoto(backAt(platform, at), manager, { form, path, bytes: image.length })
      await rm(path)
    }
  }

  async function writeOne(planned: PlannedDocument): Promise<void> {
    const { type, date, fields, minutes } = planned
    const [id, start] = [randomUUID(), backAt(platform, startOf(planned))]
    const end = backAt(platform, addMinutes(start.now(), minutes))
    await createDraft(start, manager, {
      id,
      siteId,
      type,
      date,
      createdAt: start.now().toISOString(),
    })
    const changes = { fields, hazards: hazardRows(planned), enteredMinutes: minutes }
    await addPhotos(id, planned, start.now())
    await applyEdit(end, manager, id, { editId: randomUUID(), baseRevision: 0, changes })
    await sign(id, planned, end.now())
    if (planned.isFinal) await finalize(backAt(platform, addMinutes(end.now(), 6)), manager, id)
  }

  return {
    enrolCrew(at) {
      const rows = [site.foreman, ...site.crew, ...site.office, ...site.newcomers].map((name) => ({
        name,
        jobType: jobTypeOf(name),
        employer: site.crew.includes(name) ? SUBCONTRACTOR : DEMO_ORGANIZATION.name,
      }))
      return storeRoster(backAt(platform, at), manager, { siteId, rows })
    },
    async write(documents) {
      for (const document of documents) if (document.site === site) await writeOne(document)
    },
  }
}
