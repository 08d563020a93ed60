import { readFile } from 'node:fs/promises'
import { LIMITS } from '@musarok/domain/limits'
import {
  editWorker,
  enrolWorker,
  importRoster,
  listFlaggedSignatures,
  listNamesakes,
  listWorkers,
  mergeWorkers,
  previewRoster,
} from '@musarok/domain/workers/routes'
import type { Feature } from '../../feature'
import { withUpload } from '../../platform/http/upload'
import { throttle } from '../../platform/throttle'
import { changeWorker } from './edit'
import { enrol } from './enrol'
import { previewFile, storeRoster } from './import/store'
import { readFlaggedSignatures, readNamesakes, readRoster } from './list'
import { merge } from './merge'
import { findWorker } from './read'

export const workers: Feature = {
  routes(api, services) {
    const { db } = services

    api.handle(listWorkers, ({ actor, query }) => readRoster(db, actor, query))
    api.handle(listNamesakes, ({ actor, query }) => readNamesakes(db, actor, query.name))
    api.handle(listFlaggedSignatures, ({ actor, query }) =>
      readFlaggedSignatures(db, actor, query.siteId)
    )

    api.handle(enrolWorker, async ({ actor, body }) => {
      await enrol(services, actor, body)
      return findWorker(db, actor, body.id)
    })
    api.handle(editWorker, async ({ actor, params, body }) => {
      await changeWorker(services, actor, params.id, body)
      return findWorker(db, actor, params.id)
    })
    api.handle(mergeWorkers, async ({ actor, params, body }) => {
      await merge(services, actor, { workerId: params.id, ...body })
      return findWorker(db, actor, params.id)
    })

    api.handle(previewRoster, async ({ actor, request }) => {
      await throttle(services, 'rosterFilesPerUser', actor.id)
      const rules = { form: previewRoster.form, maxBytes: LIMITS.rosterBytes }
      return withUpload(request, rules, async ({ form, path }) =>
        previewFile(db, actor, form.siteId, await readFile(path))
      )
    })
    api.handle(importRoster, ({ actor, body }) => storeRoster(services, actor, body))
  },
}
