import { useTranslation } from 'react-i18next'
import { confirm, toast } from '../../../components/feedback'
import { useDevice } from '../../../device/context'
import { useOutbox, useUploadStatus } from '../../outbox/hooks'

const RECOUNT_MS = 1_500

/** Asks first, and resolves to whether the draft was deleted. */
export function useDeleteDraft(id: string, knownSignatures: number): () => Promise<boolean> {
  const { t } = useTranslation(['documents', 'common'])
  const { clock } = useDevice()
  const outbox = useOutbox()
  const { isRecording } = useUploadStatus(id)

  /** The crew may have signed since the phone last asked. A slow link does not hold the user up. */
  async function countSignatures(): Promise<number> {
    const patience = new Promise<void>((resolve) => clock.after(RECOUNT_MS, resolve))
    await Promise.race([outbox.documents.refresh(id), patience])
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
