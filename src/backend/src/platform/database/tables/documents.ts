import type { ContentKey, DocumentType, Fields, HazardRow } from '@musarok/domain/documents/content'
import type { DocumentStatus, Evidence, Form } from '@musarok/domain/documents/document'
import type { ProcessingProblem } from '@musarok/domain/recordings/recording'
import type { Generated, JSONColumnType, Selectable } from 'kysely'

/** The last change of each field: the revision that it made, and whether a person made it. */
export type FieldMarks = Partial<Record<ContentKey, { revision: number; byPerson: boolean }>>

/** What an edition's SHA-256 is taken over. */
export interface Snapshot {
  edition: number
  at: string
  byName: string
  /** The SHA-256 of the edition before. */
  previous: string | null
  form: Form
  /** The SHA-256 of each photo's bytes and of each signature's strokes, by id. */
  photos: Record<string, string>
  strokes: Record<string, string>
}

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
    /** The AI's rows as it wrote them, also those that a person has since changed or deleted. */
    draftedHazards: JSONColumnType<HazardRow[], string | undefined>
    evidence: JSONColumnType<Evidence[], string | undefined>
    transcript: Generated<string>
    enteredMinutes: number | null
    recordedSeconds: Generated<number>
    aiDrafted: Generated<boolean>
    problem: ProcessingProblem | null
    revision: Generated<number>
    fieldMarks: JSONColumnType<FieldMarks, string | undefined>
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
  appliedEdits: { documentId: string; id: string }
  photos: {
    id: string
    documentId: string
    position: number
    /** `null` once it is removed, unless an edition shows it. */
    fileKey: string | null
    sha256: string
    caption: string
    takenAt: Date
    removedAt: Date | null
  }
  editions: {
    documentId: string
    edition: number
    at: Date
    byName: string
    snapshot: JSONColumnType<Snapshot>
    sha256: string
    contentDigest: string
  }
  /** Kept by a trigger on `documents`. */
  documentSearch: {
    id: string
    orgId: string
    siteId: string
    type: DocumentType
    date: string
    createdAt: Date
    keys: string
  }
}

export type DocumentRow = Selectable<DocumentTables['documents']>
