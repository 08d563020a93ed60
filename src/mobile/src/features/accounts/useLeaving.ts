import type { DeletionConfirmation } from '@musarok/domain/accounts/deletion'
import { deleteAccount } from '@musarok/domain/accounts/routes'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { confirm, toast } from '../../components/feedback'
import { useOutbox } from '../outbox/hooks'
import { filesOf, isUnsent } from '../outbox/items'
import { useRecorderState } from '../recorder/hooks'
import { useSession, useSessionActions } from '../session/hooks'

/** How many documents have work that only this phone holds. */
export function useUnsentCount(): number {
  return useStore(
    useOutbox().store,
    ({ items }) => new Set(items.filter(isUnsent).map((item) => item.document.id)).size
  )
}

/** Asks first, saying what becomes of a running recording and of unsent work. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('accounts')
  const { signOut } = useSessionActions()
  const count = useUnsentCount()
  const isRecording = useRecorderState((state) => !!state.recording)

  return async () => {
    const warnings = [
      isRecording && t('signOut.recording'),
      count > 0 && t('signOut.unsent', { count }),
    ]
    const agreed = await confirm({
      title: t('signOut.question'),
      message: warnings.filter(Boolean).join(' '),
      confirmLabel: t('signOut.action'),
    })
    if (agreed) await signOut()
  }
}

export function useDeleteAccount(): UseMutationResult<void, Error, DeletionConfirmation> {
  const { t } = useTranslation('accounts')
  const { api, device, storage } = useSession()
  const { signOut } = useSessionActions()
  const outbox = useOutbox()

  return useMutation({
    async mutationFn(body: DeletionConfirmation) {
      await api.call(deleteAccount, { body })
      await signOut()
      // A sign-out keeps unsent work for the next sign-in, and there will be none.
      const files = outbox.store.getState().items.flatMap(filesOf)
      await Promise.allSettled(files.map(({ name }) => device.files.remove(name)))
      storage.keys().forEach((key) => storage.remove(key))
      toast(t('deletion.done'))
    },
  })
}
