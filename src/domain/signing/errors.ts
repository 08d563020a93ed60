import type { ErrorTable } from '../api/errorTable'
import { en } from './texts/en'
import { ko, type SignTexts } from './texts/ko'

const refusal = (status: number, text: (texts: SignTexts) => string): ErrorTable[string] => ({
  status,
  ko: text(ko),
  en: text(en),
})

export const signingErrors = {
  job_type_missing: refusal(400, ({ problems }) => problems.job_type_missing),
  signature_blank: refusal(400, ({ problems }) => problems.signature_blank),
  signature_too_long: refusal(400, ({ problems }) => problems.signature_too_long),
  too_many_signatures: refusal(409, ({ problems }) => problems.too_many_signatures),
  signing_closed: refusal(410, ({ endings }) => `${endings.closed.title}.`),
  signing_expired: refusal(410, ({ endings }) => `${endings.expired.title}.`),
  worker_already_signed: {
    status: 409,
    ko: '그 근로자는 이 문서에 이미 서명했습니다.',
    en: 'That worker has already signed this document.',
  },
} satisfies ErrorTable
