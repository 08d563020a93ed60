import type { Membership } from '@musarok/domain/accounts/account'
import { updateOrganization } from '@musarok/domain/organizations/routes'
import { OFFERED_TIME_ZONES } from '@musarok/domain/organizations/timeZones'
import Building2 from 'lucide-react-native/icons/building-2'
import Globe from 'lucide-react-native/icons/globe'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { toastError } from '../../../components/feedback'
import { ListRow } from '../../../components/ListRow'
import { OptionSheet } from '../../../components/OptionSheet'
import { Section } from '../../../components/Section'
import { useLanguage } from '../../../i18n/i18n'
import { FullExportRow } from '../../exports/archives/FullExportRow'
import { useReadOnly } from '../../session/hooks'
import { useAccountChange } from '../api'
import { HandOverRow } from './HandOverRow'
import { NameRow } from './NameRow'

/** A manager reads what the supervisor can change. */
export function OrganizationSection({ role, organization }: Membership): ReactNode {
  const { t } = useTranslation('accounts')
  const language = useLanguage()
  const readOnly = useReadOnly() || role !== 'supervisor'
  const [isChoosingZone, setChoosingZone] = useState(false)
  const moveZone = useAccountChange(
    (api, timeZone: string) => api.call(updateOrganization, { body: { timeZone } }),
    { onError: toastError }
  )
  const { name, timeZone } = organization

  return (
    <Section title={t('organization.title')}>
      <NameRow
        icon={Building2}
        label={t('organization.name')}
        hint={t('organization.nameHint')}
        name={name}
        readOnly={readOnly}
        rename={(api, body) => api.call(updateOrganization, { body })}
      />
      <ListRow
        icon={Globe}
        title={t('organization.timeZone')}
        value={OFFERED_TIME_ZONES[timeZone]?.[language] ?? timeZone}
        onPress={readOnly ? undefined : () => setChoosingZone(true)}
      />
      {role === 'supervisor' && <FullExportRow />}
      {role === 'supervisor' && <HandOverRow />}
      <OptionSheet
        visible={isChoosingZone}
        title={t('organization.timeZone')}
        options={Object.entries(OFFERED_TIME_ZONES).map(([value, cities]) => ({
          value,
          label: cities[language],
        }))}
        value={timeZone}
        onChange={(zone) => moveZone.mutate(zone)}
        onClose={() => setChoosingZone(false)}
      />
    </Section>
  )
}
