import { expect, test } from 'vitest'
import { createFormat, timerText } from './format'

// 07:05 on Friday 8 January in Seoul, and still the 7th in UTC.
const now = Date.parse('2027-01-07T22:05:00Z')
const ko = createFormat('ko', 'Asia/Seoul', { now: () => now })
const en = createFormat('en', 'Asia/Seoul', { now: () => now })

test("days are named by the organisation's clock", () => {
  expect(['2027-01-08', '2027-01-07', '2027-01-04', '2026-12-31'].map(ko.day)).toEqual([
    '오늘',
    '어제',
    '1월 4일 (월)',
    '2026년 12월 31일 (목)',
  ])
  expect(en.dateTime(now)).toBe('Today, 07:05')
  expect(en.date('2027-01-08')).toBe('Fri 8 Jan 2027')
})

test('a period shows its years unless it lies in this one', () => {
  expect(en.period({ start: '2027-01-04', end: '2027-01-10' })).toBe('4 Jan – 10 Jan')
  expect(en.period({ start: '2026-12-28', end: '2027-01-03' })).toBe('28 Dec 2026 – 3 Jan 2027')
  expect(ko.month('2026-12')).toBe('2026년 12월')
})

test('a duration keeps its two largest units', () => {
  expect([0, 45, 59.6, 200, 3600, 3905].map(en.duration)).toEqual([
    '0 min',
    '45 s',
    '1 min',
    '3 min 20 s',
    '1 h',
    '1 h 5 min',
  ])
  expect([-1, 187.9, 3600].map(timerText)).toEqual(['00:00', '03:07', '60:00'])
})
