import type { CalendarDate } from '../../calendar'
import { ACCIDENT_KIND_NAMES } from '../../minutes/accidentKinds'
import type { en } from './en'

const month = (date: CalendarDate): string => `${Number(date.slice(5, 7))}월`
const dayOfMonth = (date: CalendarDate): string => `${Number(date.slice(8))}일`
const day = (date: CalendarDate): string => `${month(date)} ${dayOfMonth(date)}`
/** "12월 30일, 31일, 1월 4일" */
const days = (dates: CalendarDate[]): string =>
  dates
    .map((date, index) => (dates[index - 1]?.startsWith(date.slice(0, 7)) ? dayOfMonth : day)(date))
    .join(', ')
const halfYearAt = (elapsedPercent: number): string =>
  elapsedPercent < 100 ? `반기의 ${elapsedPercent}%가 지난 시점에` : '반기가 끝날 때까지'
const before = { weekly: '전주', monthly: '전월' }

export const ko: typeof en = {
  titles: { weekly: '주간 안전 보고서', monthly: '월간 안전 보고서' },
  periods: {
    weekly: ({ start, end }) => `${start.slice(0, 4)}년 ${day(start)} ~ ${day(end)}`,
    monthly: ({ start }) => `${start.slice(0, 4)}년 ${month(start)}`,
  },
  before,
  disclaimer: '보고서는 AI가 만든 참고 자료이며, 법정 위험성평가를 대신하지 않습니다.',
  nothingStandsOut: '이 기간의 기록에서는 눈에 띄는 점이 없습니다.',
  headings: {
    headlines: '먼저 살펴볼 점',
    figures: '한눈에 보기',
    kinds: '재해 유형별 위험요인',
    sites: '현장별 TBM',
    training: '교육시간',
    recurring: '반복되는 위험요인',
    unanswered: '대책이 빠진 위험요인',
    other: '그 밖에 살펴볼 점',
  },
  figures: {
    meetings: 'TBM 실시',
    missedDays: '빠진 날',
    attendance: '평균 참석 인원',
    trainings: '교육 실시',
    hazards: '위험요인',
    unanswered: '대책 없음',
  },
  days,
  meetings: (count) => `TBM ${count}회`,
  missedDays: (count) => `${count}일 빠짐`,
  attendance: (average) => `평균 ${average}명 참석`,
  daysOff: (dates) => `${days(dates)}은 어느 현장에도 TBM이 없어 휴무일로 보았습니다.`,
  records: '근거 기록',
  more: (count) => `외 ${count}건`,
  onPace: '순조로움',
  behindPace: '진도 부족',
  pace: ({ percent, elapsedPercent, complete, workers }) =>
    `${halfYearAt(elapsedPercent)} 필요 시간의 ${percent}%가 기록되었습니다. ${workers}명 중 ${complete}명이 시간을 채웠습니다.`,
  allSites: '전체 현장',
  findings: {
    silent: ({ lastMeeting, days: missed }) => [
      lastMeeting ? `${day(lastMeeting)} 이후 TBM 기록이 없습니다` : '아직 TBM 기록이 없습니다',
      `이번 기간에만 작업일 ${missed}일이 비었습니다. 작업 중인지, 확정하지 않은 문서가 있는지 확인해 주세요.`,
    ],
    missed: ({ dates }) => [
      `TBM 기록이 ${dates.length}일 빠졌습니다`,
      `다른 현장은 ${days(dates)}에 TBM을 했습니다.`,
    ],
    idle: (finding) => [
      `평일 ${finding.weekdays}일 중 ${finding.days}일은 TBM 기록이 없습니다`,
      '이 날들은 휴무일로 보았습니다. 작업을 했다면 확정하지 않은 문서가 있는지 확인해 주세요.',
    ],
    rising: (finding, cadence) => [
      `${ACCIDENT_KIND_NAMES[finding.kind].ko} 위험요인이 늘고 있습니다`,
      `${before[cadence]} ${finding.before}건에서 ${finding.count}건으로 늘었습니다.`,
    ],
    recurring: (finding) => [
      `‘${finding.hazard}’ 지적이 반복됩니다`,
      `${finding.days}일에 걸쳐 ${finding.wordings > 1 ? `${finding.wordings}가지 표현으로 ` : ''}나왔습니다. 원인을 없앨 수 있는지 살펴봐 주세요.`,
    ],
    unanswered: ({ count, hazard }) => [
      `대책이 없는 위험요인이 ${count}건 있습니다`,
      count === 1 ? `‘${hazard}’` : `가장 최근 것은 ‘${hazard}’입니다.`,
    ],
    training: ({ percent, elapsedPercent, behind, workers }) => [
      '교육시간 진도가 늦습니다',
      `${halfYearAt(elapsedPercent)} 필요 시간의 ${percent}%만 기록되었습니다. ${workers}명 중 ${behind}명의 시간이 모자랍니다.`,
    ],
  },
}
