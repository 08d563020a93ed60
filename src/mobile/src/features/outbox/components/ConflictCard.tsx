import type { Changes } from '@musarok/domain/documents/content'
import { fieldName } from '@musarok/domain/documents/fieldNames'
import Cloud from 'lucide-react-native/icons/cloud'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Badge } from '../../../components/Badge'
import { Button } from '../../../components/Button'
import { Card } from '../../../components/layout'
import { Section } from '../../../components/Section'
import { useDevice } from '../../../device/context'
import { useLanguage } from '../../../i18n/i18n'
import { useOutbox } from '../hooks'
import type { ItemOf } from '../items'
import { canCombine, combine } from '../kinds/changes'
import { useValueText } from '../useValueText'

interface Props {
  edit: ItemOf<'edit'>
  theirs: Changes
}

/** Both versions of one field, and the choice between them. */
export function ConflictCard({ edit, theirs }: Props): ReactNode {
  const { t } = useTranslation('outbox', { keyPrefix: 'conflict' })
  const language = useLanguage()
  const { randomId } = useDevice()
  const outbox = useOutbox()
  const valueText = useValueText()
  const { field, change: mine } = edit

  return (
    <Section title={fieldName(edit.document.type, field)[language]} gap="md">
      <Card role="group" aria-label={t('mine')}>
        <Badge tone="accent" icon={Smartphone} label={t('mine')} />
        <AppText selectable>{valueText(field, mine)}</AppText>
        <Button
          variant="neutral"
          compact
          label={t('keepMine')}
          onPress={() => outbox.overrule(edit, mine)}
        />
      </Card>
      <Card role="group" aria-label={t('theirs')}>
        <Badge icon={Cloud} label={t('theirs')} />
        <AppText selectable>{valueText(field, theirs)}</AppText>
        <Button
          variant="neutral"
          compact
          label={t('keepTheirs')}
          onPress={() => outbox.discard(edit)}
        />
      </Card>
      {canCombine(field) && (
        <Button
          label={t('keepBoth')}
          onPress={() => outbox.overrule(edit, combine(field, { theirs, mine }, randomId))}
        />
      )}
    </Section>
  )
}
