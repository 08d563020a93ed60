import type { ReviewReason, SigningMethod } from '@musarok/domain/signing/signature'
import type { JobType } from '@musarok/domain/workers/jobType'
import type { Generated, Selectable } from 'kysely'

export interface SigningTables {
  signSessions: {
    id: string
    documentId: string
    /** The only member who was given the token. */
    openedBy: string
    token: string
    expiresAt: Date
    open: Generated<boolean>
  }
  signatures: {
    id: string
    documentId: string
    workerId: string | null
    name: string
    /** `matchKey` of the name. */
    nameKey: string
    /** A hash of organisation, browser and name. `null` on the manager's phone, which all share. */
    browserKey: string | null
    jobType: JobType
    method: SigningMethod
    suggestion: Generated<string>
    review: ReviewReason | null
    signedAt: Date
    voidedAt: Date | null
  }
  signatureImages: { signatureId: string; png: Buffer }
}

export type SignatureRow = Selectable<SigningTables['signatures']>
