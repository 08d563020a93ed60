import { previewInvite } from '@musarok/domain/team/routes'
import { useQuery } from '@tanstack/react-query'
import { HardHat } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useParams } from 'wouter'
import { call } from '../api/call'
import { LinkButton } from '../components/Button'
import { CardPage, SmallPrint } from '../components/CardPage'
import { QueryPage } from '../components/QueryPage'
import { StoreLinks } from '../components/StoreLinks'
import { appLink } from '../features/invite/appLink'
import { InviteCode } from '../features/invite/InviteCode'
import { useLanguage } from '../i18n/i18n'

export default function InvitePage(): ReactNode {
  const { t } = useTranslation('invite')
  const { token } = useParams<{ token: string }>()
  const moment = new Intl.DateTimeFormat(useLanguage(), { dateStyle: 'long', timeStyle: 'short' })
  const preview = useQuery({
    queryKey: ['invite', token],
    queryFn: () => call(previewInvite, { params: { token } }),
  })

  return (
    <QueryPage query={preview}>
      {({ organizationName, siteName, expiresAt }) => (
        <CardPage
          icon={HardHat}
          title={t('title', { organizationName })}
          lead={t('lead', { siteName })}
        >
          <LinkButton href={appLink(token, navigator.userAgent)}>{t('openApp')}</LinkButton>
          <h2>{t('noApp')}</h2>
          <p>{t('install')}</p>
          <StoreLinks />
          <InviteCode token={token} />
          <SmallPrint>{t('validUntil', { date: moment.format(new Date(expiresAt)) })}</SmallPrint>
        </CardPage>
      )}
    </QueryPage>
  )
}
