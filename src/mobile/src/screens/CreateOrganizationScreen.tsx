import { zodResolver } from '@hookform/resolvers/zod'
import { inviteTokenIn } from '@musarok/domain/accounts/links'
import { LIMITS, TRIAL_DAYS } from '@musarok/domain/limits'
import { createOrganization } from '@musarok/domain/organizations/routes'
import Gift from 'lucide-react-native/icons/gift'
import UserRound from 'lucide-react-native/icons/user-round'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Wordmark } from '../components/Brand'
import { Button } from '../components/Button'
import { toastError } from '../components/feedback'
import { FormTextField } from '../components/FormTextField'
import { IconButton } from '../components/IconButton'
import { Column } from '../components/layout'
import { Notice } from '../components/Notice'
import { Screen } from '../components/Screen'
import { Segmented } from '../components/Segmented'
import { useDevice } from '../device/context'
import { useAccountChange } from '../features/accounts/api'
import { InviteField } from '../features/accounts/components/InviteField'
import { useOpenedLinks } from '../features/accounts/useOpenedLinks'
import { useJoin, usePendingInvite } from '../features/accounts/usePendingInvite'
import { useAccount } from '../features/session/hooks'
import type { ScreenProps } from '../navigation/routes'

const EMPTY = { name: '', siteName: '' }
const resolver = zodResolver(createOrganization.body.omit({ id: true }))

export function CreateOrganizationScreen({
  navigation,
}: ScreenProps<'CreateOrganization'>): ReactNode {
  const { t } = useTranslation('accounts')
  const { name } = useAccount()
  const device = useDevice()
  const invite = usePendingInvite()
  const [way, setWay] = useState<'create' | 'join'>(invite.token ? 'join' : 'create')
  // One id for every try, so that a repeat after a lost answer founds nothing twice.
  const [id] = useState(() => device.randomId())
  const { control, handleSubmit, setFocus } = useForm({ resolver, defaultValues: EMPTY })
  const join = useJoin(invite)
  const create = useAccountChange((api, names: typeof EMPTY) =>
    api.call(createOrganization, { body: { id, ...names } })
  )
  const submit = handleSubmit((names) => create.mutate(names, { onError: toastError }))

  useOpenedLinks((link) => {
    if (!inviteTokenIn(link)) return
    invite.set(link)
    setWay('join')
  })

  return (
    <Screen
      leading={<Wordmark />}
      trailing={
        <IconButton
          icon={UserRound}
          label={t('info.title')}
          onPress={() => navigation.navigate('Info')}
        />
      }
      actions={
        way === 'create' ? (
          <Button label={t('start.create.action')} busy={create.isPending} onPress={submit} />
        ) : (
          <Button
            label={t('invite.accept')}
            busy={join.isPending}
            onPress={() => join.mutate(invite.token)}
          />
        )
      }
    >
      <Column gap="xs">
        <AppText variant="title" role="heading">
          {t('start.welcome', { name })}
        </AppText>
        <AppText variant="muted">{t('start.intro')}</AppText>
      </Column>
      <Segmented
        label={t('start.way')}
        options={[
          { value: 'create', label: t('start.create.way') },
          { value: 'join', label: t('start.joinWay') },
        ]}
        value={way}
        onChange={(chosen: typeof way) => setWay(chosen)}
      />
      {way === 'create' ? (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('organization.name')}
            hint={t('organization.nameHint')}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('siteName')}
          />
          <FormTextField
            control={control}
            name="siteName"
            label={t('start.create.site')}
            hint={t('start.create.siteHint')}
            onSubmitEditing={submit}
          />
          <Notice
            tone="accent"
            icon={Gift}
            title={t('start.create.trial', { days: TRIAL_DAYS })}
            message={t('start.create.trialDetail', { seats: LIMITS.trialSeats })}
          />
        </>
      ) : (
        <InviteField invite={invite} error={join.variables === invite.token && join.error} />
      )}
    </Screen>
  )
}
