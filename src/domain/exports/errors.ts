import type { ErrorTable } from '../api/errorTable'

export const exportErrors = {
  export_needs_network: {
    status: 503,
    ko: '이 문서의 사진이나 서명 일부가 아직 휴대폰에 없습니다. 인터넷에 연결한 뒤 다시 내보내 주세요.',
    en: 'Some photos or signatures of this document are not on this phone yet. Go online and export it again.',
  },
  export_needs_space: {
    status: 507,
    ko: '저장 공간이 부족합니다. {megabytes}MB를 비운 뒤 다시 시도해 주세요.',
    en: 'This phone is short of space. Free {megabytes} MB and try again.',
  },
  export_empty: {
    status: 409,
    ko: '이 기간에는 확정된 문서가 없습니다. 다른 기간을 고르거나 문서를 먼저 확정해 주세요.',
    en: 'This period has no final documents. Choose another, or finalize them first.',
  },
} satisfies ErrorTable
