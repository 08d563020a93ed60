import { halfYearOf } from '@musarok/domain/calendar'
import { afterEach, expect, test, vi } from 'vitest'
import { openWorkbook } from '../../test/support/forms'
import { writeHours } from './hours'

afterEach(() => vi.unstubAllEnvs())

/** exceljs reads a length back as a moment after Excel's day zero. */
const length = (minutes) => new Date(Date.UTC(1899, 11, 30, 0, minutes))

test.each(['Asia/Seoul', 'America/Los_Angeles'])(
  'in %s, hours and credits are numbers and days',
  async (zone) => {
    vi.stubEnv('TZ', zone)
    const credit = {
      date: '2027-01-01',
      type: 'training',
      documentNumber: 7,
      title: '=추락',
      minutes: 120,
    }
    const worker = {
      employer: '대성',
      jobType: 'nonOffice',
      requiredMinutes: 720,
      meetingMinutes: 45,
    }
    const { name, bytes } = await writeHours(
      {
        organizationName: '한빛건설',
        siteName: 'A동/B동',
        halfYear: halfYearOf('2027-01'),
        asOf: '2027-01-07',
        countsMeetingTime: false,
        workers: [
          { ...worker, name: '王伟', countedMinutes: 0, credits: [] },
          { ...worker, name: '김민수', countedMinutes: 120, credits: [credit] },
        ],
      },
      'ko'
    )
    const [hours, credits] = (await openWorkbook(bytes)).sheets

    expect(name).toBe('근로자별 교육 이수 현황_A동-B동_2027년 상반기.xlsx')
    expect(hours.getRow(5).values.slice(1)).toEqual([
      2,
      '김민수',
      '대성',
      '비사무직',
      '2027년 상반기',
      ...[720, 120, 600, 45].map(length),
    ])
    expect(credits.getRow(4).values.slice(1)).toEqual([
      2,
      '김민수',
      new Date('2027-01-01'),
      '교육',
      '=추락',
      7,
      length(120),
    ])
  }
)
