import type { SafetyDocument } from '@musarok/domain/documents/document'
import type { Signature } from '@musarok/domain/signing/signature'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { confirm, toast } from '../../../components/feedback'
import { Column } from '../../../components/layout'
import { Notice } from '../../../components/Notice'
import { Sheet } from '../../../components/Sheet'
import { useOnline } from '../../../device/useOnline'
import { useOutbox } from '../../outbox/hooks'
import { useReadOnly } from '../../session/hooks'
import { useCorrections } from '../api/corrections'
import { useSignatureFacts } from '../facts'
import { ReviewNotice } from './ReviewNotice'
import { SignatureImage } from './SignatureImage'
import { WorkerPicker } from './WorkerPicker'

interface Props {
  document: SafetyDocument
  signature: Signature
  png: string | undefined
  onGone(): void
}

/** One signature, with what a manager can do about it. */
export function SignatureSheet({ document, signature, png, onGone }: Props): ReactNode {
  const { t } = useTranslation('signing')
  const { id, name, suggestion } = signature
  const facts = useSignatureFacts(signature, 'dateTime')
  const isOnline = useOnline()
  const isReadOnly = useReadOnly()
  const isSent = useOutbox()
    .unsentSignatures(document.id)
    .every((unsent) => unsent.id !== id)
  const [isVisible, setVisible] = useState(true)
  const [isPicking, setPicking] = useState(false)

  const corrections = useCorrections(id, (saved) => {
    if (saved?.review) return setPicking(false)
    setVisible(false)
    toast(t(saved ? 'sheet.saved' : 'sheet.voided'))
  })

  async function askAndVoid(): Promise<void> {
    const question = { title: t('sheet.voidTitle', { name }), message: t('sheet.voidMessage') }
    if (await confirm({ ...question, confirmLabel: t('sheet.void'), destructive: true }))
      corrections.void()
  }

  const sheet = { visible: isVisible, onGone }
  if (isPicking) {
    return (
      <Sheet {...sheet} title={t('picker.title')} onClose={() => setPicking(false)}>
        <WorkerPicker signature={signature} corrections={corrections} />
      </Sheet>
    )
  }

  const canCorrect = isOnline && isSent && !isReadOnly
  return (
    <Sheet {...sheet} title={name} onClose={() => setVisible(false)}>
      <AppText variant="muted">{facts}</AppText>
      <SignatureImage png={png} width={240} label={t('sheet.image', { name })} />
      {!!suggestion && (
        <Notice icon={MessageSquare} title={t('sheet.suggestion')} message={suggestion} />
      )}
      {(!isOnline || !isSent) && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message={t(isSent ? 'sheet.offline' : 'sheet.unsent')}
        />
      )}
      {canCorrect && (
        <Column gap="sm">
          <ReviewNotice
            signature={signature}
            corrections={corrections}
            onPick={() => setPicking(true)}
          />
          {signature.workerId && (
            <Button
              compact
              variant="neutral"
              label={t('sheet.move')}
              onPress={() => setPicking(true)}
            />
          )}
          {document.status !== 'final' && (
            <Button
              compact
              variant="plainDanger"
              label={t('sheet.void')}
              disabled={corrections.isBusy}
              onPress={() => void askAndVoid()}
            />
          )}
        </Column>
      )}
    </Sheet>
  )
}
