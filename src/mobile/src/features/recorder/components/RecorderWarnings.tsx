import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import MicOff from 'lucide-react-native/icons/mic-off'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { errorText } from '../../../i18n/errorText'
import { useSignOutReason } from '../../session/hooks'
import { useRecorderState } from '../hooks'
import { alertText } from '../pocket'
import { isNearLimit } from '../state'

export function RecorderWarnings(): ReactNode {
  const { t } = useTranslation('recorder')
  const pauseReason = useRecorderState((state) => state.pauseReason)
  const hearsNothing = useRecorderState((state) => state.hearsNothing && !state.pauseReason)
  const isSpaceLow = useRecorderState((state) => state.isSpaceLow)
  const isLate = useRecorderState(isNearLimit)
  const signOutReason = useSignOutReason()

  return (
    <>
      {pauseReason === 'call' && (
        <Notice tone="warning" icon={Phone} {...alertText('call')} message={t('call')} />
      )}
      {(pauseReason === 'callOver' || pauseReason === 'microphoneBusy') && (
        <Notice
          tone="warning"
          icon={MicOff}
          title={t('failure.microphoneBusy.title')}
          message={t('failure.microphoneBusy.message')}
        />
      )}
      {isLate && <Notice tone="warning" icon={AlarmClock} {...alertText('nearLimit')} />}
      {hearsNothing && <Notice tone="warning" icon={MicOff} {...alertText('hearsNothing')} />}
      {isSpaceLow && <Notice tone="warning" icon={HardDrive} {...alertText('spaceLow')} />}
      {signOutReason && (
        <Notice tone="warning" title={errorText(signOutReason)} message={t('signedOut')} />
      )}
    </>
  )
}
