import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  crewProgress,
  furthestBehindFirst,
  isComplete,
  missingMinutes,
  progressOf,
  shownHours,
  shownPercent,
} from './progress'

const totals = fc.record({
  jobType: fc.constantFrom('office', 'nonOffice'),
  trainingMinutes: fc.oneof(fc.nat(1_000), fc.integer({ min: 715, max: 721 })),
  meetingMinutes: fc.nat(300),
})
const progress = totals.map((worker) => progressOf(worker, false))

test.each([
  ['nonOffice', 0, 0, 0],
  ['nonOffice', 120, 2, 17],
  ['nonOffice', 719, 11.9, 99],
  ['nonOffice', 720, 12, 100],
  ['office', 90, 1.5, 25],
  ['office', 500, 8.3, 100],
])('%s with %i minutes shows %d h and %i%%', (jobType, trainingMinutes, hours, percent) => {
  const worker = progressOf({ jobType, trainingMinutes, meetingMinutes: 45 }, false)
  expect([shownHours(worker.countedMinutes), shownPercent(worker)]).toEqual([hours, percent])
})

test('neither the percentage nor the hours read as met before the minutes are', () => {
  fc.assert(
    fc.property(progress, (worker) => {
      const { countedMinutes, requiredMinutes } = worker
      const isMet = countedMinutes >= requiredMinutes
      expect(shownPercent(worker) === 100).toBe(isMet)
      expect(shownHours(countedMinutes) >= shownHours(requiredMinutes)).toBe(isMet)
      expect(
        isComplete({ requiredMinutes, countedMinutes: countedMinutes + missingMinutes(worker) })
      ).toBe(true)
    })
  )
})

test('counting meetings adds exactly their minutes', () => {
  fc.assert(
    fc.property(totals, (worker) => {
      const [counted, apart] = [true, false].map((counts) => progressOf(worker, counts))
      expect(counted.countedMinutes - apart.countedMinutes).toBe(worker.meetingMinutes)
    })
  )
})

test("a crew's bar is full only when everyone is complete, and those under 100% come first", () => {
  fc.assert(
    fc.property(fc.array(progress, { minLength: 1, maxLength: 6 }), (crew) => {
      const total = crewProgress(crew)
      expect(shownPercent(total) === 100).toBe(crew.every(isComplete))
      const behind = crew.toSorted(furthestBehindFirst).slice(0, total.workers - total.complete)
      expect(behind.some(isComplete)).toBe(false)
    })
  )
})
