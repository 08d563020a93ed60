import type { DocumentType, FieldName } from '@musarok/domain/documents/content'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Fold } from '../../../components/Fold'
import { EditorText } from './EditorText'
import { TickField } from './TickField'
import type { Editor } from './useEditor'

/** The rest of each official form, in its order. */
const OPTIONAL_FIELDS: Record<DocumentType, FieldName[]> = {
  tbm: [
    'timeOfDay',
    'workName',
    'place',
    'riskAssessed',
    'leaderTeam',
    'leaderPosition',
    'leaderName',
    'dailyInspection',
    'closingMeeting',
    'workerOpinions',
  ],
  training: [
    'timeOfDay',
    'expectedHeadcount',
    'instructorPosition',
    'place',
    'remarks',
    'workerOpinions',
  ],
}

const PARAGRAPHS: FieldName[] = ['dailyInspection', 'closingMeeting', 'workerOpinions', 'remarks']

export function OptionalFields({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'editor' })
  const { type, fields } = editor.document
  const filled = OPTIONAL_FIELDS[type].filter((name) => fields[name])
  const shown = editor.isEditable ? OPTIONAL_FIELDS[type] : filled
  if (shown.length === 0) return null

  return (
    <Fold
      title={t('more')}
      summary={filled.length > 0 ? t('filled', { amount: filled.length }) : t('optional')}
    >
      {shown.map((name) =>
        name === 'riskAssessed' ? (
          <TickField
            key={name}
            label={editor.label(name)}
            value={fields.riskAssessed}
            readOnly={!editor.isEditable}
            onChange={(riskAssessed) => editor.change({ fields: { riskAssessed } })}
          />
        ) : (
          <EditorText
            key={name}
            editor={editor}
            name={name}
            multiline={PARAGRAPHS.includes(name)}
            {...(name === 'expectedHeadcount' && { kind: 'number', suffix: t('people') })}
          />
        )
      )}
    </Fold>
  )
}
