import type { ErrorTable } from '../api/errorTable'
import { LIMITS } from '../limits'

export const teamErrors = {
  invite_used: {
    status: 410,
    ko: '이미 사용한 초대입니다. 본사 관리자에게 새 초대를 요청해 주세요.',
    en: 'This invite has already been used. Ask the supervisor for a new one.',
  },
  invite_expired: {
    status: 410,
    ko: '기간이 지났거나 취소된 초대입니다. 본사 관리자에게 새 초대를 요청해 주세요.',
    en: 'This invite has expired or was withdrawn. Ask the supervisor for a new one.',
  },
  invite_on_hold: {
    status: 409,
    ko: '초대한 회사의 이용 기간이 끝났습니다. 본사 관리자가 구독한 뒤에 다시 시도해 주세요.',
    en: "This organisation's subscription has ended. Try again once the supervisor has subscribed.",
  },
  invite_for_another: {
    status: 409,
    ko: '새 현장 관리자가 수락할 초대입니다. 링크를 그분에게 보내 주세요.',
    en: 'This invite is for the new manager. Send the link on to them.',
  },
  site_name_taken: {
    status: 409,
    ko: '같은 이름의 현장이 이미 있습니다.',
    en: 'There is already a site with this name.',
  },
  too_many_sites: {
    status: 409,
    ko: `현장은 ${LIMITS.sitesPerOrganization}곳까지 등록할 수 있습니다.`,
    en: `An organisation can have up to ${LIMITS.sitesPerOrganization} sites.`,
  },
  manager_changed: {
    status: 409,
    ko: '그사이 이 현장의 관리자가 바뀌었습니다. 다시 확인해 주세요.',
    en: "This site's manager has changed in the meantime. Please look again.",
  },
  supervisor_stays: {
    status: 409,
    ko: '본사 관리자는 사용 중지할 수 없습니다.',
    en: 'The supervisor cannot be deactivated.',
  },
} satisfies ErrorTable
