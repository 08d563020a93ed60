import HardDrive from 'lucide-react-native/icons/hard-drive'
import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../../components/Button'
import { EmptyState } from '../../../components/EmptyState'
import { toastError } from '../../../components/feedback'
import { Screen } from '../../../components/Screen'
import { useDevice } from '../../../device/context'
import { useRecorder } from '../hooks'
import type { RecordingPlan, StartFailure } from '../state'

interface Props {
  plan: RecordingPlan
  failure: StartFailure
}

export function StartFailed({ plan, failure }: Props): ReactNode {
  const { t } = useTranslation(['recorder', 'common'])
  const { permissions } = useDevice()
  const recorder = useRecorder()
  const isDenied = failure === 'denied'

  const actions = (
    <>
      {isDenied && (
        <Button
          label={t('common:openSettings')}
          onPress={() => permissions.openSettings().catch(toastError)}
        />
      )}
      <Button
        label={t('common:retry')}
        variant={isDenied ? 'neutral' : 'primary'}
        onPress={() => recorder.start(plan)}
      />
    </>
  )
  return (
    <Screen title={t(`title.${plan.type}`)} offline={false} actions={actions}>
      <EmptyState
        icon={failure === 'noSpace' ? HardDrive : MicOff}
        tone="warning"
        title={t(`failure.${failure}.title`)}
        message={t(`failure.${failure}.message`)}
      />
    </Screen>
  )
}
