import { useNavigation } from '@react-navigation/native'
import Mic from 'lucide-react-native/icons/mic'
import Pause from 'lucide-react-native/icons/pause'
import QrCode from 'lucide-react-native/icons/qr-code'
import Square from 'lucide-react-native/icons/square'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ButtonRow } from '../../../components/Button'
import { useRecorder, useRecorderState } from '../hooks'

export function RecorderControls(): ReactNode {
  const { t } = useTranslation('recorder')
  const navigation = useNavigation()
  const recorder = useRecorder()
  const documentId = useRecorderState((state) => state.recording?.documentId)
  const isPaused = useRecorderState((state) => state.pauseReason !== undefined)
  const isStopping = useRecorderState((state) => state.phase === 'stopping')
  const isStarting = useRecorderState((state) => state.phase === 'starting')
  const disabled = !documentId || isStarting || isStopping
  const toggle = isPaused
    ? { label: t('resume'), icon: Mic, onPress: recorder.resume }
    : { label: t('pause'), icon: Pause, onPress: recorder.pause }

  return (
    <>
      <ButtonRow>
        <Button {...toggle} variant="neutral" disabled={disabled} />
        <Button
          label={t('stop')}
          icon={Square}
          variant="danger"
          disabled={isStarting}
          busy={isStopping}
          onPress={recorder.finish}
        />
      </ButtonRow>
      <Button
        label={t('showQr')}
        icon={QrCode}
        variant="secondary"
        disabled={disabled}
        onPress={() => documentId && navigation.navigate('SigningQr', { documentId })}
      />
    </>
  )
}
