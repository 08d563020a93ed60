import type { Generated, JSONColumnType } from 'kysely'

export interface PlatformTables {
  auditEvents: {
    id: Generated<number>
    at: Date
    action: string
    orgId: string | null
    actorId: string | null
    documentId: string | null
    details: JSONColumnType<Record<string, unknown>>
  }
  rateCounters: { key: string; count: number; resetsAt: Date }
}
