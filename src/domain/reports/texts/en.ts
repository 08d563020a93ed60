import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import type { CalendarDate, Period } from '../../calendar'
import { ACCIDENT_KIND_NAMES } from '../../minutes/accidentKinds'
import type { FindingOf } from '../finding'
import type { Cadence } from '../periods'
import type { Pace } from '../report'

const write = (date: CalendarDate, pattern: string): string => format(parseISO(date), pattern)
const day = (date: CalendarDate): string => write(date, 'd\u00A0MMM')
const days = (dates: CalendarDate[]): string => dates.map(day).join(', ')
const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`
const halfYearAt = (elapsedPercent: number): string =>
  elapsedPercent < 100
    ? `with ${elapsedPercent}% of the half-year gone`
    : 'at the end of the half-year'
const UNITS = { weekly: 'week', monthly: 'month' }

export const en = {
  titles: { weekly: 'Weekly safety report', monthly: 'Monthly safety report' },
  periods: {
    weekly: ({ start, end }: Period): string => `${day(start)} – ${write(end, 'd MMM yyyy')}`,
    monthly: ({ start }: Period): string => write(start, 'MMMM yyyy'),
  },
  before: { weekly: 'Week before', monthly: 'Month before' },
  disclaimer: 'Reports are AI-made reference material, not a statutory risk assessment.',
  nothingStandsOut: 'Nothing in these records stands out.',
  headings: {
    headlines: 'Needs attention',
    figures: 'In figures',
    kinds: 'Hazards by accident kind',
    sites: 'Meetings by site',
    training: 'Training hours',
    recurring: 'Recurring hazards',
    unanswered: 'No countermeasure',
    other: 'Also worth a look',
  },
  figures: {
    meetings: 'Meetings held',
    missedDays: 'Days missed',
    attendance: 'Avg. attendees',
    trainings: 'Trainings held',
    hazards: 'Hazards raised',
    unanswered: 'No measure',
  },
  days,
  meetings: (count: number): string => counted(count, 'meeting'),
  missedDays: (count: number): string => `${counted(count, 'day')} missed`,
  attendance: (average: number): string => `avg. attendance ${average}`,
  daysOff: (dates: CalendarDate[]): string =>
    `Not counted as missed, because no site met: ${days(dates)}.`,
  records: 'Records',
  more: (count: number): string => `and ${count} more`,
  onPace: 'On pace',
  behindPace: 'Behind pace',
  pace: ({ percent, elapsedPercent, complete, workers }: Pace): string =>
    `${percent}% of the required hours are recorded ${halfYearAt(elapsedPercent)}. ${complete} of ${counted(workers, 'worker')} complete.`,
  allSites: 'All sites',
  findings: {
    silent: ({ lastMeeting, days: missed }: FindingOf<'silent'>): [string, string] => [
      lastMeeting ? `No meeting recorded since ${day(lastMeeting)}` : 'No meeting recorded yet',
      `That is ${counted(missed, 'working day')} of this period. Check whether work is going on, and whether drafts are waiting to be finalized.`,
    ],
    missed: ({ dates }: FindingOf<'missed'>): [string, string] => [
      `Meetings missed on ${counted(dates.length, 'day')}`,
      `Other sites met on ${days(dates)}.`,
    ],
    idle: (finding: FindingOf<'idle'>): [string, string] => [
      `No meeting on ${finding.days} of ${finding.weekdays} weekdays`,
      'They are taken for holidays. If work went on, check for drafts that are not final yet.',
    ],
    rising: ({ kind, count, before }: FindingOf<'rising'>, cadence: Cadence): [string, string] => [
      `${ACCIDENT_KIND_NAMES[kind].en} hazards are rising`,
      `Raised ${count} times, against ${before || 'none'} the ${UNITS[cadence]} before.`,
    ],
    recurring: (finding: FindingOf<'recurring'>): [string, string] => [
      `“${finding.hazard}” keeps coming up`,
      `Raised on ${finding.days} days${finding.wordings > 1 ? `, in ${finding.wordings} wordings` : ''}. Check whether its cause can be removed.`,
    ],
    unanswered: ({ count, hazard }: FindingOf<'unanswered'>): [string, string] => [
      `${counted(count, 'hazard')} raised with no countermeasure`,
      count === 1 ? `“${hazard}”` : `The latest is “${hazard}”.`,
    ],
    training: (finding: FindingOf<'training'>): [string, string] => [
      'Training hours are behind pace',
      `${finding.percent}% are recorded ${halfYearAt(finding.elapsedPercent)}. ${finding.behind} of ${counted(finding.workers, 'worker')} behind.`,
    ],
  },
}
