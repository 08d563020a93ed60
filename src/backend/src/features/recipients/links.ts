import { routePath } from '@musarok/domain/api/route'
import { confirmConsent, unsubscribe } from '@musarok/domain/recipients/routes'
import type { RecipientRow } from '../../platform/database/tables/reports'

export function confirmUrl({ confirmToken, language }: RecipientRow, publicUrl: string): string {
  return `${publicUrl}${routePath(confirmConsent, { token: confirmToken })}?lang=${language}`
}

/** One address serves both: opening it shows the page, and a mail program posts to it (RFC 8058). */
export function wayOut(
  { unsubscribeToken, language }: RecipientRow,
  publicUrl: string
): { url: string; headers: Record<string, string> } {
  const url = `${publicUrl}${routePath(unsubscribe, { token: unsubscribeToken })}?lang=${language}`
  return {
    url,
    headers: {
      'List-Unsubscribe': `<${url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  }
}
