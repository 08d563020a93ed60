import { Refusal } from '@musarok/domain/api/errors'
import { useMutation } from '@tanstack/react-query'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { isApiError } from '../../../api/ApiError'
import type { Action } from '../../../components/Button'
import { inform } from '../../../components/feedback'
import { errorText } from '../../../i18n/errorText'
import { i18n } from '../../../i18n/i18n'
import { useOutbox } from '../../outbox/hooks'
import { useSession } from '../../session/hooks'
import type { Session } from '../../session/session'
import { gatherDocument, gatherEdition, type SignedForm } from './gather'
import { shareForm } from './shareForm'

type ExportAction = Action & Required<Pick<Action, 'icon'>>

function explain(error: unknown): void {
  inform({
    title: i18n.t('exporting:failed'),
    message: errorText(isApiError(error, 'unreachable') ? 'export_needs_network' : error),
  })
}

function useExport(gather: (session: Session) => Promise<SignedForm>): ExportAction {
  const { t } = useTranslation('exporting')
  const session = useSession()
  const { mutate, isPending } = useMutation({
    mutationFn: async () => shareForm(session, await gather(session)),
    onError: explain,
  })
  return { label: t('action'), icon: Share, busy: isPending, onPress: mutate }
}

export function useExportDocument(documentId: string): ExportAction {
  const outbox = useOutbox()
  return useExport(async (session) => {
    if (!outbox.view(documentId)) await outbox.documents.refresh(documentId)
    const document = outbox.view(documentId)
    if (!document) throw new Refusal('unreachable')
    return gatherDocument(session, document)
  })
}

export function useExportEdition(documentId: string, edition: number): ExportAction {
  return useExport((session) => gatherEdition(session, documentId, edition))
}
