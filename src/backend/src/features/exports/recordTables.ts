import type { Tables } from '../../platform/database/tables'

/** The column that leads to the organisation: its id, or that of a row which names it. */
export type Owner = 'id' | 'orgId' | 'siteId' | 'documentId'

type Rule<Table> =
  | { owner: Owner & keyof Table; columns: (keyof Table & string)[] }
  | 'secret'
  | 'working state'
  | 'exported as files'

/**
 * What the export of everything holds of each table. A new table does not compile until it is
 * listed, and a new column stays out until it is, so that no secret leaves by oversight.
 */
// prettier-ignore
export const RECORDS: { [Name in keyof Tables]: Rule<Tables[Name]> } = {
  auditEvents: { owner: 'orgId', columns: ['id', 'at', 'action', 'actorId', 'documentId', 'details'] },
  rateCounters: 'working state',

  organizations: {
    owner: 'id',
    columns: [
      'id', 'name', 'timeZone', 'seatsPaid', 'seatsPending', 'subStatus', 'trialEndsAt',
      'nextBillingAt', 'countsMeetingTime', 'createdAt',
    ],
  },
  users: { owner: 'orgId', columns: ['id', 'role', 'name', 'email', 'language', 'active', 'createdAt'] },
  sites: { owner: 'orgId', columns: ['id', 'name', 'managerId', 'spokenLanguage', 'createdAt'] },
  sessions: 'secret',
  mailedCodes: 'secret',
  kakaoTickets: 'secret',

  invites: { owner: 'orgId', columns: ['id', 'siteId', 'replaceUserId', 'status', 'usedBy', 'expiresAt'] },
  storeEvents: { owner: 'orgId', columns: ['event'] },
  storePurchases: 'working state',

  documents: {
    owner: 'orgId',
    columns: [
      'id', 'siteId', 'number', 'type', 'status', 'date', 'fields', 'hazards', 'evidence',
      'transcript', 'enteredMinutes', 'recordedSeconds', 'aiDrafted', 'problem', 'createdBy',
      'authorName', 'createdAt', 'receivedAt', 'updatedAt',
    ],
  },
  editions: { owner: 'documentId', columns: ['documentId', 'edition', 'at', 'byName', 'sha256'] },
  photos: {
    owner: 'documentId',
    columns: ['id', 'documentId', 'position', 'sha256', 'caption', 'takenAt', 'removedAt'],
  },
  tombstones: { owner: 'orgId', columns: ['documentId', 'siteId', 'type', 'deletedBy', 'deletedAt'] },
  appliedEdits: 'working state',
  documentNumbers: 'working state',
  documentSearch: 'working state',

  recordings: {
    owner: 'documentId',
    columns: ['id', 'documentId', 'state', 'language', 'startedAt', 'isImported', 'durationSec'],
  },
  recordingSegments: 'exported as files',
  recordingPieces: 'exported as files',
  removedRecordings: 'working state',
  transcripts: 'exported as files',
  transcriptStretches: 'exported as files',
  segmentLengths: 'working state',
  processingTasks: 'working state',

  workers: {
    owner: 'orgId',
    columns: ['id', 'name', 'jobType', 'employer', 'leftOn', 'createdAt'],
  },
  siteWorkers: { owner: 'siteId', columns: ['siteId', 'workerId', 'onRoster'] },
  hourTotals: 'exported as files',

  signatures: {
    owner: 'documentId',
    columns: [
      'id', 'documentId', 'workerId', 'name', 'jobType', 'method', 'suggestion', 'review',
      'signedAt', 'voidedAt',
    ],
  },
  signatureImages: 'exported as files',
  signSessions: 'secret',

  recipients: { owner: 'orgId', columns: ['id', 'email', 'status', 'cadence', 'language', 'createdAt'] },
  reports: { owner: 'orgId', columns: ['id', 'cadence', 'start', 'end', 'body', 'createdAt'] },
  deliveries: { owner: 'orgId', columns: ['recipientId', 'reportId', 'state', 'queuedAt', 'endedAt'] },

  archives: 'working state',
  archiveParts: 'working state',
}
