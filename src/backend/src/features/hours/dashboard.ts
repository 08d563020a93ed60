import type { ParsedInput, RouteOutput } from '@musarok/domain/api/route'
import { halfYearOf, localDate, type Period } from '@musarok/domain/calendar'
import type { DocumentType } from '@musarok/domain/documents/content'
import {
  crewProgress,
  furthestBehindFirst,
  progressOf,
  type CrewProgress,
} from '@musarok/domain/hours/progress'
import type { getWorkerHours, HoursFilter, listHours } from '@musarok/domain/hours/routes'
import { sumBy } from 'es-toolkit'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { pageOf } from '../workers/page'
import { findWorker } from '../workers/read'
import { scopeOf } from '../workers/scope'
import { readCredits } from './credits'
import { readHoursSettings } from './meetingTime'
import { readHours } from './totals'

export function chosenHalfYear(platform: Platform, member: Member, filter: HoursFilter): Period {
  return halfYearOf(filter.halfYear ?? localDate(platform.now(), member.timeZone))
}

function readFiltered(platform: Platform, member: Member, filter: HoursFilter) {
  const halfYear = chosenHalfYear(platform, member, filter)
  return readHours(platform.db, scopeOf(member, filter.siteId), halfYear)
}

export async function readSummary(
  platform: Platform,
  member: Member,
  filter: HoursFilter
): Promise<CrewProgress> {
  return crewProgress((await readFiltered(platform, member, filter)).workers)
}

export async function readDashboard(
  platform: Platform,
  member: Member,
  query: ParsedInput<typeof listHours>['query']
): Promise<RouteOutput<typeof listHours>> {
  const { workers, countsMeetingTime } = await readFiltered(platform, member, query)
  return {
    ...pageOf(workers.sort(furthestBehindFirst), query),
    summary: crewProgress(workers),
    countsMeetingTime,
  }
}

/** Summed from the credits that it lists, so the page always adds up. */
export async function readWorkerHours(
  platform: Platform,
  member: Member,
  id: string,
  filter: HoursFilter
): Promise<RouteOutput<typeof getWorkerHours>> {
  const { db } = platform
  const worker = await findWorker(db, member, id)
  const [{ countsMeetingTime }, creditsOf] = await Promise.all([
    readHoursSettings(db, member.orgId),
    readCredits(db, scopeOf(member), [id], chosenHalfYear(platform, member, filter)),
  ])
  const credits = creditsOf(id)
  const minutesOf = (type: DocumentType): number =>
    sumBy(credits, (credit) => (credit.type === type ? credit.minutes : 0))
  const minutes = { trainingMinutes: minutesOf('training'), meetingMinutes: minutesOf('tbm') }
  const progress = progressOf({ ...worker, ...minutes }, countsMeetingTime)
  return { worker, countsMeetingTime, credits, ...minutes, ...progress }
}
