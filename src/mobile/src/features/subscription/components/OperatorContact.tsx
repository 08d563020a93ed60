import Mail from 'lucide-react-native/icons/mail'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { toastError } from '../../../components/feedback'
import { Column } from '../../../components/layout'
import { ListRow } from '../../../components/ListRow'
import { Notice } from '../../../components/Notice'
import { useDevice } from '../../../device/context'
import { useServiceInfo } from '../../accounts/api'
import { useMembership } from '../../session/hooks'

/** Stands in the seat picker's place where the app cannot sell. */
export function OperatorContact({ reason }: { reason: 'unavailable' | 'invoiced' }): ReactNode {
  const { t } = useTranslation('subscription', { keyPrefix: 'operator' })
  const { links } = useDevice()
  const { organization } = useMembership()
  const { email, phone } = useServiceInfo().data?.operator ?? {}
  const open = (url: string) => () => links.open(url).catch(toastError)
  const subject = encodeURIComponent(t('subject', { organization: organization.name }))

  return (
    <Column gap="none">
      <Notice title={t(`${reason}.title`)} message={t(`${reason}.message`)} />
      {!!email && (
        <ListRow
          icon={Mail}
          title={t('write')}
          subtitle={email}
          onPress={open(`mailto:${email}?subject=${subject}`)}
        />
      )}
      {!!phone && (
        <ListRow
          icon={Phone}
          title={t('call')}
          subtitle={phone}
          onPress={open(`tel:${phone.replace(/[^+\d]/g, '')}`)}
        />
      )}
    </Column>
  )
}
