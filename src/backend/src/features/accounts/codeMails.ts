import type { Language, Translated } from '@musarok/domain/language'
import { CODE_MINUTES } from '@musarok/domain/limits'
import { PAGES } from '@musarok/domain/website/pages'
import type { CodePurpose } from '../../platform/database/tables/accounts'
import { layOutMail, type Block } from '../../platform/mail/layout'
import type { Mail } from '../../platform/mail/mailer'

export interface CodeRequest {
  email: string
  purpose: CodePurpose
  language: Language
}

const CODE_TITLES: Record<CodePurpose, Translated> = {
  signUp: { ko: '회원가입 인증번호', en: 'Your sign-up code' },
  reset: { ko: '비밀번호 재설정 인증번호', en: 'Your password reset code' },
}

const ENTER_IT: Translated = {
  ko: '아래 인증번호를 요청하신 화면에 입력해 주세요.',
  en: 'Enter this code on the screen where you asked for it.',
}

const KEEP_IT: Translated = {
  ko: `${CODE_MINUTES}분 동안 한 번만 쓸 수 있습니다. 다른 사람에게 알려 주지 마세요.`,
  en: `It works once, for ${CODE_MINUTES} minutes. Do not tell it to anyone.`,
}

const NOT_YOU: Translated = {
  ko: '요청하신 적이 없다면 이 메일은 무시하셔도 됩니다. 아무것도 바뀌지 않습니다.',
  en: 'If you did not ask for this, you can ignore it. Nothing changes.',
}

const OTHER_WAYS = {
  signUp: {
    title: { ko: '이미 가입한 이메일입니다', en: 'You already have an account' },
    text: {
      ko: '이 주소로 회원가입 요청이 들어왔지만 이미 계정이 있습니다. 앱에서 로그인해 주세요. 비밀번호가 기억나지 않으면 새로 정할 수 있습니다.',
      en: 'Someone asked to sign up with this address, which already has an account. Sign in to the app, or set a new password if you have forgotten yours.',
    },
    label: { ko: '비밀번호 재설정', en: 'Reset password' },
    page: PAGES.resetPassword,
  },
  reset: {
    title: { ko: '가입하지 않은 이메일입니다', en: 'This address has no account' },
    text: {
      ko: '비밀번호 재설정 요청이 들어왔지만 이 주소로 가입한 계정이 없습니다. 카카오로 가입하셨다면 비밀번호 없이 앱에서 카카오 로그인을 눌러 주세요.',
      en: 'Someone asked to reset a password, but nobody signed up with this address. If you joined with Kakao, you need no password: use Kakao in the app.',
    },
    label: { ko: '회원가입', en: 'Sign up' },
    page: PAGES.signUp,
  },
}

function answer({ email, language }: CodeRequest, titles: Translated, body: Block[]): Mail {
  const title = titles[language]
  const footer: Block[] = [{ kind: 'text', text: NOT_YOU[language] }]
  return layOutMail({ to: email, language, subject: title, title, body, footer })
}

/** The subject holds no code, because a locked phone shows subjects. */
export function codeMail(request: CodeRequest, code: string): Mail {
  return answer(request, CODE_TITLES[request.purpose], [
    { kind: 'text', text: ENTER_IT[request.language] },
    { kind: 'code', text: code },
    { kind: 'text', text: KEEP_IT[request.language] },
  ])
}

/** For a sign-up of an address that has an account, and a reset of one that has none. */
export function otherWayMail(request: CodeRequest, publicUrl: string): Mail {
  const { title, text, label, page } = OTHER_WAYS[request.purpose]
  return answer(request, title, [
    { kind: 'text', text: text[request.language] },
    { kind: 'button', label: label[request.language], url: publicUrl + page },
  ])
}
