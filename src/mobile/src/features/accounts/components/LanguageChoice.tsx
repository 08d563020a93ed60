import { updateAccount } from '@musarok/domain/accounts/routes'
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@musarok/domain/language'
import Languages from 'lucide-react-native/icons/languages'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '../../../components/Chip'
import { ListRow } from '../../../components/ListRow'
import { OptionSheet } from '../../../components/OptionSheet'
import { useLanguage } from '../../../i18n/i18n'
import { useSessionActions } from '../../session/hooks'
import { useAccountChange } from '../api'

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))

/** Names the other language in that language, for someone who cannot read this one. */
export function LanguageChip(): ReactNode {
  const other = useLanguage() === 'ko' ? 'en' : 'ko'
  const { chooseLanguage } = useSessionActions()
  return (
    <Chip icon={Languages} label={LANGUAGE_NAMES[other]} onPress={() => chooseLanguage(other)} />
  )
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation('accounts')
  const current = useLanguage()
  const { chooseLanguage } = useSessionActions()
  const [isOpen, setOpen] = useState(false)
  // The screens change at once, and the server hears of it when there is a network.
  const tellServer = useAccountChange(
    (api, language: Language) => api.call(updateAccount, { body: { language } }),
    { networkMode: 'online' }
  )

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('info.language')}
        value={LANGUAGE_NAMES[current]}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('info.language')}
        options={OPTIONS}
        value={current}
        onClose={() => setOpen(false)}
        onChange={(language) => {
          chooseLanguage(language)
          tellServer.mutate(language)
        }}
      />
    </>
  )
}
