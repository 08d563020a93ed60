import { zodResolver } from '@hookform/resolvers/zod'
import { deletionFormSchema, type DeletionConfirmation } from '@musarok/domain/accounts/deletion'
import { deleteAccount, signOut } from '@musarok/domain/accounts/routes'
import { useMutation } from '@tanstack/react-query'
import { Building2, CreditCard, Download, FileText, UserRoundX } from 'lucide-react'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { call } from '../../api/call'
import { Button } from '../../components/Button'
import { CardPage } from '../../components/CardPage'
import { TextField } from '../../components/Fields'
import { ErrorNotice, Notice } from '../../components/Notice'
import { FullExport } from '../exports/FullExport'
import type { DeletionSession } from './DeletionSignIn'
import { HandOver } from './HandOver'

interface Props {
  session: DeletionSession
  onChange(next: DeletionSession | 'signedOut' | 'deleted'): void
}

export function DeletionConfirm({ session, onChange }: Props): ReactNode {
  const { t } = useTranslation('accounts')
  const { token, account, password = '' } = session
  const { membership } = account
  const isSupervisor = membership?.role === 'supervisor'
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deletionFormSchema(account)),
    defaultValues: { organizationName: '', password },
  })
  const deletion = useMutation({
    mutationFn: (body: DeletionConfirmation) => call(deleteAccount, { token, body }),
    onSuccess: () => onChange('deleted'),
  })
  const leaving = useMutation({
    mutationFn: () => call(signOut, { token }),
    onSettled: () => onChange('signedOut'),
  })

  return (
    <CardPage
      icon={UserRoundX}
      tone="danger"
      title={t('deletion.question', { name: account.name })}
      lead={t('deletion.final')}
    >
      {membership?.role === 'manager' && (
        <Notice icon={FileText} title={t('deletion.documents')}>
          {t('deletion.documentsDetail')}
        </Notice>
      )}
      {isSupervisor && (
        <>
          <h2>{t('deletion.keepRecords')}</h2>
          <Notice icon={Download} title={t('deletion.export')}>
            {t('deletion.exportDetail')}
          </Notice>
          <FullExport token={token} />
          <HandOver token={token} onHandedOver={(account) => onChange({ ...session, account })} />
          <h2>{t('deletion.whatHappens')}</h2>
          <Notice tone="danger" icon={Building2} title={t('deletion.organization')}>
            {t('deletion.organizationDetail')}
          </Notice>
          <Notice tone="warning" icon={CreditCard} title={t('deletion.store')}>
            {t('deletion.storeDetail')}
          </Notice>
        </>
      )}
      <form noValidate onSubmit={handleSubmit((body) => deletion.mutate(body))}>
        {isSupervisor && (
          <TextField
            control={control}
            name="organizationName"
            label={t('deletion.organizationName')}
            hint={t('deletion.typeName', { organization: membership.organization.name })}
          />
        )}
        <ErrorNotice error={deletion.error} />
        <Button type="submit" variant="danger" busy={deletion.isPending}>
          {t(isSupervisor ? 'deletion.withOrganization' : 'deletion.action')}
        </Button>
      </form>
      <Button variant="neutral" busy={leaving.isPending} onClick={() => leaving.mutate()}>
        {t('deletion.keep')}
      </Button>
    </CardPage>
  )
}
