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
}

/**
 * Everyone who is listed in a half-year, by name: those who had not left by its end, and who were
 * known by then or signed a final document dated up to then.
 */
export async function readHours(
  db: Database,
  scope: WorkerScope,
  { start, end }: Period
): Promise<HoursSettings & { workers: WorkerTotals[] }> {
  const settings = await readHoursSettings(db, scope.orgId)
  const { countsMeetingTime, timeZone } = settings
  const { rows } = await sql<Omit<WorkerTotals, 'countedMinutes' | 'requiredMinutes'>>`
    select w.id, w.name, w.name_key, w.job_type, w.employer,
      coalesce(t.training_minutes, 0) as training_minutes,
      coalesce(t.meeting_minutes, 0) as meeting_minutes,
      coalesce(t.trainings + t.meetings * ${Number(countsMeetingTime)}, 0) as credit_count
    from workers w left join hour_totals t on t.worker_id = w.id and t.half_year = ${start}
    where ${isInScope(scope)}
      and (w.left_on is null or w.left_on > ${end})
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
