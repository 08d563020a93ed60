import { LIMITS } from '@musarok/domain/limits'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Badge } from '../../../components/Badge'
import { Column } from '../../../components/layout'
import { colors } from '../../../components/theme'
import { timerText } from '../../../i18n/format'
import { useRecorderState } from '../hooks'
import { isNearLimit, secondsLeft } from '../state'
import { LevelMeter } from './LevelMeter'
import { useStatus } from './useStatus'

export function RecorderFace(): ReactNode {
  const { t } = useTranslation('recorder')
  const status = useStatus()
  const left = useRecorderState(secondsLeft)
  const isLate = useRecorderState(isNearLimit)

  return (
    <Column centered gap="xs">
      <Badge {...status} />
      <AppText variant="timer" role="timer" tabular>
        {timerText(LIMITS.recordingMaxSeconds - left)}
      </AppText>
      <AppText variant="heading" tabular color={isLate ? colors.warning : colors.muted}>
        {t('left', { time: timerText(left) })}
      </AppText>
      <LevelMeter />
    </Column>
  )
}
