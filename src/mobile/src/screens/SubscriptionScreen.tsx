import { LIMITS } from '@musarok/domain/limits'
import { seatLimit } from '@musarok/domain/subscription/seats'
import { seatChoice, suggestedSeats } from '@musarok/domain/subscription/subscription'
import { useQueryClient } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Button } from '../components/Button'
import { Notice } from '../components/Notice'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { Section } from '../components/Section'
import { useOnline } from '../device/useOnline'
import { useSessionActions } from '../features/session/hooks'
import { ANNOUNCE } from '../features/subscription/announce'
import { usePrice, useSubscription } from '../features/subscription/api'
import { OperatorContact } from '../features/subscription/components/OperatorContact'
import { PlanCard } from '../features/subscription/components/PlanCard'
import { SeatPicker } from '../features/subscription/components/SeatPicker'
import { StoreTerms } from '../features/subscription/components/StoreTerms'
import { usePurchases } from '../features/subscription/usePurchases'
import { SeatExcess } from '../features/team/components/SeatExcess'

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation('subscription')
  const queryClient = useQueryClient()
  const { refreshAccount } = useSessionActions()
  const isOnline = useOnline()
  const query = useSubscription()
  const purchase = usePurchases()
  const [chosen, setChosen] = useState<number>()
  const seats = chosen ?? (query.data ? suggestedSeats(query.data) : LIMITS.minSeats)
  const price = usePrice(seats).data
  // Not judged by the chosen count, or one missing product would take the picker away.
  const hasStore = usePrice(LIMITS.minSeats).data?.outcome !== 'unavailable'
  const choice = hasStore && query.data && !query.data.isInvoiced && seatChoice(query.data, seats)
  const canBuy =
    isOnline && price?.outcome === 'priced' && choice !== 'tooFew' && choice !== 'current'

  const buy = choice && (
    <Button
      label={t(query.data?.subStatus === 'active' ? 'change' : 'subscribe')}
      disabled={!canBuy}
      busy={purchase.isPending}
      onPress={() => purchase.mutate((purchases) => purchases.buy(seats), ANNOUNCE)}
    />
  )
  return (
    <Screen
      title={t('title')}
      offline={t('offline')}
      actions={buy}
      onRefresh={() => Promise.all([refreshAccount(), queryClient.invalidateQueries()])}
    >
      <QueryState query={query}>
        {(subscription) => {
          const { subStatus, seatsUsed, isInvoiced } = subscription
          const limit = choice === 'tooFew' ? seats : seatLimit(subscription)
          return (
            <>
              <PlanCard subscription={subscription} />
              {(subStatus === 'grace' || subStatus === 'expired') && (
                <Notice tone="warning" message={t(`warning.${subStatus}`)} />
              )}
              {choice && (
                <Section title={t('picker.title')} detail={t('picker.includesYou')} gap="md">
                  <SeatPicker seats={seats} price={price} onChange={setChosen} />
                  {choice !== 'tooFew' && (
                    <AppText variant="muted" align="center">
                      {t(`choice.${choice}`)}
                    </AppText>
                  )}
                </Section>
              )}
              {seatsUsed > limit && <SeatExcess used={seatsUsed} seats={limit} />}
              {choice ? (
                <StoreTerms isSubscribed={subStatus === 'active' || subStatus === 'grace'} />
              ) : (
                <OperatorContact reason={isInvoiced ? 'invoiced' : 'unavailable'} />
              )}
            </>
          )
        }}
      </QueryState>
    </Screen>
  )
}
