import type { ErrorTable } from '../api/errorTable'

export const accountErrors = {
  password_required: { status: 400, ko: '비밀번호를 입력해 주세요.', en: 'Enter your password.' },
  wrong_credentials: {
    status: 401,
    ko: '이메일 또는 비밀번호가 맞지 않습니다.',
    en: 'The e-mail address or the password is wrong.',
  },
} satisfies ErrorTable
