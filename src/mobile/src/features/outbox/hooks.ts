import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useDevice } from '../../device/context'
import { useOnline } from '../../device/useOnline'
import { useService } from '../session/hooks'
import type { Item } from './items'
import { startOutbox, type Outbox } from './outbox'
import { itemsOf } from './queue'
import { uploadStatusOf, type UploadStatus } from './status'

export function useOutbox(): Outbox {
  return useService(startOutbox)
}

/** What the queue holds for one document, oldest first. */
export function useQueuedItems(documentId: string): Item[] {
  return useStore(
    useOutbox().store,
    useShallow((state) => itemsOf(state.items, documentId))
  )
}

export function useIsOnServer(documentId: string): boolean {
  return !useQueuedItems(documentId).some((item) => item.kind === 'create')
}

export function useUploadStatus(documentId: string): UploadStatus {
  const isOnline = useOnline()
  return useStore(
    useOutbox().store,
    useShallow((state) => uploadStatusOf(state, documentId, isOnline))
  )
}

/** `data` is an address for `<Image>`, whether the photo has been sent or not. */
export function usePhotoImage(photoId: string): UseQueryResult<string> {
  const { files } = useDevice()
  const outbox = useOutbox()
  return useQuery({
    queryKey: ['photoImage', photoId],
    queryFn: async () => files.uri(await outbox.photoFile(photoId)),
    staleTime: 'static',
    gcTime: 60_000,
    meta: { persist: false },
  })
}
