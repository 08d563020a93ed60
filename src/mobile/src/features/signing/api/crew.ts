import type { SafetyDocument } from '@musarok/domain/documents/document'
import { listCrew, type CrewMember } from '@musarok/domain/signing/routes'
import { withoutSigners } from '@musarok/domain/signing/matching'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useApi } from '../../session/hooks'

/** The crew is kept by site, so it also serves a document that was begun with no signal. */
export function useUnsignedCrew({ siteId, signatures }: SafetyDocument): CrewMember[] {
  const api = useApi()
  const { data: crew } = useQuery({
    queryKey: ['crew', siteId],
    queryFn: () => api.call(listCrew, { params: { id: siteId } }),
  })
  return useMemo(() => withoutSigners(crew ?? [], signatures), [crew, signatures])
}
