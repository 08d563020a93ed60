import { z } from 'zod'
import type { Translated } from '../language'

export const jobTypeSchema = z.enum(['office', 'nonOffice'])
export type JobType = z.infer<typeof jobTypeSchema>

export const JOB_TYPE_NAMES: Record<JobType, Translated> = {
  office: { ko: '사무직', en: 'Office' },
  nonOffice: { ko: '비사무직', en: 'Non-office' },
}
