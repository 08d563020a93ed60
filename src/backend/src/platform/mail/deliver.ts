import type { Mail, Mailer } from './mailer'

interface SmtpFailure {
  code?: string
  command?: string
  responseCode?: number
}

/**
 * Sends a mail from a job. `refused` is final for this address. Any other failure throws, so that
 * the job is tried again: a wrong SMTP login is a 5xx too, but the operator can mend that.
 */
export async function deliver(mailer: Mailer, mail: Mail): Promise<'sent' | 'refused'> {
  return mailer.send(mail).then(
    () => 'sent',
    ({ code, command, responseCode = 0 }: SmtpFailure) => {
      if (responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA')) return 'refused'
      // The original names the address, and a job's error is logged and stored.
      throw new Error(`SMTP did not take a mail: ${code} ${responseCode} at ${command}`)
    }
  )
}
