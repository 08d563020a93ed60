import { makeReport } from '@musarok/backend/features/reports/make'
import { addDays } from '@musarok/domain/calendar'
import * as routes from '@musarok/domain/recipients/routes'
import { getReport, listReports, previewReport } from '@musarok/domain/reports/routes'
import { newEmail } from '../../support/accounts'
import { rule } from '../rule'
import type { Stage } from '../stage'
import { finalAt } from './documents'

const OWN = 'own organization, as supervisor'
const THAT = 'that organization, as supervisor'

let weeksUsed = 0

/** Of a week in which no other site has met. */
async function aReport(stage: Stage) {
  const { services } = stage.server
  const start = addDays('2002-01-07', 7 * weeksUsed++)
  const key = { orgId: stage.manager.orgId, cadence: 'weekly', start, end: addDays(start, 6) }
  await finalAt(stage, { date: start })
  await makeReport(services, key)
  const report = services.db.selectFrom('reports').where(({ and }) => and(key))
  return { params: await report.select('id').executeTakeFirstOrThrow() }
}

/** Names a new recipient by its id or by one of its tokens. */
const aRecipient = (column: string, body?: object) => async (stage: Stage) => {
  const email = newEmail()
  await stage.supervisor.call(routes.addRecipient, { body: { email } })
  const recipient = stage.server.services.db.selectFrom('recipients').where('email', '=', email)
  return { params: await recipient.select(column).executeTakeFirstOrThrow(), body }
}

// prettier-ignore
export const reportRules = [
  rule(listReports, 'own sites', 'works', aReport),
  rule(getReport, 'that site', 'works', aReport),
  rule(previewReport, OWN, 'works', (stage) =>
    finalAt(stage).then(() => ({ query: { cadence: 'monthly' } }))
  ),

  rule(routes.listRecipients, OWN, 'works', aRecipient('id')),
  rule(routes.addRecipient, OWN, 'refused', () => ({ body: { email: newEmail() } })),
  rule(routes.updateRecipient, THAT, 'refused', aRecipient('id', { cadence: 'monthly', language: 'en' })),
  rule(routes.resendToRecipient, THAT, 'refused', aRecipient('id')),
  rule(routes.removeRecipient, THAT, 'works', aRecipient('id')),
  rule(routes.getConsent, 'anyone', 'works', aRecipient('confirmToken as token')),
  rule(routes.confirmConsent, 'anyone', 'works', aRecipient('confirmToken as token', { agreed: true })),
  rule(routes.unsubscribe, 'anyone', 'works', aRecipient('unsubscribeToken as token')),
]
