import type { Attempt } from '../../platform/jobs'
import type { Services } from '../../services'
import { attemptDelivery } from '../recipients/attempt'
import type { DeliveryJob } from '../recipients/queue'
import { reportMail } from './mail'
import { readWholeReport } from './read'

export function sendReport(services: Services, job: DeliveryJob, attempt: Attempt): Promise<void> {
  return attemptDelivery(services, job, attempt, async (recipient, { reportId }) =>
    reportMail(
      await readWholeReport(services.db, reportId),
      recipient,
      services.settings.PUBLIC_URL
    )
  )
}
