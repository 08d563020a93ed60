import type { ErrorTable } from '../api/errorTable'
import { LIMITS } from '../limits'

export const accountErrors = {
  password_required: { status: 400, ko: '비밀번호를 입력해 주세요.', en: 'Enter your password.' },
  password_too_short: {
    status: 400,
    ko: `비밀번호는 ${LIMITS.passwordMinLength}자 이상으로 정해 주세요.`,
    en: `Use at least ${LIMITS.passwordMinLength} characters.`,
  },
  wrong_credentials: {
    status: 401,
    ko: '이메일 또는 비밀번호가 맞지 않습니다.',
    en: 'The e-mail address or the password is wrong.',
  },
  wrong_password: {
    status: 403,
    ko: '현재 비밀번호가 맞지 않습니다.',
    en: 'That is not your current password.',
  },
  terms_required: {
    status: 400,
    ko: '가입하려면 동의가 필요합니다.',
    en: 'You need to agree before you can sign up.',
  },
  code_incomplete: {
    status: 400,
    ko: `메일로 받은 숫자 ${LIMITS.codeDigits}자리를 입력해 주세요.`,
    en: `Enter the ${LIMITS.codeDigits} digits from the mail.`,
  },
  code_wrong: {
    status: 400,
    ko: '인증번호가 틀렸거나 더 이상 쓸 수 없습니다. 다시 확인하거나 새로 받아 주세요.',
    en: 'This code is wrong or no longer works. Check it, or ask for a new one.',
  },
  invite_required: {
    status: 400,
    ko: '초대 코드나 링크를 붙여 넣어 주세요.',
    en: 'Paste the invite code or its link.',
  },
  invite_unknown: {
    status: 404,
    ko: '초대를 찾을 수 없습니다. 코드나 링크를 다시 확인해 주세요.',
    en: 'There is no such invite. Check the code or the link.',
  },
  kakao_unavailable: {
    status: 404,
    ko: '카카오 로그인을 쓸 수 없습니다. 이메일로 로그인해 주세요.',
    en: 'Kakao sign-in is not available. Sign in with your e-mail address.',
  },
  kakao_cancelled: {
    status: 400,
    ko: '카카오 로그인을 취소했습니다.',
    en: 'Kakao sign-in was cancelled.',
  },
  kakao_replayed: {
    status: 400,
    ko: '이미 사용했거나 시간이 지난 카카오 로그인입니다. 처음부터 다시 시도해 주세요.',
    en: 'This Kakao sign-in was already used or has expired. Please start again.',
  },
  kakao_failed: {
    status: 502,
    ko: '카카오에서 확인을 받지 못했습니다. 잠시 뒤에 다시 시도해 주세요.',
    en: 'Kakao could not confirm who you are. Try again in a moment.',
  },
  kakao_no_account: {
    status: 404,
    ko: '이 카카오 계정으로 가입한 기록이 없습니다.',
    en: 'No account was made with this Kakao account.',
  },
} satisfies ErrorTable
