import type { ErrorTable } from '../api/errorTable'

export const organizationErrors = {
  already_in_organization: {
    status: 409,
    ko: '이미 소속된 회사가 있습니다.',
    en: 'This account already belongs to an organisation.',
  },
} satisfies ErrorTable
