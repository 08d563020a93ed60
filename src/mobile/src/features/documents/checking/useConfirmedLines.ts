import type { Evidence, SafetyDocument } from '@musarok/domain/documents/document'
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'

interface ConfirmedLines {
  /** The document, without the doubt about lines that the user has confirmed. */
  checked: SafetyDocument
  confirmLine(line: Evidence): void
}

/** Confirming a line changes nothing in the record, so only this phone's cache remembers it. */
export function useConfirmedLines(document: SafetyDocument): ConfirmedLines {
  const queryClient = useQueryClient()
  const queryKey = ['confirmedLines', document.id]
  const { data: texts = [] } = useQuery<string[]>({ queryKey, queryFn: skipToken })
  const evidence = document.evidence.map((line) => ({
    ...line,
    doubtful: line.doubtful && !texts.includes(line.text),
  }))
  return {
    checked: { ...document, evidence },
    confirmLine: ({ text }) => void queryClient.setQueryData(queryKey, [...texts, text]),
  }
}
