import { withdrawInvite } from '@musarok/domain/team/routes'
import { hasSeatForInvite, type Invite } from '@musarok/domain/team/team'
import { useNavigation } from '@react-navigation/native'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { confirm, toastError } from '../../../components/feedback'
import { Card } from '../../../components/layout'
import { Notice } from '../../../components/Notice'
import { Sheet } from '../../../components/Sheet'
import { colors } from '../../../components/theme'
import { useAfterClose } from '../../../components/useAfterClose'
import { useDevice } from '../../../device/context'
import { useFormat, useMembership } from '../../session/hooks'
import { useTeamChange } from '../api'
import type { SiteSheetProps } from '../useSiteSheets'
import { replacementWarning } from '../warnings'

export function InviteSheet({
  team,
  site,
  sheets,
  invite,
}: SiteSheetProps & { invite: Invite }): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invite' })
  const navigation = useNavigation()
  const { sharing } = useDevice()
  const { organization } = useMembership()
  const { closeThen, onGone } = useAfterClose(sheets.close)
  const withdraw = useTeamChange((api, id: string) => api.call(withdrawInvite, { params: { id } }))
  const warning = replacementWarning(team, site)
  const date = useFormat().dateTime(invite.expiresAt)
  const message = t('message', { organization: organization.name, site: site.name })

  async function askToWithdraw(): Promise<void> {
    const agreed = await confirm({
      title: t('withdrawQuestion'),
      message: t('withdrawConsequence'),
      confirmLabel: t('withdraw'),
      cancelLabel: t('keep'),
      destructive: true,
    })
    if (agreed) closeThen(() => withdraw.mutate(invite.id))
  }

  const share = () => sharing.text(`${message}\n${invite.url}`).catch(toastError)
  const addSeats = () => closeThen(() => navigation.navigate('Subscription'))
  return (
    <Sheet
      visible={sheets.current === 'invite'}
      title={t('title', { site: site.name })}
      onClose={sheets.close}
      onGone={onGone}
      actions={<Button icon={Share2} label={t('send')} onPress={share} />}
    >
      <AppText variant="muted">{t('hint', { date })}</AppText>
      <Card>
        <AppText selectable variant="muted" color={colors.accent}>
          {invite.url}
        </AppText>
      </Card>
      {!!warning && <Notice message={warning} />}
      {!hasSeatForInvite(team, site) && (
        <Notice
          tone="warning"
          title={t('noSeat')}
          message={t('noSeatAdvice')}
          action={{ label: t('addSeats'), onPress: addSeats }}
        />
      )}
      <Button compact variant="plainDanger" label={t('withdraw')} onPress={askToWithdraw} />
    </Sheet>
  )
}
