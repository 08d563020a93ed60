import { addDays } from '@musarok/domain/calendar'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { analyse } from './analyse'
import { digestOf, summaryOf, viewOf } from './view'

const MONDAY = '2027-03-29'
const day = (offset: number) => addDays(MONDAY, offset)
const hazard = (text: string, kind = 'fall', isAnswered = true) => ({
  hazard: text,
  kind,
  isAnswered,
})

const meetings = (siteId: string, offsets: number[], hazards = []) =>
  offsets.map((offset) => ({
    id: `${siteId}${offset}`,
    siteId,
    siteName: `Site ${siteId}`,
    type: 'tbm',
    date: day(offset),
    attendance: 5,
    hazards,
  }))

function week(all, { created = { A: -100, B: -100 }, ...rest } = {}) {
  const sorted = all.flat().sort((a, b) => a.date.localeCompare(b.date))
  return analyse({
    organizationName: 'Hanbit',
    cadence: 'weekly',
    start: MONDAY,
    end: day(6),
    today: day(7),
    sites: Object.entries(created).map(([id, offset]) => ({
      id,
      name: `Site ${id}`,
      createdOn: day(offset),
      lastMeeting: sorted.findLast(({ siteId }) => siteId === id) ?? null,
    })),
    documents: sorted.filter(({ date }) => date >= MONDAY),
    earlier: sorted.filter(({ date }) => date < MONDAY),
    workers: [],
    ...rest,
  })
}

function found(analysis, type: string, siteIds?: string[]) {
  const { headlines, findings } = viewOf(analysis, siteIds)
  return [...headlines, ...findings].filter((finding) => finding.type === type)
}

const missed = ({ sites }) => Object.fromEntries(sites.map(({ id, missedOn }) => [id, missedOn]))
const WEEKDAYS = [0, 1, 2, 3, 4]
const WEEKDAYS_BEFORE = [-7, -6, -5, -4, -3]

test('weekends, days on which no site met and days before a site existed are not missed', () => {
  const analysis = week([meetings('A', [0, 1, 3, 4, 5]), meetings('B', [0, 3, 4])], {
    created: { A: -100, B: -100, C: 3, D: 7 },
  })
  expect(missed(analysis)).toEqual({ A: [], B: [day(1)], C: [day(4)] })
  expect(analysis.daysOff).toEqual([day(2)])
  expect(viewOf(analysis).headlines).toEqual([])
})

test('a preview does not count today as missed', () => {
  const analysis = week([meetings('A', [0, 1]), meetings('B', [0])], { today: day(1) })
  expect(analysis).toMatchObject({ through: day(1), daysOff: [] })
  expect(missed(analysis).B).toEqual([])
})

test('a silent site names its last meeting, and one that finished long ago does not lead', () => {
  const analysis = week(
    [
      meetings('A', WEEKDAYS, [hazard('감전', 'electric', false)]),
      meetings('B', [-3]),
      meetings('C', [-90]),
    ],
    { created: { A: -100, B: -100, C: -100 } }
  )
  const { headlines } = viewOf(analysis)
  expect(headlines[0]).toMatchObject({ type: 'silent', days: 5, mentions: [{ id: 'B-3' }] })
  expect(headlines.map(({ siteName }) => siteName)).not.toContain('Site C')
  expect(found(analysis, 'silent')).toHaveLength(2)
})

test('scattered missed days are found, and so is an only site that hardly met', () => {
  const scattered = week([meetings('A', WEEKDAYS), meetings('B', [0, 2, 4])])
  expect(found(scattered, 'missed')).toMatchObject([{ dates: [day(1), day(3)] }])
  const alone = week([meetings('A', [0])], { created: { A: -100 } })
  expect(found(alone, 'idle')).toMatchObject([{ days: 4, weekdays: 5 }])
})

test('a kind rises when it is raised more per document, not when there are more documents', () => {
  const fire = [hazard('용접 불티로 화재', 'fire')]
  const rising = week([meetings('A', WEEKDAYS_BEFORE), meetings('A', WEEKDAYS, fire)])
  expect(found(rising, 'rising')).toMatchObject([
    { kind: 'fire', count: 5, before: 0, mentionCount: 5 },
  ])

  const now = [meetings('A', WEEKDAYS, fire), meetings('B', WEEKDAYS, fire)]
  expect(found(week([meetings('A', WEEKDAYS_BEFORE, fire), ...now]), 'rising')).toEqual([])
  expect(found(week(now), 'rising')).toEqual([])
  expect(viewOf(week(now)).before).toBeNull()
})

test('the same hazard in different words recurs, and others of its kind do not join it', () => {
  const texts = [
    '비계 해체 중 추락',
    '사다리에서 추락',
    '비계 해체하다 떨어질 위험',
    '지붕 채광창 파손',
    '비계 해체 작업 시 추락',
  ]
  const analysis = week(texts.map((text, offset) => meetings('A', [offset], [hazard(text)])))
  expect(found(analysis, 'recurring')).toMatchObject([
    { days: 3, wordings: 3, mentions: [{ id: 'A4' }, { id: 'A2' }, { id: 'A0', text: texts[0] }] },
  ])
})

test('training pace counts a worker of two sites once, and nobody above their minimum', () => {
  const worker = (siteIds, countedMinutes) => ({ siteIds, countedMinutes, requiredMinutes: 720 })
  const workers = [worker(['A'], 2000), worker(['A', 'B'], 120), worker(['B'], 0)]
  const analysis = week([meetings('A', WEEKDAYS), meetings('B', WEEKDAYS)], { workers })
  expect(viewOf(analysis).training).toEqual({
    percent: 39,
    elapsedPercent: 52,
    isOnPace: true,
    workers: 3,
    complete: 1,
    behind: 2,
  })
  expect(found(analysis, 'training')).toMatchObject([
    { siteName: 'Site B', percent: 8, workers: 2 },
  ])
})

test("the parts add up to the whole, and a manager's part says nothing of another site", () => {
  const site = (id: string) =>
    fc
      .tuple(fc.subarray([...WEEKDAYS_BEFORE, ...WEEKDAYS, 5]), fc.boolean())
      .map(([offsets, isAnswered]) =>
        offsets.flatMap((offset) =>
          meetings(id, [offset], offset < 0 ? [] : [hazard(`Site ${id} fire`, 'fire', isAnswered)])
        )
      )
  fc.assert(
    fc.property(site('A'), site('B'), (a, b) => {
      const analysis = week([a, b])
      const [whole, own, other] = [undefined, ['A'], ['B']].map((ids) => viewOf(analysis, ids))
      for (const [name, count] of Object.entries(whole.counts))
        expect(own.counts[name] + other.counts[name]).toBe(count)
      const summary = summaryOf(digestOf(analysis), ['A'])
      expect(summary.counts).toEqual(own.counts)
      expect(JSON.stringify([own, summary])).not.toContain('Site B')
    })
  )
})
