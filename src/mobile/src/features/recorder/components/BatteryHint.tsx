import { useQuery } from '@tanstack/react-query'
import BatteryWarning from 'lucide-react-native/icons/battery-warning'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { toastError } from '../../../components/feedback'
import { Notice } from '../../../components/Notice'
import { useDevice } from '../../../device/context'

const DISMISSED_KEY = 'recorder.batteryHintDismissed'

export function BatteryHint(): ReactNode {
  const { t } = useTranslation(['recorder', 'common'])
  const { permissions, storage } = useDevice()
  const [isDismissed, setDismissed] = useState(() => storage.get(DISMISSED_KEY) !== undefined)
  const { data: isRestricted } = useQuery({
    queryKey: ['batteryRestricted'],
    queryFn: () => permissions.isBatteryRestricted(),
    refetchOnWindowFocus: 'always',
    networkMode: 'always',
    meta: { persist: false },
  })
  if (!isRestricted || isDismissed) return null

  function dismiss(): void {
    setDismissed(true)
    storage.set(DISMISSED_KEY, 'yes')
  }

  return (
    <Notice
      icon={BatteryWarning}
      title={t('battery.title')}
      message={t('battery.message')}
      action={{
        label: t('common:openSettings'),
        onPress: () => permissions.openBatterySettings().catch(toastError),
      }}
      secondAction={{ label: t('battery.dismiss'), onPress: dismiss }}
    />
  )
}
