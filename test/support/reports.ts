import { addRecipient, confirmConsent } from '@musarok/domain/recipients/routes'
import type { TestMember } from './fixtures'

/** The link of that page in a mail's text. */
export function linkIn(mail: { text: string }, page: 'confirm' | 'unsubscribe') {
  const [url, token] = mail.text.match(new RegExp(`http\\S+/${page}/([\\w-]+)\\S*`))
  return { url, token }
}

/** Adds an address and waits for its confirmation mail, so the server must take jobs. */
export async function newRecipient(supervisor: TestMember, { agrees = true, ...entry } = {}) {
  const { mailbox, nobody } = supervisor.server
  const email = `${crypto.randomUUID()}@example.com`
  const arrival = mailbox.next(email)
  const { items } = await supervisor.call(addRecipient, {
    body: { email, language: 'en', ...entry },
  })
  const request = await arrival
  const agree = () =>
    nobody.call(confirmConsent, { params: linkIn(request, 'confirm'), body: { agreed: true } })
  if (agrees) await agree()
  return {
    id: items.find((item) => item.email === email).id,
    email,
    request,
    agree,
    reports: () => mailbox.to(email).filter(({ text }) => !text.includes('/confirm/')),
  }
}

/** The mails of an organisation that have not come to an end. */
export function waitingMail({ server, orgId }: TestMember) {
  return server.services.db
    .selectFrom('deliveries')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('endedAt', 'is', null)
    .execute()
}
