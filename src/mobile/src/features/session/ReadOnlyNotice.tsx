import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/Notice'
import { errorText } from '../../i18n/errorText'
import { useMembership, useReadOnly } from './hooks'

/** Shows nothing while the subscription holds. */
export function ReadOnlyNotice(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const canSubscribe = useMembership().role === 'supervisor'
  if (!useReadOnly()) return null

  const reason = errorText('subscription_expired')
  const subscribe = {
    label: t('readOnly.subscribe'),
    onPress: () => navigation.navigate('Subscription'),
  }
  return (
    <Notice
      tone="warning"
      icon={Lock}
      title={t('readOnly.title')}
      message={canSubscribe ? reason : `${reason} ${t('readOnly.askSupervisor')}`}
      action={canSubscribe ? subscribe : undefined}
    />
  )
}
