import { finalizeDocument, reopenDocument } from '@musarok/domain/documents/routes'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { isApiError } from '../../../api/ApiError'
import type { Action } from '../../../components/Button'
import { confirm, inform, toastError } from '../../../components/feedback'
import { useOnline } from '../../../device/useOnline'
import { errorText } from '../../../i18n/errorText'
import { useOutbox } from '../../outbox/hooks'
import { useApi } from '../../session/hooks'

type StatusRoute = typeof finalizeDocument | typeof reopenDocument

function useStatusChange(route: StatusRoute, id: string): () => Promise<void> {
  const api = useApi()
  const { documents } = useOutbox()
  return () => api.call(route, { params: { id } }).then(documents.rememberWithEffects)
}

/** The server judges the signature rule, since it may hold signatures that the phone has not seen. */
export function useFinalize(documentId: string): Action {
  const { t } = useTranslation(['documents', 'common'])
  const navigation = useNavigation()
  const outbox = useOutbox()
  const isOnline = useOnline()
  const finalize = useStatusChange(finalizeDocument, documentId)

  async function explain(error: unknown): Promise<void> {
    const title = t('finalize.blocked')
    const message = isOnline ? errorText(error) : t('finalize.offline')
    if (!isApiError(error, 'signature_required')) {
      inform({ title, message })
    } else if (await confirm({ title, message, confirmLabel: t('editor.showQr') })) {
      navigation.navigate('SigningQr', { documentId })
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => outbox.flush(documentId).then(finalize),
    onError: (error) => void explain(error),
  })
  return { label: t('finalize.action'), busy: isPending, onPress: mutate }
}

export function useReopen(documentId: string): Action {
  const { t } = useTranslation('documents', { keyPrefix: 'reopen' })
  const reopen = useStatusChange(reopenDocument, documentId)
  const { mutate, isPending } = useMutation({ mutationFn: reopen, onError: toastError })

  async function ask(): Promise<void> {
    if (await confirm({ title: t('title'), message: t('message'), confirmLabel: t('action') }))
      mutate()
  }
  return { label: t('action'), busy: isPending, onPress: ask }
}
