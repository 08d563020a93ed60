import { answerConsent } from '@musarok/backend/features/recipients/consent'
import { enlistRecipient } from '@musarok/backend/features/recipients/manage'
import type { Member } from '@musarok/backend/platform/http/actor'
import type { Platform } from '@musarok/backend/platform/platform'
import { resetThrottle } from '@musarok/backend/platform/throttle'
import type { Recipient } from '@musarok/domain/recipients/recipient'
import type { Cadence } from '@musarok/domain/reports/periods'

const RECIPIENTS: Omit<Recipient, 'id' | 'mail'>[] = [
  { email: 'safety@hanbit.example', status: 'confirmed', cadence: 'weekly', language: 'ko' },
  { email: 'ceo@hanbit.example', status: 'confirmed', cadence: 'monthly', language: 'ko' },
  { email: 'pm@client.example', status: 'confirmed', cadence: 'monthly', language: 'en' },
  { email: 'gamri@cm.example', status: 'pending', cadence: 'weekly', language: 'ko' },
  { email: 'audit@hanbit.example', status: 'revoked', cadence: 'weekly', language: 'ko' },
]

export async function addRecipients(
  platform: Platform,
  supervisor: Member,
  cadence: Cadence
): Promise<void> {
  const { orgId } = supervisor
  for (const { status, ...entry } of RECIPIENTS.filter((each) => each.cadence === cadence)) {
    // An earlier demo on this database may have used up these addresses' mails.
    await resetThrottle(platform, 'confirmationsPerRecipient', orgId + entry.email)
    await resetThrottle(platform, 'dailyConfirmationsPerEmail', entry.email)
    await enlistRecipient(platform, supervisor, entry)
    if (status === 'pending') continue
    const { token } = await platform.db
      .selectFrom('recipients')
      .select(status === 'confirmed' ? 'confirmToken as token' : 'unsubscribeToken as token')
      .where(({ and }) => and({ orgId, email: entry.email }))
      .executeTakeFirstOrThrow()
    await answerConsent(platform, { token, address: '' }, status)
  }
}
