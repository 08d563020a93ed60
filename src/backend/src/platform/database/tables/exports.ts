import type { Period } from '@musarok/domain/calendar'
import type { Archive } from '@musarok/domain/exports/archive'
import type { Language } from '@musarok/domain/language'
import type { Generated, Selectable } from 'kysely'

export interface ExportTables {
  archives: {
    id: string
    orgId: string
    siteId: string | null
    period: Period | null
    language: Language
    status: Generated<Archive['status']>
    done: Generated<number>
    total: number
    drafts: number
    requestedAt: Date
    expiresAt: Date
  }
  archiveParts: {
    archiveId: string
    part: number
    fileKey: string
    bytes: number
    done: number
    lastNumber: number
  }
}

export type ArchiveRow = Selectable<ExportTables['archives']>
