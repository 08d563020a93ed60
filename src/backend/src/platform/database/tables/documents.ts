import type { DocumentType, Fields, HazardRow } from '@musarok/domain/documents/content'
import type { DocumentStatus, Evidence } from '@musarok/domain/documents/document'
import type { ProcessingProblem } from '@musarok/domain/recordings/recording'
import type { Generated, JSONColumnType, Selectable } from 'kysely'

export interface DocumentTables {
  documents: {
    id: string
    orgId: string
    siteId: string
    number: number
    type: DocumentType
    status: Generated<DocumentStatus>
    date: string
    fields: JSONColumnType<Fields, string | undefined>
    hazards: JSONColumnType<HazardRow[], string | undefined>
    evidence: JSONColumnType<Evidence[], string | undefined>
    transcript: Generated<string>
    enteredMinutes: number | null
    recordedSeconds: Generated<number>
    aiDrafted: Generated<boolean>
    problem: ProcessingProblem | null
    revision: Generated<number>
    createdBy: string | null
    authorName: string
    createdAt: Date
    receivedAt: Date
    updatedAt: Date
  }
  documentNumbers: { orgId: string; last: number }
  tombstones: {
    documentId: string
    orgId: string
    siteId: string
    type: DocumentType
    deletedBy: string | null
    deletedAt: Date
  }
}

export type DocumentRow = Selectable<DocumentTables['documents']>
