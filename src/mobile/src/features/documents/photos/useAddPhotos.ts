import type { SafetyDocument } from '@musarok/domain/documents/document'
import { LIMITS } from '@musarok/domain/limits'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { confirm, toastError } from '../../../components/feedback'
import { useDevice } from '../../../device/context'
import { useOutbox } from '../../outbox/hooks'

type PhotoSource = 'camera' | 'gallery'

export function useAddPhotos(
  document: SafetyDocument
): UseMutationResult<void, unknown, PhotoSource> {
  const { t } = useTranslation(['documents', 'common'])
  const { permissions, photos } = useDevice()
  const outbox = useOutbox()

  async function mayUseCamera(): Promise<boolean> {
    if ((await permissions.request('camera')) === 'granted') return true
    const question = { title: t('photos.deniedTitle'), message: t('photos.denied') }
    if (await confirm({ ...question, confirmLabel: t('common:openSettings') }))
      await permissions.openSettings()
    return false
  }

  return useMutation({
    async mutationFn(source: PhotoSource) {
      if (source === 'camera' && !(await mayUseCamera())) return
      const room = LIMITS.photosPerDocument - document.photos.length
      for (const photo of await photos.pick(source, room)) outbox.addPhoto(document.id, photo)
    },
    onError: toastError,
  })
}
