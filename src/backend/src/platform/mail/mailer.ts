import { PRODUCT_NAME } from '@musarok/domain/brand'
import type { Language } from '@musarok/domain/language'
import { createTransport } from 'nodemailer'
import type { PlatformSettings } from '../settings'

export interface Mail {
  /** Exactly one address. */
  to: string
  language: Language
  subject: string
  html: string
  text: string
  headers?: Record<string, string>
}

export interface Mailer {
  /** Rejects unless the SMTP server took the message. */
  send(mail: Mail): Promise<void>
  /** Rejects unless the SMTP server lets us in. */
  verify(): Promise<unknown>
}

export function openMailer(settings: PlatformSettings): Mailer {
  const transport = createTransport(settings.SMTP_URL)
  return {
    verify: () => transport.verify(),
    async send({ to, language, ...content }) {
      // As an object, an address is never split into several.
      await transport.sendMail({
        ...content,
        from: { name: PRODUCT_NAME[language], address: settings.MAIL_FROM },
        to: { name: '', address: to },
      })
    },
  }
}
