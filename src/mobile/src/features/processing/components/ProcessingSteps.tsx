import type { Processing } from '@musarok/domain/recordings/recording'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Check from 'lucide-react-native/icons/check'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import FilePenLine from 'lucide-react-native/icons/file-pen-line'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Column } from '../../../components/layout'
import { ListRow } from '../../../components/ListRow'
import { ProgressBar } from '../../../components/ProgressBar'
import { factLine } from '../../../i18n/format'
import { useUploadStatus } from '../../outbox/hooks'
import { useFormat } from '../../session/hooks'

const STEPS = [
  { name: 'send', icon: CloudUpload },
  { name: 'transcribe', icon: AudioLines },
  { name: 'write', icon: FilePenLine },
] as const

const STEP_OF_STAGE = { receiving: 0, queued: 1, preparingModel: 1, transcribing: 1, writing: 2 }

/** An estimate should not look exact. */
function roundedUp(seconds: number): number {
  const unit = seconds < 60 ? 5 : 60
  return Math.ceil(seconds / unit) * unit
}

interface Props {
  documentId: string
  processing: Processing
}

export function ProcessingSteps({ documentId, processing }: Props): ReactNode {
  const { t } = useTranslation('processing')
  const format = useFormat()
  const upload = useUploadStatus(documentId)
  const { stage, queuePosition, secondsLeft } = processing
  const current = STEP_OF_STAGE[stage]
  const fraction = stage === 'receiving' ? upload.progress : (processing.progress ?? undefined)

  function activity(): string {
    if (stage === 'queued') return t('queued', { position: queuePosition })
    if (stage !== 'receiving') return t(stage)
    if (upload.isRecording) return t('stillRecording')
    if (!upload.hasAudio) return t('otherPhone')
    return t(upload.phase === 'sending' ? 'sending' : 'waiting')
  }

  const detail = factLine(
    activity(),
    !!fraction && !upload.isRecording && `${Math.floor(100 * fraction)}%`,
    !!secondsLeft && t('timeLeft', { time: format.duration(roundedUp(secondsLeft)) })
  )

  return (
    <Column gap="none">
      {STEPS.map(({ name, icon }, step) => {
        const title = t(`steps.${name}`)
        if (step > current) return <ListRow key={name} title={title} icon={icon} fullTitle />
        if (step < current)
          return (
            <ListRow
              key={name}
              title={title}
              icon={Check}
              tone="accent"
              subtitle={t('done')}
              fullTitle
            />
          )
        return (
          <ListRow key={name} title={title} icon={icon} tone="accent" subtitle={detail} fullTitle>
            <ProgressBar label={title} fraction={fraction} />
          </ListRow>
        )
      })}
    </Column>
  )
}
