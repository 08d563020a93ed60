import type { ErrorCode } from '@musarok/domain/api/errors'
import type { SafetyDocument } from '@musarok/domain/documents/document'
import { useReadOnly } from '../session/hooks'

/** Why a document takes no signatures, if it takes none. */
export function useSigningRefusal(document: SafetyDocument | undefined): ErrorCode | undefined {
  if (useReadOnly()) return 'subscription_expired'
  return document?.status === 'final' ? 'document_final' : undefined
}
