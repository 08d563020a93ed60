import type { CalendarDate, Period } from '../calendar'
import type { DocumentType } from '../documents/content'
import type { JobType } from '../workers/jobType'

/** A final document that a worker signed. */
export interface StatedCredit {
  date: CalendarDate
  type: DocumentType
  documentNumber: number
  title: string
  minutes: number
}

export interface StatedWorker {
  name: string
  employer: string
  jobType: JobType
  /** Listed only for their credits. */
  hasLeft: boolean
  requiredMinutes: number
  /** With the meetings, if the organisation counts them. */
  countedMinutes: number
  meetingMinutes: number
  /** The ones that make up `countedMinutes`, oldest first. */
  credits: StatedCredit[]
}

/** What the hours workbook prints. */
export interface HoursStatement {
  organizationName: string
  /** `null` for all sites. */
  siteName: string | null
  halfYear: Period
  /** The day on which the hours were read. */
  asOf: CalendarDate
  countsMeetingTime: boolean
  /** From 1, where the workers are spread over several workbooks. */
  volume?: number
  workers: StatedWorker[]
}
