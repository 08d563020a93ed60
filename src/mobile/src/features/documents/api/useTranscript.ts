import type { SafetyDocument } from '@musarok/domain/documents/document'
import type { TranscriptSentence } from '@musarok/domain/minutes/transcript'
import { getTranscript } from '@musarok/domain/processing/routes'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useApi } from '../../session/hooks'

export function useTranscript({
  id,
  transcript,
}: SafetyDocument): UseQueryResult<TranscriptSentence[]> {
  const api = useApi()
  return useQuery({
    // Retry or another recording changes the text, and with it the sentences.
    queryKey: ['transcript', id, transcript.length],
    queryFn: async () => (await api.call(getTranscript, { params: { id } })).sentences,
    staleTime: 60_000,
  })
}
