import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays } from '../calendar'
import { CADENCES, lastDuePeriod, periodOf, periodsSince, weekdayOf } from './periods'

test.each([
  ['weekly', '2027-01-10T21:59:00Z', 'Asia/Seoul', '2026-12-28', '2027-01-03'],
  ['weekly', '2027-01-10T22:00:00Z', 'Asia/Seoul', '2027-01-04', '2027-01-10'],
  ['weekly', '2027-03-15T13:59:00Z', 'America/Los_Angeles', '2027-03-01', '2027-03-07'],
  ['weekly', '2027-03-15T14:00:00Z', 'America/Los_Angeles', '2027-03-08', '2027-03-14'],
  ['monthly', '2028-02-29T21:59:00Z', 'Asia/Seoul', '2028-01-01', '2028-01-31'],
  ['monthly', '2028-02-29T22:00:00Z', 'Asia/Seoul', '2028-02-01', '2028-02-29'],
])('the last %s report that is due at %s in %s', (cadence, now, timeZone, start, end) => {
  expect(lastDuePeriod(cadence, new Date(now), timeZone)).toEqual({ start, end })
})

test('periods follow each other with no gap, from a Monday or a 1st', () => {
  fc.assert(
    fc.property(fc.constantFrom(...CADENCES), fc.nat(3000), fc.nat(100), (cadence, from, days) => {
      const since = addDays('2026-01-01', from)
      const periods = periodsSince(cadence, since, periodOf(cadence, addDays(since, days)))
      expect(periods[0].start <= since && since <= periods[0].end).toBe(true)
      periods.forEach(({ start }, index) => {
        expect(cadence === 'weekly' ? weekdayOf(start) + 1 : Number(start.slice(8))).toBe(1)
        if (index > 0) expect(start).toBe(addDays(periods[index - 1].end, 1))
      })
    })
  )
})
