import { JOB_TYPE_CHOICES } from '@musarok/domain/signing/languages'
import { JOB_TYPE_NAMES, type JobType } from '@musarok/domain/workers/jobType'
import type { Worker } from '@musarok/domain/workers/worker'
import { factLine } from '../../i18n/format'
import { useLanguage } from '../../i18n/i18n'

/** "Non-office · Daesung" */
export function useJobLine(worker: Pick<Worker, 'jobType' | 'employer'>): string {
  return factLine(JOB_TYPE_NAMES[worker.jobType][useLanguage()], worker.employer)
}

export function useJobTypeOptions(): { value: JobType; label: string }[] {
  const language = useLanguage()
  return JOB_TYPE_CHOICES.map((value) => ({ value, label: JOB_TYPE_NAMES[value][language] }))
}

export const siteLine = ({ sites }: Worker): string => sites.map(({ name }) => name).join(', ')
