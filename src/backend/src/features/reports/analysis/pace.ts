import { halfYearOf, type Period } from '@musarok/domain/calendar'
import { crewProgress, shownPercent, type Progress } from '@musarok/domain/hours/progress'
import type { Analysis, CrewHours } from '@musarok/domain/reports/analysis'
import type { Finding } from '@musarok/domain/reports/finding'
import { daysOf } from '@musarok/domain/reports/periods'
import type { Pace } from '@musarok/domain/reports/report'
import { groupBy, sumBy } from 'es-toolkit'
import { isMeeting } from './counts'
import { mentionsOfAll } from './mentions'
import type { DocumentRecord, SiteRecord, WorkerRecord } from './records'

/** A month of the half-year, in percent. A site that trains once a month lags by this much. */
const SLACK = 17

/** Of the half-year in which the period starts, so that the week of New Year closes the old one. */
export function elapsedPercentOf({ start, end }: Period): number {
  const days = daysOf(halfYearOf(start))
  return Math.round((100 * days.filter((day) => day <= end).length) / days.length)
}

/** The slack shrinks to nothing as the half-year ends. */
function isBehind(progress: Progress, elapsedPercent: number): boolean {
  return shownPercent(progress) < elapsedPercent - Math.min(SLACK, 100 - elapsedPercent)
}

export function crewsOf(workers: WorkerRecord[], elapsedPercent: number): CrewHours[] {
  return Object.values(groupBy(workers, ({ siteIds }) => siteIds.toSorted().join())).map(
    (crew) => ({
      ...crewProgress(crew),
      siteIds: crew[0]?.siteIds ?? [],
      behind: crew.filter((worker) => isBehind(worker, elapsedPercent)).length,
    })
  )
}

/** Of the workers of those sites, or of all. */
export function paceOf(
  { crews, elapsedPercent }: Pick<Analysis, 'crews' | 'elapsedPercent'>,
  siteIds?: string[]
): Pace | null {
  const chosen = crews.filter((crew) => !siteIds || crew.siteIds.some((id) => siteIds.includes(id)))
  if (chosen.length === 0) return null
  const total = crewProgress(chosen)
  return {
    percent: shownPercent(total),
    elapsedPercent,
    isOnPace: !isBehind(total, elapsedPercent),
    workers: sumBy(chosen, (crew) => crew.workers),
    complete: sumBy(chosen, (crew) => crew.complete),
    behind: sumBy(chosen, (crew) => crew.behind),
  }
}

export function findSlowTraining(
  pace: Pace | null,
  documents: DocumentRecord[],
  { id: siteId, name: siteName }: SiteRecord,
  { start }: Period
): Finding[] {
  if (!pace || pace.isOnPace) return []
  const { percent, elapsedPercent, behind, workers } = pace
  const weight = 35 + Math.min(elapsedPercent - percent, 75) * 0.6
  const hours = { siteId, halfYear: halfYearOf(start).start }
  const trainings = mentionsOfAll(documents.filter((document) => !isMeeting(document)))
  return [
    {
      type: 'training',
      weight,
      siteName,
      hours,
      percent,
      elapsedPercent,
      behind,
      workers,
      ...trainings,
    },
  ]
}
