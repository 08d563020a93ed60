import { LIMITS } from '@musarok/domain/limits'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { ErrorNotice } from '../../../components/Notice'
import { Section } from '../../../components/Section'
import { useDevice } from '../../../device/context'
import { useEarlierWordings } from '../api/useEarlierWordings'
import type { Editor } from '../editor/useEditor'
import { HazardCard } from './HazardCard'
import { HazardSheet } from './HazardSheet'
import { useHazards } from './useHazards'
import { WordingOffer } from './WordingOffer'

export function HazardList({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation(['documents', 'common'])
  const device = useDevice()
  const { document, form, isEditable } = editor
  const { rows, save } = useHazards(editor)
  const wordingFor = useEarlierWordings(document, isEditable)
  const [openId, setOpenId] = useState<string>()

  return (
    <Section title={editor.label('hazards')} gap="md">
      <ErrorNotice error={form.formState.errors.hazards && 'too_long'} />
      {!isEditable && rows.length === 0 && <AppText variant="muted">{t('common:none')}</AppText>}
      {rows.map((row, index) => (
        <HazardCard
          key={row.id}
          row={row}
          number={index + 1}
          isEditable={isEditable}
          onPress={() => setOpenId(row.id)}
        >
          {isEditable && <WordingOffer row={row} wording={wordingFor(row)} onChange={save} />}
        </HazardCard>
      ))}
      {isEditable && rows.length < LIMITS.hazardsPerDocument && (
        <Button
          compact
          variant="neutral"
          icon={Plus}
          label={t('hazards.add')}
          onPress={() => setOpenId(device.randomId())}
        />
      )}
      {openId && (
        <HazardSheet editor={editor} rowId={openId} onClose={() => setOpenId(undefined)} />
      )}
    </Section>
  )
}
