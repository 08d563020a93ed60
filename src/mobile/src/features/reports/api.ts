import type { Cadence } from '@musarok/domain/reports/periods'
import type { Report, ReportBody, ReportSummary } from '@musarok/domain/reports/report'
import { getReport, listReports, previewReport } from '@musarok/domain/reports/routes'
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useApi } from '../session/hooks'

export function useReports(cadence: Cadence): UseInfiniteQueryResult<ReportSummary[]> {
  const api = useApi()
  return useInfiniteQuery({
    queryKey: ['reports', cadence],
    queryFn: ({ pageParam }) =>
      api.call(listReports, { query: { cadence, before: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  })
}

export function useReport(id: string): UseQueryResult<Report> {
  const api = useApi()
  return useQuery({
    queryKey: ['report', id],
    queryFn: () => api.call(getReport, { params: { id } }),
  })
}

/** Never kept, since last week's preview would pass for this week's. */
export function useReportPreview(cadence: Cadence): UseQueryResult<ReportBody> {
  const api = useApi()
  return useQuery({
    queryKey: ['reportPreview', cadence],
    queryFn: () => api.call(previewReport, { query: { cadence } }),
    meta: { persist: false },
    gcTime: 0,
  })
}
