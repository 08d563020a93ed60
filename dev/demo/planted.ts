import { addDays, DEFAULT_TIME_ZONE, type CalendarDate } from '@musarok/domain/calendar'
import { lastDuePeriod, weekdayOf } from '@musarok/domain/reports/periods'
import type { Hazard } from './phases'
import type { SiteStory } from './sites'

/** One hazard, as it is put on each day of the week. */
const LOOSE_COVER: Hazard[] = [
  ['fall', '개구부 덮개 미고정으로 추락', '덮개 고정, 위험 표지 부착'],
  ['fall', '개구부 덮개가 열려 있어 떨어질 위험', '쓰고 나면 바로 닫기'],
  ['fall', '덮개가 밀린 개구부로 추락', '덮개 밑에 스토퍼 설치'],
  ['fall', '개구부 덮개 미고정으로 추락', '작업 전 덮개 상태 확인'],
  ['fall', '개구부 덮개 이탈로 떨어짐', '개구부 둘레에 안전난간 설치'],
]

const HOT_WORK: Hazard[] = [
  ['fire', '용접 불티가 단열재에 튀어 화재', '불티 방지포 설치, 화재감시자 배치'],
  ['fire', '절단 불꽃이 포장재에 옮겨붙음', '가연물 치우고 소화기 비치'],
  ['fire', '우레탄 폼 작업 옆에서 화기 사용', ''],
]

export interface Planted {
  isSilent(site: SiteStory, date: CalendarDate): boolean
  hazardsAt(site: SiteStory, date: CalendarDate): Hazard[]
}

/** A silent site, a recurring hazard and a rising one, for the latest monthly and weekly report. */
export function plant(now: Date): Planted {
  const month = lastDuePeriod('monthly', now, DEFAULT_TIME_ZONE).start
  const week = lastDuePeriod('weekly', now, DEFAULT_TIME_ZONE).start
  return {
    isSilent: ({ planted }, date) => planted === 'silent' && date > addDays(month, 13),
    hazardsAt({ planted }, date) {
      const weekday = weekdayOf(date)
      if (planted === 'recurring')
        return date < month ? [] : LOOSE_COVER.slice(weekday, weekday + 1)
      if (planted !== 'rising') return []
      if (date >= week) return HOT_WORK.slice(0, weekday === 2 ? 3 : 2)
      // The month and the week before those two reports are the quiet ones.
      const isQuiet = date < month || date >= addDays(week, -7)
      return isQuiet && !date.endsWith('0') ? [] : HOT_WORK.slice(0, 1)
    },
  }
}
