import type { Mailing } from '@musarok/domain/reports/report'
import { useNavigation } from '@react-navigation/native'
import MailWarning from 'lucide-react-native/icons/mail-warning'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'

/** Shows nothing once every mail has gone. */
export function MailingNotice({ waiting, undelivered }: Mailing): ReactNode {
  const { t } = useTranslation('reports')
  const navigation = useNavigation()
  if (waiting + undelivered === 0) return null
  return (
    <Notice
      tone="warning"
      icon={MailWarning}
      title={t('mailing.unsent', { count: waiting + undelivered })}
      message={t(undelivered > 0 ? 'mailing.undelivered' : 'mailing.waiting')}
      action={{ label: t('mailing.open'), onPress: () => navigation.navigate('Recipients') }}
    />
  )
}
