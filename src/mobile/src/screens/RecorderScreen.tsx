import Megaphone from 'lucide-react-native/icons/megaphone'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { confirm } from '../components/feedback'
import { IconButton } from '../components/IconButton'
import { Notice } from '../components/Notice'
import { Screen } from '../components/Screen'
import { BatteryHint } from '../features/recorder/components/BatteryHint'
import { RecorderControls } from '../features/recorder/components/RecorderControls'
import { RecorderFace } from '../features/recorder/components/RecorderFace'
import { RecorderWarnings } from '../features/recorder/components/RecorderWarnings'
import { SpokenLanguage } from '../features/recorder/components/SpokenLanguage'
import { StartFailed } from '../features/recorder/components/StartFailed'
import { useRecorder, useRecorderState } from '../features/recorder/hooks'

export function RecorderScreen(): ReactNode {
  const { t } = useTranslation('recorder')
  const recorder = useRecorder()
  const plan = useRecorderState((state) => state.plan)
  const failure = useRecorderState((state) => state.startFailure)
  if (plan && failure) return <StartFailed plan={plan} failure={failure} />

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      destructive: true,
    })
    if (agreed) await recorder.discard()
  }

  return (
    <Screen
      title={plan && t(`title.${plan.type}`)}
      trailing={<IconButton icon={Trash} label={t('discard.action')} onPress={discard} />}
      offline={t('offline')}
      actions={<RecorderControls />}
    >
      <RecorderFace />
      <RecorderWarnings />
      <Notice icon={Megaphone} message={t('tellTheCrew')} />
      <BatteryHint />
      <SpokenLanguage value={plan?.language} onChange={recorder.setLanguage} />
    </Screen>
  )
}
