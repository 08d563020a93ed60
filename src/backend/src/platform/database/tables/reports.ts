import type { Language } from '@musarok/domain/language'
import type { DeliveryState, RecipientStatus } from '@musarok/domain/recipients/recipient'
import type { Analysis, Digest } from '@musarok/domain/reports/analysis'
import type { Cadence } from '@musarok/domain/reports/periods'
import type { Generated, JSONColumnType, Selectable } from 'kysely'

export interface ReportTables {
  recipients: {
    id: Generated<string>
    orgId: string
    email: string
    status: Generated<RecipientStatus>
    cadence: Cadence
    language: Language
    confirmToken: string
    unsubscribeToken: string
    createdAt: Date
  }
  reports: {
    id: Generated<string>
    orgId: string
    cadence: Cadence
    start: string
    end: string
    siteIds: string[]
    body: JSONColumnType<Analysis>
    digest: JSONColumnType<Digest>
    createdAt: Date
  }
  deliveries: {
    id: Generated<string>
    position: Generated<number>
    orgId: string
    /** `null` once the address is removed. The row stays for its report's count. */
    recipientId: string | null
    reportId: string | null
    state: Generated<DeliveryState>
    queuedAt: Date
    /** While one attempt holds it, no other sends. */
    claimedUntil: Date | null
    endedAt: Date | null
  }
}

export type RecipientRow = Selectable<ReportTables['recipients']>
export type DeliveryRow = Selectable<ReportTables['deliveries']>
