import type { Analysis, SiteSection } from '@musarok/domain/reports/analysis'
import { groupBy } from 'es-toolkit'
import { countsOf, kindsOf } from './counts'
import { findAbsence, findDaysOff, meetingDays, missedDays } from './days'
import { findRecurring, findRising, findUnanswered } from './hazards'
import { crewsOf, elapsedPercentOf, findSlowTraining, paceOf } from './pace'
import type { Records, SiteRecord } from './records'

export function analyse(records: Records): Analysis {
  const { organizationName, cadence, start, end, today, documents, earlier } = records
  const through = today < end ? today : end
  const elapsedPercent = elapsedPercentOf({ start, end: through })
  const crews = crewsOf(records.workers, elapsedPercent)
  const [workingDays, earlierWorkingDays] = [meetingDays(documents), meetingDays(earlier)]
  const documentsAt = groupBy(documents, ({ siteId }) => siteId)
  const earlierAt = groupBy(earlier, ({ siteId }) => siteId)

  function sectionOf(site: SiteRecord): SiteSection {
    const { id, name } = site
    const [own, ownEarlier] = [documentsAt[id] ?? [], earlierAt[id] ?? []]
    const missedOn = missedDays(site, own, workingDays, today)
    return {
      id,
      name,
      metOn: meetingDays(own),
      missedOn,
      counts: countsOf(own, missedOn.length),
      before: countsOf(ownEarlier, missedDays(site, ownEarlier, earlierWorkingDays, today).length),
      kinds: kindsOf(own, ownEarlier),
      findings: [
        ...findAbsence(site, own, missedOn, through),
        ...findRising(own, ownEarlier, name),
        ...findRecurring(own, cadence, name),
        ...findUnanswered(own, name),
        ...findSlowTraining(paceOf({ crews, elapsedPercent }, [id]), own, site, records),
      ],
    }
  }

  const { daysOff, findings } = findDaysOff(records)
  const existed = ({ id, createdOn }: SiteRecord): boolean =>
    createdOn <= through || id in documentsAt || id in earlierAt
  return {
    organizationName,
    cadence,
    start,
    end,
    through,
    daysOff,
    sites: records.sites.filter(existed).map(sectionOf),
    findings: [...findings, ...findRising(documents, earlier, null)],
    crews,
    elapsedPercent,
  }
}
