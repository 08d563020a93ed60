import {
  addDays,
  DEFAULT_TIME_ZONE,
  halfYearOf,
  localDate,
  utcMidnight,
  type CalendarDate,
} from '@musarok/domain/calendar'
import type { DocumentType, Fields } from '@musarok/domain/documents/content'
import { daysOf, isWeekend } from '@musarok/domain/reports/periods'
import { OPENING_COURSES, REGULAR_COURSES, type Course } from './courses'
import { DEMO_ORGANIZATION } from './logins'
import { INSTRUCTIONS, SEASONAL, SUGGESTIONS, type Hazard } from './phases'
import type { Scene } from './photos'
import { plant } from './planted'
import { createRandom, type Random } from './random'
import { SITE_STORIES, type SiteStory } from './sites'

export interface PlannedDocument {
  site: SiteStory
  type: DocumentType
  date: CalendarDate
  minutes: number
  fields: Fields
  hazards: Hazard[]
  signers: { name: string; suggestion: string }[]
  photos: [scene: Scene, caption: string][]
  isFinal: boolean
}

export interface Plan {
  foundedOn: CalendarDate
  documents: PlannedDocument[]
}

const HALF_YEAR_DAYS = 182
const DAYS_PER_JOB = 3
const HOLIDAYS = ['01-01', '03-01', '05-01', '05-05', '06-06', '08-15', '10-03', '10-09', '12-25']
const LUNAR_HOLIDAYS = ['1/1', '1/2', '8/14', '8/15', '8/16']
const lunar = new Intl.DateTimeFormat('en-u-ca-dangi', {
  month: 'numeric',
  day: 'numeric',
  timeZone: 'UTC',
})

function isWorkingDay(date: CalendarDate): boolean {
  if (isWeekend(date) || HOLIDAYS.includes(date.slice(5))) return false
  return !LUNAR_HOLIDAYS.includes(lunar.format(utcMidnight(date)))
}

const cycle = <Item>(items: Item[], turn: number): Item => items[turn % items.length] as Item

/** The meeting on `days[day]`. The site's phases share the days evenly. */
function meeting(
  site: SiteStory,
  days: CalendarDate[],
  day: number,
  random: Random
): PlannedDocument {
  const date = cycle(days, day)
  const phaseDays = Math.ceil(days.length / site.phases.length)
  const phase = cycle(site.phases, Math.floor(day / phaseDays))
  const turn = Math.floor((day % phaseDays) / DAYS_PER_JOB)
  const job = cycle(phase.jobs, turn)
  const work = job.summary.replace('#', String(1 + Math.floor(turn / phase.jobs.length)))
  const season = SEASONAL.filter(({ months }) => months.includes(Number(date.slice(5, 7))))
  const attendees = [site.foreman, ...site.crew.filter(() => random.chance(0.85))]
  return {
    site,
    type: 'tbm',
    date,
    minutes: Math.floor(random.between(8, 16)),
    fields: {
      workName: work,
      workSummary: `${phase.name}: ${work}\n투입 인원 ${attendees.length}명`,
      instructions: random.some(INSTRUCTIONS, 2).join('\n'),
      place: site.place,
      riskAssessed: 'yes',
      leaderTeam: DEMO_ORGANIZATION.name,
      leaderPosition: '작업반장',
      leaderName: site.foreman,
      dailyInspection: '보호구, 장비, 통로 이상 없음',
    },
    hazards: [
      ...random.some(job.hazards, random.between(2, 4)),
      ...season.filter(() => random.chance(0.1)).map(({ hazard }) => hazard),
    ],
    signers: attendees.map((name) => ({
      name,
      suggestion: random.chance(0.015) ? random.some(SUGGESTIONS, 1).join() : '',
    })),
    photos: [],
    isFinal: true,
  }
}

function training(
  site: SiteStory,
  date: CalendarDate,
  course: Course,
  names: string[]
): PlannedDocument {
  return {
    site,
    type: 'training',
    date,
    minutes: course.minutes,
    fields: {
      topic: course.topic,
      workSummary: course.content.join('\n'),
      instructor: '민경호',
      instructorPosition: '안전관리자',
      place: '안전교육장',
    },
    hazards: [],
    signers: names.map((name) => ({ name, suggestion: '' })),
    photos: [],
    isFinal: true,
  }
}

/** The trainings on those days of one half-year. */
function trainings(site: SiteStory, days: CalendarDate[], random: Random): PlannedDocument[] {
  return days.flatMap((date, day) => {
    const opening = OPENING_COURSES[day]
    if (opening)
      return training(site, date, opening, [site.foreman, ...(day === 0 ? site.office : [])])
    const turn = (day - OPENING_COURSES.length) / site.trainsEvery
    if (!Number.isInteger(turn)) return []
    const names = [site.foreman, ...site.crew.filter(() => random.chance(0.88))]
    return training(site, date, cycle(REGULAR_COURSES, turn), names)
  })
}

/**
 * Half a year of records up to yesterday, and at least a month of the previous half-year. Only on
 * the first day of a half-year is anything dated today: a training, so that there are hours to see.
 */
export function planDemo(now: Date): Plan {
  const random = createRandom(1)
  const planted = plant(now)
  const today = localDate(now, DEFAULT_TIME_ZONE)
  const turnOfHalf = halfYearOf(today).start
  const [start = today] = [addDays(today, -HALF_YEAR_DAYS), addDays(turnOfHalf, -30)].sort()
  const days = daysOf({ start, end: addDays(today, -1) }).filter(isWorkingDay)
  const thisHalf = days.filter((date) => date >= turnOfHalf)

  function recordsOf(site: SiteStory): PlannedDocument[] {
    const meetings = days
      .map((_, day) => meeting(site, days, day, random))
      // Now and then a manager forgets, though not lately.
      .filter((_, day) => day > days.length - 15 || random.chance(0.97))
    for (const { date, hazards } of meetings) hazards.unshift(...planted.hazardsAt(site, date))
    meetings.at(-2)?.photos.push(['meeting', '아침 TBM'], ['scaffold', '외부 비계 점검'])
    meetings.at(-4)?.photos.push(['crane', '양중 구간 출입 통제'])
    const last = meetings.at(-1)
    if (last && site.planted === 'rising') last.isFinal = false

    const prepared = training(site, last?.date ?? start, cycle(REGULAR_COURSES, 4), [])
    return [
      ...meetings,
      ...trainings(
        site,
        days.filter((date) => date < turnOfHalf),
        random
      ),
      ...trainings(site, thisHalf.length > 0 ? thisHalf : [turnOfHalf], random),
      ...(site.planted === 'recurring' ? [{ ...prepared, isFinal: false }] : []),
    ].filter(({ date }) => !planted.isSilent(site, date))
  }

  return { foundedOn: addDays(start, -1), documents: SITE_STORIES.flatMap(recordsOf) }
}
