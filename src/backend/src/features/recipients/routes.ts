import {
  addRecipient,
  confirmConsent,
  getConsent,
  listRecipients,
  removeRecipient,
  resendToRecipient,
  unsubscribe,
  updateRecipient,
} from '@musarok/domain/recipients/routes'
import { worker, type Feature } from '../../feature'
import { sendConfirmation } from './confirmationMail'
import { answerConsent, readConsent } from './consent'
import { readRecipients } from './list'
import { dropRecipient, enlistRecipient, resend, setPreferences } from './manage'
import { confirmationMailJob } from './queue'

export const recipients: Feature = {
  routes(api, services) {
    const { db } = services
    api.handle(listRecipients, ({ actor }) => readRecipients(db, actor))
    api.handle(addRecipient, async ({ actor, body }) => {
      await enlistRecipient(services, actor, body)
      return readRecipients(db, actor)
    })
    api.handle(updateRecipient, async ({ actor, params, body }) => {
      await setPreferences(services, actor, params.id, body)
      return readRecipients(db, actor)
    })
    api.handle(resendToRecipient, async ({ actor, params }) => {
      await resend(services, actor, params.id)
      return readRecipients(db, actor)
    })
    api.handle(removeRecipient, async ({ actor, params }) => {
      await dropRecipient(services, actor, params.id)
      return readRecipients(db, actor)
    })

    api.handle(getConsent, ({ params, request }) =>
      readConsent(services, { ...params, address: request.ip })
    )
    api.handle(confirmConsent, ({ params, request }) =>
      answerConsent(services, { ...params, address: request.ip }, 'confirmed')
    )
    api.handle(unsubscribe, ({ params, request }) =>
      answerConsent(services, { ...params, address: request.ip }, 'revoked')
    )
  },
  workers: [worker(confirmationMailJob, sendConfirmation)],
}
