import type { CalendarDate } from '@musarok/domain/calendar'
import type { DocumentType } from '@musarok/domain/documents/content'
import type { Progress } from '@musarok/domain/hours/progress'
import type { AccidentKind } from '@musarok/domain/minutes/accidentKinds'
import type { Analysis } from '@musarok/domain/reports/analysis'

export interface HazardRecord {
  hazard: string
  kind: AccidentKind
  isAnswered: boolean
}

/** All that a report knows of a final document. */
export interface DocumentRecord {
  id: string
  siteId: string
  siteName: string
  type: DocumentType
  date: CalendarDate
  attendance: number
  hazards: HazardRecord[]
}

export interface SiteRecord {
  id: string
  name: string
  createdOn: CalendarDate
  /** Its last final meeting up to the end of the period, however long ago. */
  lastMeeting: Pick<DocumentRecord, 'id' | 'date'> | null
}

export interface WorkerRecord extends Progress {
  siteIds: string[]
}

/** What a report is made from. */
export interface Records extends Pick<Analysis, 'organizationName' | 'cadence' | 'start' | 'end'> {
  today: CalendarDate
  sites: SiteRecord[]
  /** Of the period, oldest first, with names masked. */
  documents: DocumentRecord[]
  /** Of the period before. They are only counted. */
  earlier: DocumentRecord[]
  workers: WorkerRecord[]
}
