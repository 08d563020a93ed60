import type { CalendarDate } from '@musarok/domain/calendar'
import type { ServiceInfo } from '@musarok/domain/website/routes'

/** Move it whenever the terms or the privacy policy change. */
export const IN_FORCE_FROM: CalendarDate = '2027-01-07'

/** What does not apply to this server, or is not set on it, is left out. */
type Optional<Part> = Part | false | undefined

export interface Clause {
  title: string
  /** A table above the paragraphs. */
  facts?: Record<string, Optional<string>>
  paragraphs: Optional<string>[]
}

export type LegalText = (service: ServiceInfo) => Clause[]
