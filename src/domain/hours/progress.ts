import type { JobType } from '../workers/jobType'

/** The legal minimum of a half-year. */
export const REQUIRED_MINUTES: Record<JobType, number> = { office: 6 * 60, nonOffice: 12 * 60 }

export interface Progress {
  countedMinutes: number
  requiredMinutes: number
}

/** Of several workers. Nobody's surplus makes up for another's shortfall. */
export interface CrewProgress extends Progress {
  workers: number
  complete: number
}

export function progressOf(
  worker: { jobType: JobType; trainingMinutes: number; meetingMinutes: number },
  countsMeetingTime: boolean
): Progress {
  return {
    countedMinutes: worker.trainingMinutes + (countsMeetingTime ? worker.meetingMinutes : 0),
    requiredMinutes: REQUIRED_MINUTES[worker.jobType],
  }
}

export function missingMinutes({ countedMinutes, requiredMinutes }: Progress): number {
  return Math.max(0, requiredMinutes - countedMinutes)
}

export const isComplete = (progress: Progress): boolean => missingMinutes(progress) === 0

function fractionOf({ countedMinutes, requiredMinutes }: Progress): number {
  return requiredMinutes === 0 ? 0 : Math.min(1, countedMinutes / requiredMinutes)
}

/** Rounded, but never up to 100. */
export function shownPercent(progress: Progress): number {
  return Math.min(Math.round(100 * fractionOf(progress)), isComplete(progress) ? 100 : 99)
}

/** Cut to a tenth, so that 719 minutes never read as 12 hours. */
export const shownHours = (minutes: number): number => Math.floor(minutes / 6) / 10

export const furthestBehindFirst = (a: Progress, b: Progress): number =>
  fractionOf(a) - fractionOf(b)

export function crewProgress(crew: Progress[]): CrewProgress {
  const total = { workers: crew.length, complete: 0, countedMinutes: 0, requiredMinutes: 0 }
  for (const worker of crew) {
    total.complete += Number(isComplete(worker))
    total.countedMinutes += Math.min(worker.countedMinutes, worker.requiredMinutes)
    total.requiredMinutes += worker.requiredMinutes
  }
  return total
}
