import { seatLimit } from '@musarok/domain/subscription/seats'
import { useNavigation } from '@react-navigation/native'
import Gift from 'lucide-react-native/icons/gift'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '../../../components/Chip'
import { Row } from '../../../components/layout'
import { Notice } from '../../../components/Notice'
import { useMembership } from '../../session/hooks'
import { SeatExcess } from '../../team/components/SeatExcess'
import { useSubscription } from '../api'
import { useTrialDaysLeft } from '../useTrialDaysLeft'

const TRIAL_WARNING_DAYS = 2

/** Says on Home what will soon stop the work. Managers hear only of what is close. */
export function SubscriptionNotice(): ReactNode {
  const { t } = useTranslation('subscription', { keyPrefix: 'home' })
  const navigation = useNavigation()
  const { role, organization } = useMembership()
  const seats = useSubscription().data
  const count = useTrialDaysLeft()
  const { subStatus } = organization
  const isSupervisor = role === 'supervisor'
  const onPress = () => navigation.navigate('Subscription')

  if (isSupervisor && subStatus === 'active' && seats && seats.seatsUsed > seatLimit(seats))
    return <SeatExcess used={seats.seatsUsed} seats={seatLimit(seats)} />
  if (subStatus !== 'trial' && subStatus !== 'grace') return null

  const title = subStatus === 'trial' ? t('trial', { count }) : t('grace')
  if (subStatus === 'trial' && count > TRIAL_WARNING_DAYS) {
    return (
      isSupervisor && (
        <Row>
          <Chip icon={Gift} label={title} onPress={onPress} />
        </Row>
      )
    )
  }
  return (
    <Notice
      tone="warning"
      title={title}
      message={t(isSupervisor ? `${subStatus}Advice` : 'tellSupervisor')}
      action={isSupervisor ? { label: t('open'), onPress } : undefined}
    />
  )
}
