import type { Attempt } from '../../platform/jobs'
import { layOutMail } from '../../platform/mail/layout'
import type { Mail } from '../../platform/mail/mailer'
import type { Services } from '../../services'
import { attemptDelivery, type Addressee } from './attempt'
import { confirmUrl, wayOut } from './links'
import type { DeliveryJob } from './queue'

const TEXTS = {
  ko: {
    title: '안전 보고서를 받아 보시겠습니까?',
    subject: (name: string) => `${name} 안전 보고서 수신 동의 요청`,
    request: (name: string) =>
      `${name}에서 현장 안전 보고서를 이 주소로 보내려고 합니다. 현장의 TBM에서 어떤 위험요인이 나왔고 무엇을 살펴봐야 하는지 1분 안에 읽을 수 있게 정리해 드립니다.`,
    when: {
      weekly: '동의하시면 매주 월요일 아침에 보내 드립니다.',
      monthly: '동의하시면 매월 1일 아침에 보내 드립니다.',
    },
    button: '확인하고 동의하기',
    ignore:
      '동의하지 않으면 보고서는 발송되지 않으니 이 메일은 무시하셔도 됩니다. 동의한 뒤에도 언제든 수신을 거부할 수 있습니다.',
    decline: '받지 않겠습니다',
  },
  en: {
    title: 'Would you like safety reports?',
    subject: (name: string) => `${name} asks to send you safety reports`,
    request: (name: string) =>
      `${name} would like to send its site safety reports to this address. Each tells you in a minute which hazards the sites talked about, and what needs attention.`,
    when: {
      weekly: 'If you agree, one comes every Monday morning.',
      monthly: 'If you agree, one comes on the first morning of each month.',
    },
    button: 'Review and agree',
    ignore:
      'No report is sent unless you agree, so you can ignore this mail. You can also unsubscribe at any time later.',
    decline: 'No, thank you',
  },
}

function confirmationMail(recipient: Addressee, publicUrl: string): Mail {
  const { email: to, language, cadence, organizationName } = recipient
  const texts = TEXTS[language]
  const { url, headers } = wayOut(recipient, publicUrl)
  return layOutMail({
    to,
    language,
    headers,
    subject: texts.subject(organizationName),
    title: texts.title,
    body: [
      { kind: 'text', text: texts.request(organizationName) },
      { kind: 'text', text: texts.when[cadence] },
      { kind: 'button', label: texts.button, url: confirmUrl(recipient, publicUrl) },
    ],
    footer: [
      { kind: 'text', text: texts.ignore },
      { kind: 'link', label: texts.decline, url },
    ],
  })
}

export function sendConfirmation(
  services: Services,
  job: DeliveryJob,
  attempt: Attempt
): Promise<void> {
  return attemptDelivery(services, job, attempt, (recipient) =>
    confirmationMail(recipient, services.settings.PUBLIC_URL)
  )
}
