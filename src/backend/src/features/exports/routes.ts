import { periodOf } from '@musarok/domain/exports/archive'
import {
  getArchivePart,
  getSignedEdition,
  listArchives,
  requestEverything,
  requestPack,
  saveArchivePart,
  type SignedEdition,
} from '@musarok/domain/exports/routes'
import { worker, type Feature } from '../../feature'
import { admit, type Member } from '../../platform/http/actor'
import { authenticate } from '../accounts/sessions'
import { readEdition } from '../documents/editions'
import { readSignatureImages } from '../signing/images'
import { buildPart } from './build'
import { openPart } from './download'
import { everythingJob, packJob, purgeJob } from './jobs'
import { purgeArchives } from './purge'
import { readArchives } from './read'
import { requestArchive } from './request'

export const exporting: Feature = {
  routes(api, services) {
    const { db } = services

    api.handle(getSignedEdition, async ({ actor, params }) => {
      const edition = await readEdition(db, actor, params)
      const signatureImages = await readSignatureImages(db, params.id)
      return JSON.stringify({ ...edition, signatureImages } satisfies SignedEdition)
    })

    api.handle(requestPack, ({ actor, body: { span, month, ...order } }) =>
      requestArchive(services, actor, { ...order, period: periodOf(span, month) })
    )
    api.handle(requestEverything, ({ actor, body }) =>
      requestArchive(services, actor, { ...body, siteId: null, period: null })
    )
    api.handle(listArchives, async ({ actor, query }) => ({
      items: await readArchives(services, actor, query.kind),
    }))

    api.handle(getArchivePart, ({ actor, params, reply }) =>
      openPart(services, actor, params, reply)
    )
    api.handle(saveArchivePart, async ({ params, body, reply }) => {
      const actor = await authenticate(services, body.token, getArchivePart)
      admit(actor, getArchivePart)
      return openPart(services, actor as Member, params, reply)
    })
  },

  workers: [
    worker(packJob, buildPart),
    worker(everythingJob, buildPart),
    worker(purgeJob, purgeArchives),
  ],
}
