import { useTranslation } from 'react-i18next'
import { confirm, toast } from '../../../components/feedback'
import { useDevice } from '../../../device/context'
import { waitBriefly } from '../../../device/waitBriefly'
import { useOutbox, useUploadStatus } from '../../outbox/hooks'

/** Asks first, and resolves to whether the draft was deleted. */
export function useDeleteDraft(id: string, knownSignatures: number): () => Promise<boolean> {
  const { t } = useTranslation(['documents', 'common'])
  const { clock } = useDevice()
  const outbox = useOutbox()
  const { isRecording } = useUploadStatus(id)

  /** The crew may have signed since the phone last asked. */
  async function countSignatures(): Promise<number> {
    await waitBriefly(clock, outbox.documents.refresh(id))
    return outbox.view(id)?.signatures.length ?? knownSignatures
  }

  return async () => {
    if (isRecording) {
      toast(t('stopRecordingFirst'))
      return false
    }
    const agreed = await confirm({
      title: t('delete.title'),
      message: t('delete.message', { count: await countSignatures() }),
      confirmLabel: t('common:delete'),
      destructive: true,
    })
    if (agreed) outbox.deleteDocument(id)
    return agreed
  }
}
