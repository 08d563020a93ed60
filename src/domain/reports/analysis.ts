import type { CrewProgress } from '../hours/progress'
import type { Translated } from '../language'
import type { Finding } from './finding'
import type { Counts, KindCount, ReportBody, SiteFigures } from './report'

export interface SiteSection extends SiteFigures {
  before: Counts
  kinds: KindCount[]
  findings: Finding[]
}

/** The hours of the workers who share the same sites, so that any choice of sites counts each once. */
export interface CrewHours extends CrewProgress {
  siteIds: string[]
  behind: number
}

/** A report as it is frozen. Each reader's `ReportBody` is put together from it. */
export interface Analysis extends Pick<
  ReportBody,
  'organizationName' | 'cadence' | 'start' | 'end' | 'through' | 'daysOff'
> {
  sites: SiteSection[]
  /** About all sites together. */
  findings: Finding[]
  crews: CrewHours[]
  elapsedPercent: number
}

/** The weightiest finding of a part. */
export type Lead = { weight: number; title: Translated } | null

/** What a list shows of an `Analysis`. */
export interface Digest {
  lead: Lead
  sites: { id: string; counts: Counts; lead: Lead }[]
}
