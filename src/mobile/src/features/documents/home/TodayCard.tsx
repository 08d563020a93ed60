import type { DocumentSummary } from '@musarok/domain/documents/document'
import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Button, type Action } from '../../../components/Button'
import { Icon } from '../../../components/Icon'
import { Column, Row } from '../../../components/layout'
import { colors, radius, sizes, space } from '../../../components/theme'
import { factLine } from '../../../i18n/format'
import { useExportDocument } from '../../exports/form/useExport'
import { useUploadStatus } from '../../outbox/hooks'
import type { UploadStatus } from '../../outbox/status'
import { useFormat, useReadOnly } from '../../session/hooks'

type Stage = 'none' | 'recording' | 'unsent' | 'processing' | 'unsigned' | 'signed' | 'final'

function stageOf(meeting: DocumentSummary | undefined, upload: UploadStatus): Stage {
  if (!meeting) return 'none'
  if (upload.isRecording) return 'recording'
  if (meeting.status === 'processing' && upload.hasAudio) return 'unsent'
  if (meeting.status !== 'draft') return meeting.status
  return meeting.signatureCount > 0 ? 'signed' : 'unsigned'
}

/** Where today's meeting stands, and the one thing to do next. */
export function TodayCard({ meeting }: { meeting: DocumentSummary | undefined }): ReactNode {
  const { t } = useTranslation('documents')
  const format = useFormat()
  const documentId = meeting?.id ?? ''
  const stage = stageOf(meeting, useUploadStatus(documentId))
  const next = useNextStep(stage, documentId)
  const signatures = meeting?.signatureCount ?? 0

  return (
    <Column gap="lg" style={[styles.card, stage === 'final' && styles.done]}>
      <Column gap="xs">
        <AppText variant="label" color={colors.accent}>
          {t('today.label')}
        </AppText>
        <AppText variant="heading" role="heading">
          {t(`today.stage.${stage}`)}
        </AppText>
        <AppText variant="muted">
          {factLine(
            format.date(format.today()),
            signatures > 0 && t('signed', { amount: signatures })
          )}
        </AppText>
      </Column>
      <Steps
        steps={[
          { label: t('today.step.record'), isDone: stage !== 'none' && stage !== 'recording' },
          { label: t('today.step.sign'), isDone: signatures > 0 || stage === 'final' },
          { label: t('today.step.finalize'), isDone: stage === 'final' },
        ]}
      />
      {next && <Button {...next} variant="white" compact />}
    </Column>
  )
}

/** Starting is in the action card, and the recording bar leads back to a running recording. */
function useNextStep(stage: Stage, documentId: string): Action | undefined {
  const { t } = useTranslation('documents')
  const navigation = useNavigation()
  const isReadOnly = useReadOnly()
  const exportAction = useExportDocument(documentId)
  const open = (screen: 'Document' | 'Processing' | 'SigningQr') => () =>
    navigation.navigate(screen, { documentId })

  if (stage === 'none' || stage === 'recording') return undefined
  if (stage === 'unsent' || stage === 'processing')
    return { label: t('today.next.progress'), onPress: open('Processing') }
  if (stage === 'final') return exportAction
  if (isReadOnly) return { label: t('today.next.view'), onPress: open('Document') }
  if (stage === 'signed') return { label: t('today.next.review'), onPress: open('Document') }
  return { label: t('editor.showQr'), icon: QrCode, onPress: open('SigningQr') }
}

function Steps({ steps }: { steps: { label: string; isDone: boolean }[] }): ReactNode {
  const { t } = useTranslation('documents')
  const spoken = steps.map(({ label, isDone }) =>
    isDone ? t('today.stepDone', { step: label }) : label
  )
  return (
    <Column gap="sm" accessible role="img" aria-label={spoken.join(', ')}>
      <View style={styles.bars}>
        {steps.map(({ label, isDone }) => (
          <View key={label} style={[styles.bar, isDone && styles.barDone]} />
        ))}
      </View>
      <Row gap="xs">
        {steps.map(({ label, isDone }) => (
          <Row key={label} gap="xs" style={styles.step}>
            <AppText variant="label" color={isDone ? colors.accent : colors.muted}>
              {label}
            </AppText>
            {isDone && <Icon icon={Check} size={sizes.smallIcon} color={colors.accent} />}
          </Row>
        ))}
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.strip },
  done: { backgroundColor: colors.accentTint },
  bars: { flexDirection: 'row', gap: space.xs },
  step: { minWidth: '32.2%' },
  bar: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.hairline },
  barDone: { backgroundColor: colors.accent },
})
