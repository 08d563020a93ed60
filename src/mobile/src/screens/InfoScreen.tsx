import { updateAccount } from '@musarok/domain/accounts/routes'
import LogOut from 'lucide-react-native/icons/log-out'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../components/Button'
import { Column } from '../components/layout'
import { Screen } from '../components/Screen'
import { useAccount } from '../features/session/hooks'
import { AboutSection } from '../features/accounts/components/AboutSection'
import { AccountFacts } from '../features/accounts/components/AccountFacts'
import { LanguageRow } from '../features/accounts/components/LanguageChoice'
import { NameRow } from '../features/accounts/components/NameRow'
import { OrganizationSection } from '../features/accounts/components/OrganizationSection'
import { PasswordRow } from '../features/accounts/components/PasswordRow'
import { useSignOut } from '../features/accounts/useLeaving'
import type { ScreenProps } from '../navigation/routes'

export function InfoScreen({ navigation }: ScreenProps<'Info'>): ReactNode {
  const { t } = useTranslation('accounts')
  const { name, hasPassword, membership } = useAccount()
  const signOut = useSignOut()

  return (
    <Screen title={t('info.title')}>
      <AccountFacts />
      <Column gap="none">
        <NameRow
          icon={UserRound}
          label={t('name')}
          hint={t('nameHint')}
          name={name}
          rename={(api, body) => api.call(updateAccount, { body })}
        />
        <LanguageRow />
        {hasPassword && <PasswordRow />}
      </Column>
      {membership && <OrganizationSection {...membership} />}
      <AboutSection />
      <Column gap="sm">
        <Button variant="neutral" icon={LogOut} label={t('signOut.action')} onPress={signOut} />
        <Button
          compact
          variant="plainDanger"
          label={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Column>
    </Screen>
  )
}
