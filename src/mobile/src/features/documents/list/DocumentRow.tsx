import { countedMinutes, type DocumentSummary } from '@musarok/domain/documents/document'
import { useNavigation } from '@react-navigation/native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import FileCheck from 'lucide-react-native/icons/file-check'
import FilePenLine from 'lucide-react-native/icons/file-pen-line'
import Mic from 'lucide-react-native/icons/mic'
import Trash from 'lucide-react-native/icons/trash'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../../components/ListRow'
import { MenuButton } from '../../../components/MenuSheet'
import { factLine } from '../../../i18n/format'
import { UploadLine } from '../../outbox/components/UploadLine'
import { useUploadStatus } from '../../outbox/hooks'
import { useFormat, useReadOnly } from '../../session/hooks'
import { useDeleteDraft } from '../api/useDeleteDraft'
import { SwipeToDelete } from './SwipeToDelete'

const LOOKS = {
  recording: { icon: Mic, tone: 'danger' },
  processing: { icon: AudioLines, tone: 'neutral' },
  draft: { icon: FilePenLine, tone: 'neutral' },
  final: { icon: FileCheck, tone: 'accent' },
} as const

interface Props {
  summary: DocumentSummary
  showsSite?: boolean
}

export const DocumentRow = memo(function DocumentRow(props: Props): ReactNode {
  const { id, status } = props.summary
  const canDelete = !useReadOnly() && status === 'draft'
  return canDelete ? <DraftRow key={id} {...props} /> : <SummaryRow {...props} />
})

/** The menu does what the swipe does, for those who cannot swipe or do not know to. */
function DraftRow(props: Props): ReactNode {
  const { t } = useTranslation(['documents', 'common'])
  const { id, type, title, signatureCount } = props.summary
  const deleteDraft = useDeleteDraft(id, signatureCount)
  const menu = (
    <MenuButton
      plain
      title={title || t(`title.${type}`)}
      items={[{ label: t('common:delete'), icon: Trash, destructive: true, onPress: deleteDraft }]}
    />
  )
  return (
    <SwipeToDelete onDelete={deleteDraft}>
      {(isAside) => <SummaryRow {...props} accessory={menu} isAside={isAside} />}
    </SwipeToDelete>
  )
}

interface SummaryRowProps extends Props {
  accessory?: ReactNode
  isAside?: boolean
}

function SummaryRow({ summary, showsSite, accessory, isAside }: SummaryRowProps): ReactNode {
  const { t } = useTranslation('documents')
  const navigation = useNavigation()
  const format = useFormat()
  const { id, type, title } = summary
  const { isRecording, phase } = useUploadStatus(id)
  const status = isRecording ? 'recording' : summary.status
  const minutes = countedMinutes(summary)

  return (
    <ListRow
      {...LOOKS[status]}
      title={title || t(`title.${type}`)}
      subtitle={factLine(
        format.day(summary.date),
        type === 'training' && t('kind.training'),
        minutes > 0 && format.duration(minutes * 60),
        t(`status.${status}`)
      )}
      footnote={showsSite && summary.siteName}
      accessory={accessory}
      onPress={() => !isAside && navigation.navigate('Document', { documentId: id })}
    >
      {phase !== 'sent' && <UploadLine documentId={id} />}
    </ListRow>
  )
}
