import type { HazardRow } from '@musarok/domain/documents/content'
import type { SafetyDocument } from '@musarok/domain/documents/document'
import { getEarlierWordings, type EarlierWording } from '@musarok/domain/documents/routes'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useApi } from '../../session/hooks'

/** Gives the wording in which the site has finalized a row's hazard before, if that differs. */
export function useEarlierWordings(
  { id, revision, number, hazards }: SafetyDocument,
  isEditable: boolean
): (row: HazardRow) => EarlierWording | undefined {
  const api = useApi()
  const { data } = useQuery({
    queryKey: ['earlierWordings', id, revision],
    queryFn: () => api.call(getEarlierWordings, { params: { id } }),
    enabled: isEditable && number !== null && hazards.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { persist: false },
  })

  return (row) => {
    const wording = data?.items.find(({ hazardId }) => hazardId === row.id)
    const isTaken = wording?.hazard === row.hazard && wording.countermeasure === row.countermeasure
    return isTaken ? undefined : wording
  }
}
