import type { HazardRow } from '@musarok/domain/documents/content'
import { useWatch } from 'react-hook-form'
import type { TextFieldProps } from '../../../components/TextField'
import { errorText } from '../../../i18n/errorText'
import type { Editor } from '../editor/useEditor'
import { withRow } from './rows'

type HazardText = 'hazard' | 'countermeasure' | 'actionNote'

interface Hazards {
  rows: HazardRow[]
  save(row: HazardRow): void
  remove(id: string): void
  /** Binds a `TextField` to one text of a row. */
  textProps(row: HazardRow, name: HazardText): Omit<TextFieldProps, 'label'>
}

export function useHazards({ form, change }: Editor): Hazards {
  const rows = useWatch({ control: form.control, name: 'hazards' })
  const save = (row: HazardRow) => change({ hazards: withRow(form.getValues('hazards'), row) })
  const errorsOf = (row: HazardRow) =>
    form.formState.errors.hazards?.[rows.findIndex(({ id }) => id === row.id)]

  return {
    rows,
    save,
    remove: (id) => change({ hazards: form.getValues('hazards').filter((row) => row.id !== id) }),
    textProps: (row, name) => ({
      multiline: true,
      value: row[name],
      error: errorsOf(row)?.[name] && errorText('too_long'),
      onChangeText: (text) => save({ ...row, [name]: text, doubtful: false }),
    }),
  }
}
