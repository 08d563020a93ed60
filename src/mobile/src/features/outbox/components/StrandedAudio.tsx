import { useRoute } from '@react-navigation/native'
import { useEffect, useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { toastError } from '../../../components/feedback'
import { Notice } from '../../../components/Notice'
import { Pinned } from '../../../components/Screen'
import { useDevice } from '../../../device/context'
import { useSignOutReason } from '../../session/hooks'
import { shareFiles } from '../share'
import { noteShutOut, strandedRecordings } from '../stranded'

/** On Sign-in, lets a manager who was replaced hand over a meeting that was never sent. */
export function StrandedAudio(): ReactNode {
  const { t } = useTranslation('outbox')
  const device = useDevice()
  const isSignIn = useRoute().name === 'SignIn'
  const wasShutOut = useSignOutReason() !== undefined
  const recordings = useMemo(() => strandedRecordings(device, wasShutOut), [device, wasShutOut])

  useEffect(() => {
    if (wasShutOut) noteShutOut(device)
  }, [device, wasShutOut])

  if (!isSignIn || recordings.length === 0) return null
  return (
    <Pinned>
      <Notice
        tone="warning"
        title={t('stranded', { count: recordings.length })}
        action={{
          label: t('shareAudio'),
          onPress: () => shareFiles(device, recordings).catch(toastError),
        }}
      />
    </Pinned>
  )
}
