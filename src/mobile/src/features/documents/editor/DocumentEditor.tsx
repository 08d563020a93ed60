import type { SafetyDocument } from '@musarok/domain/documents/document'
import { useEffect, useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScrollView } from 'react-native'
import { Column } from '../../../components/layout'
import { Screen } from '../../../components/Screen'
import { Section } from '../../../components/Section'
import { useKeyboardOpen } from '../../../components/useKeyboardOpen'
import { useLeaveGuard } from '../../../navigation/useLeaveGuard'
import { UploadState } from '../../outbox/components/UploadState'
import { useUploadStatus } from '../../outbox/hooks'
import { ProblemNotice } from '../../processing/components/ProblemNotice'
import { ReadOnlyNotice } from '../../session/ReadOnlyNotice'
import { AttendeeList } from '../../signing/components/AttendeeList'
import { AiLabel } from '../checking/AiLabel'
import { DraftedText } from '../checking/DraftedText'
import { TranscriptLink } from '../checking/TranscriptLink'
import { HazardChecks } from '../hazards/HazardChecks'
import { HazardList } from '../hazards/HazardList'
import { PhotoStrip } from '../photos/PhotoStrip'
import { DocumentFacts } from './DocumentFacts'
import { DocumentMenu } from './DocumentMenu'
import { DraftActions, LockedActions } from './EditorActions'
import { OptionalFields } from './OptionalFields'
import { RecordingList } from './RecordingList'
import { StatusNotice } from './StatusNotice'
import { TrainingFields } from './TrainingFields'
import { useEditor } from './useEditor'
import { WhenAndWhere } from './WhenAndWhere'

interface Props {
  document: SafetyDocument
  onRefresh(): Promise<unknown>
}

export function DocumentEditor({ document, onRefresh }: Props): ReactNode {
  const { t } = useTranslation('documents')
  const editor = useEditor(document)
  const isKeyboardOpen = useKeyboardOpen()
  const { hasAudio } = useUploadStatus(document.id)
  const { isEditable, form } = editor
  const isTraining = document.type === 'training'
  const Actions = isEditable ? DraftActions : LockedActions
  // Only text that is not valid is ever unsaved.
  useLeaveGuard(isEditable && Object.keys(form.formState.errors).length > 0)

  // What Finalize or Reopen has done is said at the top, and both are pressed from anywhere.
  const scroller = useRef<ScrollView>(null)
  const isFinal = document.status === 'final'
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false })
  }, [isFinal])

  return (
    <Screen
      title={t(`title.${document.type}`)}
      trailing={<DocumentMenu editor={editor} />}
      offline={isEditable && !hasAudio && t('editor.offline')}
      actions={!isKeyboardOpen && <Actions editor={editor} />}
      scrollRef={scroller}
      onRefresh={onRefresh}
    >
      <DocumentFacts editor={editor} />
      <ReadOnlyNotice />
      <UploadState documentId={document.id} />
      <StatusNotice document={document} />
      <ProblemNotice document={document} />
      <AiLabel editor={editor} />

      {isTraining && <TrainingFields editor={editor} />}
      <DraftedText editor={editor} name="workSummary" />
      <HazardList editor={editor} />
      <DraftedText editor={editor} name="instructions" />
      {isEditable && (
        <Section title={t('editor.details')} gap="md">
          <WhenAndWhere editor={editor} />
        </Section>
      )}
      <Column gap="none">
        {!isTraining && <HazardChecks editor={editor} />}
        <OptionalFields editor={editor} />
        {document.transcript !== '' && <TranscriptLink document={document} />}
      </Column>

      {isTraining && <RecordingList editor={editor} />}
      <PhotoStrip editor={editor} />
      <AttendeeList document={document} />
    </Screen>
  )
}
