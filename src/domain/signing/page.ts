import type { CalendarDate } from '../calendar'
import type { DocumentType } from '../documents/content'

/** What is being signed. Anyone with the link reads it, so it holds no person's name. */
export interface Occasion {
  siteName: string
  date: CalendarDate
  type: DocumentType
  topic: string
}

/** A link that has ended tells nothing of its document. */
export type SignPageData =
  { state: 'open'; occasion: Occasion } | { state: 'closed' | 'expired' | 'unknown' }

/** The element in which the server hands that data to the page's script, as JSON. */
export const SIGN_PAGE_DATA_ID = 'session'
