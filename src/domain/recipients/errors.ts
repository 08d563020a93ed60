import type { ErrorTable } from '../api/errorTable'
import { LIMITS } from '../limits'

export const recipientErrors = {
  consent_link_unknown: {
    status: 404,
    ko: '더 이상 쓸 수 없는 링크입니다. 수신을 거부했거나 수신자 목록에서 빠진 주소일 수 있습니다. 가장 최근에 받은 메일의 링크를 열어 주세요.',
    en: 'This link no longer works. The address may have been unsubscribed or taken off the list. Try the link in the latest mail.',
  },
  recipient_exists: {
    status: 409,
    ko: '이미 목록에 있는 주소입니다.',
    en: 'This address is already on the list.',
  },
  too_many_recipients: {
    status: 409,
    ko: `수신자는 ${LIMITS.recipientsPerOrganization}명까지 둘 수 있습니다. 쓰지 않는 주소를 먼저 삭제해 주세요.`,
    en: `There can be ${LIMITS.recipientsPerOrganization} recipients at most. Remove one first.`,
  },
} satisfies ErrorTable
