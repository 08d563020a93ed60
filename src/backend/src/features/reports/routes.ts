import { getReport, listReports, previewReport } from '@musarok/domain/reports/routes'
import { worker, type Feature } from '../../feature'
import { throttle } from '../../platform/throttle'
import { reportMailJob } from '../recipients/queue'
import { readPreview, readReport, readReports } from './read'
import { sendReport } from './send'
import { sweepJob, sweepReports } from './sweep'

export const reports: Feature = {
  routes(api, services) {
    api.handle(listReports, ({ actor, query }) => readReports(services.db, actor, query))
    api.handle(previewReport, async ({ actor, query }) => {
      await throttle(services, 'reportPreviewsPerUser', actor.id)
      return readPreview(services, actor, query.cadence)
    })
    api.handle(getReport, ({ actor, params }) => readReport(services.db, actor, params.id))
  },
  workers: [worker(sweepJob, sweepReports), worker(reportMailJob, sendReport)],
  // What fell due while no worker ran goes at once, and not at the next tick.
  warmUp: ({ db, jobs }) => jobs.send(db, sweepJob, {}),
}
