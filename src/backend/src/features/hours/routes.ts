import {
  getHoursSummary,
  getHoursWorkbook,
  getWorkerHours,
  listHours,
  setMeetingTime,
} from '@musarok/domain/hours/routes'
import type { Feature } from '../../feature'
import { requireSite } from '../../platform/http/actor'
import { languageOf } from '../../platform/http/language'
import { throttle } from '../../platform/throttle'
import { writeHoursWorkbook } from '../exports/hours'
import { inTurn } from '../signing/turns'
import { scopeOf } from '../workers/scope'
import { chosenHalfYear, readDashboard, readSummary, readWorkerHours } from './dashboard'
import { countMeetingTime } from './meetingTime'

export const hours: Feature = {
  routes(api, services) {
    api.handle(listHours, ({ actor, query }) => readDashboard(services, actor, query))
    api.handle(getHoursSummary, ({ actor, query }) => readSummary(services, actor, query))
    api.handle(getWorkerHours, ({ actor, params, query }) =>
      readWorkerHours(services, actor, params.id, query)
    )
    api.handle(setMeetingTime, ({ actor, body }) => countMeetingTime(services, actor, body.counts))

    api.handle(getHoursWorkbook, async ({ actor, query, request }) => {
      if (query.siteId) requireSite(actor, query.siteId)
      await throttle(services, 'hoursWorkbooksPerUser', actor.id)
      const order = {
        viewer: scopeOf(actor),
        siteId: query.siteId,
        halfYear: chosenHalfYear(services, actor, query),
        at: services.now(),
      }
      // All share one writer, so an organisation gets one place in its line.
      const { name, bytes } = await inTurn(actor.orgId, () =>
        writeHoursWorkbook(services, order, languageOf(request))
      )
      return { name, base64: Buffer.from(bytes).toString('base64') }
    })
  },
}
