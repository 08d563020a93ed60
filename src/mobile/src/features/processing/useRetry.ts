import type { SafetyDocument } from '@musarok/domain/documents/document'
import type { Language } from '@musarok/domain/language'
import { retryProcessing } from '@musarok/domain/processing/routes'
import { useNavigation } from '@react-navigation/native'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { toastError } from '../../components/feedback'
import { useOutbox } from '../outbox/hooks'
import { useApi } from '../session/hooks'

export function useRetry(
  documentId: string
): UseMutationResult<SafetyDocument, unknown, { language?: Language }> {
  const api = useApi()
  const navigation = useNavigation()
  const { documents } = useOutbox()

  return useMutation({
    mutationFn: (body) => api.call(retryProcessing, { params: { id: documentId }, body }),
    onSuccess(document) {
      documents.expectDraft(documentId)
      documents.remember(document)
      navigation.navigate('Processing', { documentId })
    },
    onError: toastError,
  })
}
