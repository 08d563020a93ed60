import type { ErrorTable } from '../api/errorTable'

export const subscriptionErrors = {
  seats_full: {
    status: 409,
    ko: '남은 계정이 없습니다. 본사 관리자가 계정 수를 늘리거나 다른 사람을 사용 중지한 뒤에 다시 시도해 주세요.',
    en: 'Every seat is in use. Try again once the supervisor has added or freed one.',
  },
  purchase_unverified: {
    status: 400,
    ko: '스토어의 결제로 확인되지 않아 아무것도 바꾸지 않았습니다.',
    en: 'This purchase could not be verified with the store. Nothing has changed.',
  },
  purchase_foreign: {
    status: 409,
    ko: '이 스토어 계정의 구독은 다른 회사에서 쓰고 있습니다. 다른 스토어 계정으로 구독해 주세요.',
    en: "This store account's subscription belongs to another organisation. Use another store account.",
  },
} satisfies ErrorTable
