import type { SafetyDocument } from '@musarok/domain/documents/document'
import type { Language } from '@musarok/domain/language'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { Sheet } from '../../../components/Sheet'
import { useAfterClose } from '../../../components/useAfterClose'
import { SpokenLanguage } from '../../recorder/components/SpokenLanguage'
import { useRetry } from '../useRetry'

interface Props {
  document: SafetyDocument
  visible: boolean
  onClose(): void
}

/** Processes a draft's recordings again, in a language that the user picks. */
export function RetrySheet({ document, visible, onClose }: Props): ReactNode {
  const { t } = useTranslation(['processing', 'common'])
  const [language, setLanguage] = useState<Language>()
  const retry = useRetry(document.id)
  const { closeThen, onGone } = useAfterClose(onClose)

  const action = (
    <Button label={t('common:retry')} onPress={() => closeThen(() => retry.mutate({ language }))} />
  )
  return (
    <Sheet
      visible={visible}
      title={t('again.title')}
      onClose={onClose}
      onGone={onGone}
      actions={action}
    >
      <SpokenLanguage value={language ?? document.recordings[0]?.language} onChange={setLanguage} />
      <AppText variant="muted">{t('again.message')}</AppText>
    </Sheet>
  )
}
