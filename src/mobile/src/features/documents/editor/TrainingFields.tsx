import { COURSE_NAMES, courseSchema, DEFAULT_COURSE } from '@musarok/domain/documents/content'
import { countedMinutes } from '@musarok/domain/documents/document'
import type { ReactNode } from 'react'
import { ChoiceField } from '../../../components/ChoiceField'
import { ReadField } from '../../../components/ReadField'
import { useLanguage } from '../../../i18n/i18n'
import { useFormat } from '../../session/hooks'
import { DraftedText } from '../checking/DraftedText'
import { MinutesField } from './MinutesField'
import type { Editor } from './useEditor'

export function TrainingFields({ editor }: { editor: Editor }): ReactNode {
  const language = useLanguage()
  const format = useFormat()
  const { document, form, isEditable, label, change } = editor

  return (
    <>
      <DraftedText editor={editor} name="topic" />
      <DraftedText editor={editor} name="instructor" />
      {isEditable ? (
        <MinutesField
          control={form.control}
          name="enteredMinutes"
          recordedMinutes={countedMinutes({ ...document, enteredMinutes: null })}
          onChange={(enteredMinutes) => change({ enteredMinutes })}
        />
      ) : (
        <ReadField
          label={label('enteredMinutes')}
          text={format.duration(countedMinutes(document) * 60)}
        />
      )}
      <ChoiceField
        title={label('course')}
        options={courseSchema.options.map((value) => ({
          value,
          label: COURSE_NAMES[value][language],
        }))}
        value={document.fields.course ?? DEFAULT_COURSE}
        readOnly={!isEditable}
        onChange={(course) => change({ fields: { course } })}
      />
    </>
  )
}
