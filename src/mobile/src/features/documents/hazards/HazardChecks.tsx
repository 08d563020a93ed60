import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Fold } from '../../../components/Fold'
import { Column } from '../../../components/layout'
import { ReadField } from '../../../components/ReadField'
import { TextField } from '../../../components/TextField'
import { TickField } from '../editor/TickField'
import type { Editor } from '../editor/useEditor'
import { useHazards } from './useHazards'

/** The form's yes or no for each hazard, all in one place so that each takes one tap. */
export function HazardChecks({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'hazards' })
  const { rows, save, textProps } = useHazards(editor)
  const { isEditable } = editor
  const ticked = rows.filter((row) => row.actionTaken).length
  if (rows.length === 0 || (!isEditable && ticked === 0)) return null

  return (
    <Fold title={t('checks')} summary={`${ticked}/${rows.length}`}>
      <AppText>{t('checksHint')}</AppText>
      {rows.map((row, index) => (
        <Column key={row.id} gap="sm">
          <TickField
            label={`${index + 1}. ${row.hazard}`}
            value={row.actionTaken}
            readOnly={!isEditable}
            onChange={(actionTaken) => save({ ...row, actionTaken })}
          />
          {(row.actionTaken === 'no' || row.actionNote !== '') &&
            (isEditable ? (
              <TextField {...textProps(row, 'actionNote')} label={t('actionNote')} />
            ) : (
              <ReadField label={t('actionNote')} text={row.actionNote} />
            ))}
        </Column>
      ))}
    </Fold>
  )
}
