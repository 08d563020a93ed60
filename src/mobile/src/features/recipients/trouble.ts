import type { Recipient } from '@musarok/domain/recipients/recipient'
import type { Tone } from '../../components/theme'

interface Trouble {
  state: 'delayed' | 'refused' | 'failed'
  tone: Tone
}

/** Why a mail to this recipient has not gone, if one has not. */
export function troubleOf({ mail }: Recipient): Trouble | undefined {
  if (!mail || mail.state === 'sent' || mail.state === 'queued') return undefined
  return { state: mail.state, tone: mail.state === 'delayed' ? 'warning' : 'danger' }
}
