import type { ReviewReason, SigningMethod } from '@musarok/domain/signing/signature'
import type { JobType } from '@musarok/domain/workers/jobType'
import type { Generated } from 'kysely'

export interface SigningTables {
  signSessions: {
    id: string
    documentId: string
    token: string
    expiresAt: Date
    open: Generated<boolean>
  }
  signatures: {
    id: string
    documentId: string
    workerId: string | null
    name: string
    jobType: JobType
    method: SigningMethod
    suggestion: Generated<string>
    review: ReviewReason | null
    signedAt: Date
    voidedAt: Date | null
  }
}
