import { LIMITS } from '@musarok/domain/limits'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../../components/Button'
import { Field } from '../../../components/Field'
import { Column } from '../../../components/layout'
import { useDevice } from '../../../device/context'
import { errorText } from '../../../i18n/errorText'
import { useEarlierWordings } from '../api/useEarlierWordings'
import { ReadField } from '../editor/ReadField'
import type { Editor } from '../editor/useEditor'
import { HazardCard } from './HazardCard'
import { HazardSheet } from './HazardSheet'
import { useHazards } from './useHazards'
import { WordingOffer } from './WordingOffer'

export function HazardList({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('documents')
  const device = useDevice()
  const { document, form, isEditable } = editor
  const { rows, save } = useHazards(editor)
  const wordingFor = useEarlierWordings(document, isEditable)
  const [openId, setOpenId] = useState<string>()
  const label = editor.label('hazards')
  if (!isEditable && rows.length === 0) return <ReadField label={label} text="" />

  return (
    <Field label={label} error={form.formState.errors.hazards && errorText('too_long')}>
      <Column gap="sm">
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
      </Column>
      {openId && (
        <HazardSheet editor={editor} rowId={openId} onClose={() => setOpenId(undefined)} />
      )}
    </Field>
  )
}
