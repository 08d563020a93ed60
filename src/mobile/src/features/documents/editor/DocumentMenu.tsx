import { useNavigation } from '@react-navigation/native'
import FileClock from 'lucide-react-native/icons/file-clock'
import Mic from 'lucide-react-native/icons/mic'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import TextQuote from 'lucide-react-native/icons/text-quote'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from '../../../components/feedback'
import { MenuButton } from '../../../components/MenuSheet'
import { useExportDocument } from '../../exports/form/useExport'
import { useIsOnServer } from '../../outbox/hooks'
import { RetrySheet } from '../../processing/components/RetrySheet'
import { useStartRecording } from '../../recorder/useStartRecording'
import { useDeleteDraft } from '../api/useDeleteDraft'
import type { Editor } from './useEditor'

export function DocumentMenu({ editor: { document, isEditable } }: { editor: Editor }): ReactNode {
  const { t } = useTranslation(['documents', 'common', 'exporting', 'processing'])
  const navigation = useNavigation()
  const { id: documentId, status, transcript, recordings, signatures } = document
  const startRecording = useStartRecording()
  const deleteDraft = useDeleteDraft(documentId, signatures.length)
  const exportAction = useExportDocument(documentId)
  const isOnServer = useIsOnServer(documentId)
  const [isRetrying, setRetrying] = useState(false)

  const items = [
    isEditable && {
      ...exportAction,
      disabled: exportAction.busy,
      onPress() {
        toast(t('exporting:writing'))
        exportAction.onPress()
      },
    },
    isOnServer && {
      label: t('exporting:history.title'),
      icon: FileClock,
      onPress: () => navigation.navigate('History', { documentId }),
    },
    transcript !== '' && {
      label: t('transcript.title'),
      icon: TextQuote,
      onPress: () => navigation.navigate('Transcript', { documentId }),
    },
    // After "Too short" or Discard, a meeting that is already signed can be recorded again.
    isEditable &&
      recordings.length === 0 && {
        label: t('recordings.add'),
        icon: Mic,
        onPress: () => startRecording({ documentId }),
      },
    isEditable &&
      status === 'draft' &&
      recordings.length > 0 && {
        label: t('processing:again.title'),
        icon: RotateCw,
        onPress: () => setRetrying(true),
      },
    isEditable && {
      label: t('common:delete'),
      icon: Trash,
      destructive: true,
      onPress: () => deleteDraft().then((isDeleted) => isDeleted && navigation.goBack()),
    },
  ]
  return (
    <>
      {items.some(Boolean) && <MenuButton items={items} />}
      <RetrySheet document={document} visible={isRetrying} onClose={() => setRetrying(false)} />
    </>
  )
}
