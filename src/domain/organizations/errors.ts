import type { ErrorTable } from '../api/errorTable'

export const organizationErrors = {
  already_in_organization: {
    status: 409,
    ko: '이미 소속된 회사가 있습니다.',
    en: 'This account already belongs to an organisation.',
  },
  time_zone_unknown: {
    status: 400,
    ko: '알 수 없는 시간대입니다.',
    en: 'This time zone is not known.',
  },
  supervisor_must_hand_over: {
    status: 409,
    ko: '본사 관리자 권한을 먼저 넘기거나, 회사를 함께 삭제해 주세요.',
    en: 'Transfer the supervisor role first, or delete the organisation too.',
  },
  organization_name_differs: {
    status: 400,
    ko: '회사 이름이 맞지 않습니다.',
    en: "That is not the organisation's name.",
  },
} satisfies ErrorTable
