import { localDate } from '@musarok/domain/calendar'
import type { SubscriptionStatus } from '@musarok/domain/subscription/status'
import type { Subscription } from '@musarok/domain/subscription/subscription'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Badge } from '../../../components/Badge'
import { Card, Row } from '../../../components/layout'
import { ProgressBar } from '../../../components/ProgressBar'
import { colors, type Tone } from '../../../components/theme'
import { useFormat, useMembership } from '../../session/hooks'
import { useTrialDaysLeft } from '../useTrialDaysLeft'

const TONES: Record<SubscriptionStatus, Tone> = {
  trial: 'accent',
  active: 'accent',
  grace: 'warning',
  expired: 'warning',
}

export function PlanCard({ subscription }: { subscription: Subscription }): ReactNode {
  const { t } = useTranslation('subscription')
  const format = useFormat()
  const { timeZone } = useMembership().organization
  const daysLeft = useTrialDaysLeft()
  const { subStatus, seatsUsed: used, seatsPaid, seatsPending, nextBillingAt } = subscription
  const usage = t('seatsUsed', { used, count: seatsPaid })
  const date = localDate(nextBillingAt ?? subscription.accessEndsAt, timeZone)

  return (
    <Card>
      <Row spread>
        <Badge tone={TONES[subStatus]} label={t(`status.${subStatus}`)} />
        {subStatus === 'trial' && (
          <AppText variant="strong" color={colors.accent}>
            {t('daysLeft', { count: daysLeft })}
          </AppText>
        )}
      </Row>
      <AppText variant="heading">{usage}</AppText>
      <ProgressBar
        label={usage}
        fraction={used / seatsPaid}
        tone={used > seatsPaid ? 'warning' : 'accent'}
      />
      {seatsPending !== null && (
        <AppText variant="strong" color={colors.warning}>
          {t('seatsPending', { seats: seatsPending })}
        </AppText>
      )}
      <Row spread>
        <AppText variant="muted" style={styles.wraps}>
          {t(nextBillingAt ? 'nextBilling' : `until.${subStatus}`)}
        </AppText>
        <AppText style={styles.wraps}>{format.date(date)}</AppText>
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({ wraps: { flexShrink: 1 } })
