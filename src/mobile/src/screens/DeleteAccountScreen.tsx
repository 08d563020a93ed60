import { zodResolver } from '@hookform/resolvers/zod'
import { deletionFormSchema } from '@musarok/domain/accounts/deletion'
import Building2 from 'lucide-react-native/icons/building-2'
import CreditCard from 'lucide-react-native/icons/credit-card'
import FileText from 'lucide-react-native/icons/file-text'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../components/Button'
import { confirm } from '../components/feedback'
import { FormTextField } from '../components/FormTextField'
import { ListRow } from '../components/ListRow'
import { Notice } from '../components/Notice'
import { Screen } from '../components/Screen'
import { Section } from '../components/Section'
import { AccountFacts } from '../features/accounts/components/AccountFacts'
import { HandOverRow } from '../features/accounts/components/HandOverRow'
import { refusalAt } from '../features/accounts/refusalAt'
import { useDeleteAccount, useUnsentCount } from '../features/accounts/useLeaving'
import { FullExportRow } from '../features/exports/archives/FullExportRow'
import { useAccount } from '../features/session/hooks'

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('accounts')
  const account = useAccount()
  const { hasPassword, membership } = account
  const organization = membership?.role === 'supervisor' ? membership.organization.name : undefined
  const count = useUnsentCount()
  const deletion = useDeleteAccount()
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(deletionFormSchema(account)),
    defaultValues: { organizationName: '', password: '' },
  })
  const action = t(organization ? 'deletion.withOrganization' : 'deletion.action')

  const submit = handleSubmit(async (confirmation) => {
    const agreed = await confirm({
      title: t(organization ? 'deletion.questionWithOrganization' : 'deletion.question'),
      message: t('deletion.final'),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    })
    if (agreed) deletion.mutate(confirmation, refusalAt(setError, 'password', 'wrong_password'))
  })

  return (
    <Screen
      title={t('deletion.title')}
      actions={
        <Button variant="danger" label={action} busy={deletion.isPending} onPress={submit} />
      }
    >
      <AccountFacts />
      {count > 0 && <Notice tone="warning" message={t('deletion.unsent', { count })} />}
      {!!organization && (
        <Section title={t('deletion.keepRecords')}>
          <FullExportRow />
          <HandOverRow subtitle={t('deletion.handOver')} />
        </Section>
      )}

      <Section title={t('deletion.whatHappens')}>
        <ListRow
          icon={UserRoundX}
          tone="danger"
          title={t('deletion.account')}
          subtitle={t('deletion.accountDetail')}
        />
        {membership?.role === 'manager' && (
          <ListRow
            icon={FileText}
            title={t('deletion.documents')}
            subtitle={t('deletion.documentsDetail')}
          />
        )}
        {!!organization && (
          <>
            <ListRow
              icon={Building2}
              tone="danger"
              fullTitle
              title={t('deletion.organization')}
              subtitle={t('deletion.organizationDetail')}
            />
            <ListRow
              icon={CreditCard}
              tone="warning"
              fullTitle
              title={t('deletion.store')}
              subtitle={t('deletion.storeDetail')}
            />
          </>
        )}
      </Section>

      {!!organization && (
        <FormTextField
          control={control}
          name="organizationName"
          label={t('organization.name')}
          hint={t('deletion.typeName', { organization })}
          autoCorrect={false}
        />
      )}
      {hasPassword && (
        <FormTextField
          control={control}
          name="password"
          kind="password"
          label={t('password.label')}
        />
      )}
    </Screen>
  )
}
