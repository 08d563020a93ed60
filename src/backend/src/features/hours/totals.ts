import type { Period } from '@musarok/domain/calendar'
import { progressOf } from '@musarok/domain/hours/progress'
import type { WorkerHours } from '@musarok/domain/hours/routes'
import { sql } from 'kysely'
import type { Database } from '../../platform/database/database'
import { BY_NAME } from '../workers/page'
import { isInScope, type WorkerScope } from '../workers/scope'
import { readHoursSettings, type HoursSettings } from './meetingTime'

export interface WorkerTotals extends WorkerHours {
  nameKey: string
  trainingMinutes: number
  /** How many documents make up `countedMinutes`. */
  creditCount: number
  /** By the end of the half-year. */
  hasLeft: boolean
}

/**
 * Everyone who is listed in a half-year, by name: those who had not left by its end, and who were
 * known by then or signed a final document dated up to then. `withLeavers` adds those who left
 * after earning credits in it.
 */
export async function readHours(
  db: Database,
  scope: WorkerScope,
  { start, end }: Period,
  { withLeavers = false } = {}
): Promise<HoursSettings & { workers: WorkerTotals[] }> {
  const settings = await readHoursSettings(db, scope.orgId)
  const { countsMeetingTime, timeZone } = settings
  const credits = sql`coalesce(t.trainings + t.meetings * ${Number(countsMeetingTime)}, 0)`
  const hasLeft = sql`coalesce(w.left_on <= ${end}, false)`
  const { rows } = await sql<Omit<WorkerTotals, 'countedMinutes' | 'requiredMinutes'>>`
    select w.id, w.name, w.name_key, w.job_type, w.employer,
      coalesce(t.training_minutes, 0) as training_minutes,
      coalesce(t.meeting_minutes, 0) as meeting_minutes,
      ${credits} as credit_count, ${hasLeft} as has_left
    from workers w left join hour_totals t on t.worker_id = w.id and t.half_year = ${start}
    where ${isInScope(scope)}
      and (not ${hasLeft} or (${withLeavers} and ${credits} > 0))
      and (
        w.created_at < (${end}::date + 1)::timestamp at time zone ${timeZone}
        or exists (
          select from hour_totals
          where worker_id = w.id and half_year <= ${start} and trainings + meetings > 0
        )
      )
    order by ${BY_NAME}
  `.execute(db)
  const workers = rows.map((row) => Object.assign(row, progressOf(row, countsMeetingTime)))
  return { ...settings, workers }
}
