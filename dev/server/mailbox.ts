import { MailDev } from 'maildev'
import { freePort, LOOPBACK } from './network'

interface Mailbox {
  url: string
  smtpUrl: string
  close(): Promise<void>
}

/** Catches all mail, and shows it on a web page. */
export async function startMailbox(): Promise<Mailbox> {
  const [smtp, web] = await Promise.all([freePort(1025), freePort(1080)])
  const maildev = new MailDev({ smtp, web, ip: LOOPBACK, webIp: LOOPBACK, silent: true })
  await maildev.start()
  return {
    url: `http://${LOOPBACK}:${web}`,
    smtpUrl: `smtp://${LOOPBACK}:${smtp}`,
    close: () => maildev.stop(),
  }
}
