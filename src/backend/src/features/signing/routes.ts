import {
  addSignature,
  closeSignSession,
  getSignatureImages,
  getSignPage,
  listCandidates,
  listSessionSignatures,
  listCrew,
  moveSignature,
  openSignSession,
  reviewSignature,
  submitSignature,
  voidSignature,
} from '@musarok/domain/signing/routes'
import type { Feature } from '../../feature'
import { findDocument } from '../documents/access'
import { readDocument } from '../documents/read'
import { readSignPageData, signByLink } from './byLink'
import { signByPhone } from './byPhone'
import { readCandidates } from './candidates'
import { moveToWorker, settleReview, voidOnDraft } from './corrections'
import { readCrew } from './crew'
import { readSignatureImages } from './images'
import { renderSignPage } from './page'
import { closeSigning, openSigning, readSigning } from './sessions'

export const signing: Feature = {
  routes(api, services) {
    const { db } = services

    api.handle(openSignSession, ({ actor, body }) => openSigning(services, actor, body.documentId))
    api.handle(listSessionSignatures, ({ actor, params }) =>
      readSigning(services, actor, params.id)
    )
    api.handle(closeSignSession, ({ actor, params }) => closeSigning(services, actor, params.id))
    api.handle(listCrew, ({ actor, params }) => readCrew(db, actor, params.id))

    api.handle(getSignPage, async ({ params, request, reply }) => {
      const data = await readSignPageData(services, { ...params, address: request.ip })
      return renderSignPage(services.settings.WEBSITE_DIR, data, reply)
    })
    api.handle(submitSignature, async ({ params, request, body }) => ({
      outcome: await signByLink(services, { ...params, address: request.ip }, body),
    }))

    api.handle(addSignature, async ({ actor, params, body }) => {
      await signByPhone(services, actor, params.id, body)
      return readDocument(db, actor, params.id)
    })
    api.handle(getSignatureImages, async ({ actor, params, query }) => {
      await findDocument(db, actor, params.id)
      return readSignatureImages(db, params.id, query.only)
    })

    api.handle(listCandidates, ({ actor, params, query }) =>
      readCandidates(db, actor, params.id, query.search)
    )
    api.handle(moveSignature, ({ actor, params, body }) =>
      moveToWorker(services, actor, params.id, body)
    )
    api.handle(reviewSignature, ({ actor, params, body }) =>
      settleReview(services, actor, params.id, body)
    )
    api.handle(voidSignature, ({ actor, params }) => voidOnDraft(services, actor, params.id))
  },
}
