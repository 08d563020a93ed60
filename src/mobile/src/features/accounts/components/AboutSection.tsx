import FileText from 'lucide-react-native/icons/file-text'
import Info from 'lucide-react-native/icons/info'
import Mail from 'lucide-react-native/icons/mail'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { toastError } from '../../../components/feedback'
import { ListRow } from '../../../components/ListRow'
import { Section } from '../../../components/Section'
import { useDevice } from '../../../device/context'
import { useServiceInfo } from '../api'
import { useOpenPage } from '../useOpenPage'

export function AboutSection(): ReactNode {
  const { t } = useTranslation('accounts')
  const { appVersion, links } = useDevice()
  const openPage = useOpenPage()
  const contact = useServiceInfo().data?.operator.email
  return (
    <Section title={t('info.about')}>
      {!!contact && (
        <ListRow
          icon={Mail}
          title={t('info.contact')}
          subtitle={contact}
          onPress={() => void links.open(`mailto:${contact}`).catch(toastError)}
        />
      )}
      <ListRow icon={FileText} role="link" title={t('terms')} onPress={() => openPage('terms')} />
      <ListRow
        icon={ShieldCheck}
        role="link"
        title={t('privacy')}
        onPress={() => openPage('privacy')}
      />
      <ListRow icon={Info} title={t('info.version')} value={appVersion} />
    </Section>
  )
}
