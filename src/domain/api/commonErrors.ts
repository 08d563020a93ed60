import type { ErrorTable } from './errorTable'

export const commonErrors = {
  invalid_request: {
    status: 400,
    ko: '입력한 내용을 다시 확인해 주세요.',
    en: 'Check what you entered and try again.',
  },
  too_long: {
    status: 400,
    ko: '내용이 너무 깁니다. 조금 줄여 주세요.',
    en: 'This is too long. Please shorten it.',
  },
  name_blank: {
    status: 400,
    ko: '이름을 입력해 주세요. 공백만 쓸 수는 없습니다.',
    en: 'Enter a name. It cannot be only spaces.',
  },
  email_invalid: {
    status: 400,
    ko: '이메일 주소를 정확히 입력해 주세요.',
    en: 'Enter a valid e-mail address.',
  },
  email_several: {
    status: 400,
    ko: '이메일 주소는 한 번에 하나만 입력해 주세요.',
    en: 'Enter one e-mail address at a time.',
  },
  signed_out: { status: 401, ko: '다시 로그인해 주세요.', en: 'Please sign in again.' },
  account_inactive: {
    status: 401,
    ko: '사용이 중지된 계정입니다. 본사 관리자에게 문의해 주세요.',
    en: 'This account no longer has access. Ask your supervisor.',
  },
  subscription_expired: {
    status: 402,
    ko: '이용 기간이 끝나 기록을 보거나 내보내기만 할 수 있습니다.',
    en: 'The subscription has ended. Records can be viewed and exported, but not changed.',
  },
  organization_required: {
    status: 403,
    ko: '먼저 회사를 등록하거나 초대를 수락해 주세요.',
    en: 'Create an organisation or accept an invite first.',
  },
  supervisor_only: {
    status: 403,
    ko: '본사 관리자만 할 수 있습니다.',
    en: 'Only the supervisor can do this.',
  },
  not_found: {
    status: 404,
    ko: '찾을 수 없거나 볼 수 있는 권한이 없습니다.',
    en: 'This does not exist, or you have no access to it.',
  },
  too_large: {
    status: 413,
    ko: '크기가 너무 큽니다. {megabytes}MB까지 보낼 수 있습니다.',
    en: 'This is too large. The limit is {megabytes} MB.',
  },
  too_many_tries: {
    status: 429,
    ko: '너무 여러 번 시도했습니다. {minutes}분 뒤에 다시 시도해 주세요.',
    en: 'Too many tries. Try again in {minutes} min.',
  },
  server_error: {
    status: 500,
    ko: '서버에 문제가 생겼습니다. 잠시 뒤에 다시 시도해 주세요.',
    en: 'Something went wrong on the server. Try again in a moment.',
  },
  unreachable: {
    status: 503,
    ko: '서버에 연결할 수 없습니다. 인터넷 연결을 확인해 주세요.',
    en: 'The server cannot be reached. Check your connection.',
  },
} satisfies ErrorTable
