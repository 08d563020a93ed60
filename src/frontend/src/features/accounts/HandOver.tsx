import type { Account } from '@musarok/domain/accounts/account'
import { handOverRole, listSuccessors } from '@musarok/domain/organizations/routes'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { call } from '../../api/call'
import { Button } from '../../components/Button'
import { SmallPrint } from '../../components/CardPage'
import { Choice } from '../../components/Fields'
import { ErrorNotice } from '../../components/Notice'

interface Props {
  token: string
  onHandedOver(account: Account): void
}

/** Shows nothing to a supervisor who has no managers. */
export function HandOver({ token, onHandedOver }: Props): ReactNode {
  const { t } = useTranslation('accounts')
  const { data: managers, error } = useQuery({
    queryKey: ['successors', token],
    queryFn: () => call(listSuccessors, { token }),
  })
  const handOver = useMutation({
    mutationFn: (form: FormData) =>
      call(handOverRole, { token, body: { userId: String(form.get('userId')) } }),
    onSuccess: onHandedOver,
  })

  if (!managers?.length) return <ErrorNotice error={error} />
  return (
    <form action={handOver.mutate}>
      <SmallPrint>{t('handOver.explanation')}</SmallPrint>
      <div role="radiogroup" aria-label={t('handOver.who')}>
        {managers.map(({ id, name, siteNames }) => (
          <Choice key={id} type="radio" name="userId" value={id} required>
            {[name, ...siteNames].join(' · ')}
          </Choice>
        ))}
      </div>
      <ErrorNotice error={handOver.error} />
      <Button type="submit" variant="secondary" busy={handOver.isPending}>
        {t('handOver.action')}
      </Button>
    </form>
  )
}
