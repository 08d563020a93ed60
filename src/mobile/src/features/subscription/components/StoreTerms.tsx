import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Store from 'lucide-react-native/icons/store'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { toastError } from '../../../components/feedback'
import { Column } from '../../../components/layout'
import { ListRow } from '../../../components/ListRow'
import { useDevice } from '../../../device/context'
import { LegalLinks } from '../../accounts/components/LegalLinks'
import { ANNOUNCE } from '../announce'
import { usePurchases } from '../usePurchases'

const STORE_SETTINGS_URL = 'https://apps.apple.com/account/subscriptions'

/** What a store asks of every screen that sells: Restore, a way to cancel, and the terms. */
export function StoreTerms({ isSubscribed }: { isSubscribed: boolean }): ReactNode {
  const { t } = useTranslation('subscription', { keyPrefix: 'store' })
  const { links } = useDevice()
  const restore = usePurchases()
  return (
    <>
      <Column gap="none">
        <ListRow
          icon={RotateCcw}
          title={t('restore')}
          subtitle={t('restoreHint')}
          disabled={restore.isPending}
          onPress={() => restore.mutate((purchases) => purchases.restore(), ANNOUNCE)}
        />
        {isSubscribed && (
          <ListRow
            role="link"
            icon={Store}
            title={t('manage')}
            subtitle={t('manageHint')}
            onPress={() => links.open(STORE_SETTINGS_URL).catch(toastError)}
          />
        )}
      </Column>
      <AppText variant="caption">{t('terms')}</AppText>
      <LegalLinks />
    </>
  )
}
