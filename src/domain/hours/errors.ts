import type { ErrorTable } from '../api/errorTable'

export const hoursErrors = {
  leaders_unconfirmed: {
    status: 400,
    ko: '자격을 갖춘 사람이 TBM을 진행하는지 먼저 확인해 주세요.',
    en: 'First confirm that qualified people lead the meetings.',
  },
  hours_workbook_too_large: {
    status: 413,
    ko: '기록이 많아 파일 하나에 담을 수 없습니다. 현장을 하나 고르거나, 여러 파일로 나누어 담는 점검 자료를 만들어 주세요.',
    en: 'These are too many records for one file. Choose one site, or make an inspection pack, which splits them.',
  },
} satisfies ErrorTable
