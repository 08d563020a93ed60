import HardHat from 'lucide-react-native/icons/hard-hat'
import Mail from 'lucide-react-native/icons/mail'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FactStrip } from '../../../components/FactStrip'
import { useAccount } from '../../session/hooks'

/** How the user signs in, and as what. */
export function AccountFacts(): ReactNode {
  const { t } = useTranslation('accounts')
  const { email, hasPassword, membership } = useAccount()
  return (
    <FactStrip
      facts={[
        !hasPassword && { icon: MessageCircle, text: t('info.kakaoAccount') },
        !!email && { icon: Mail, text: email },
        !!membership && { icon: HardHat, text: t(`role.${membership.role}`) },
      ]}
    />
  )
}
