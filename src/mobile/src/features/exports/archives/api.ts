import {
  ARCHIVE_TYPE,
  archivePollMs,
  type Archive,
  type ArchiveKind,
  type ArchivePart,
} from '@musarok/domain/exports/archive'
import { getArchivePart, listArchives } from '@musarok/domain/exports/routes'
import type { Language } from '@musarok/domain/language'
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useState } from 'react'
import { toastError } from '../../../components/feedback'
import { useLanguage } from '../../../i18n/i18n'
import { useApi, useSession } from '../../session/hooks'
import { shareExport } from '../share'

const ARCHIVES = 'archives'

export function useArchives(kind: ArchiveKind): UseQueryResult<Archive[]> {
  const api = useApi()
  return useQuery({
    queryKey: [ARCHIVES, kind],
    queryFn: async () => (await api.call(listArchives, { query: { kind } })).items,
    refetchInterval: ({ state }) => archivePollMs(state.data),
  })
}

export function useArchiveRequest(
  send: (request: { id: string; language: Language }) => Promise<Archive>
): UseMutationResult<Archive, unknown, void> {
  const { device } = useSession()
  const language = useLanguage()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: () => send({ id: device.randomId(), language }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [ARCHIVES] }),
    onError: toastError,
  })
}

interface PartSharing {
  share(): void
  isBusy: boolean
  /** Of the download, from 0 to 1. */
  progress: number
}

export function usePartSharing(id: string, { part, name, bytes }: ArchivePart): PartSharing {
  const { api, device } = useSession()
  const [progress, onProgress] = useState(0)
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      shareExport(device, {
        title: name,
        mimeType: ARCHIVE_TYPE,
        bytes,
        write: (file) => api.download(getArchivePart, { params: { id, part }, onProgress }, file),
      }),
    onError: toastError,
    onSettled: () => onProgress(0),
  })
  return { share: mutate, isBusy: isPending, progress }
}
