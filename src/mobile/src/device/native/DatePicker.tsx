import { COLORS } from '@musarok/domain/brand'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'
import type { ReactElement } from 'react'
import DateTimePickerModal from 'react-native-modal-datetime-picker'
import type { DatePickerProps } from '../system'

/** The system's picker works in the phone's time zone, and so do `parseISO` and `lightFormat`. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { labels } = props
  return (
    <DateTimePickerModal
      mode="date"
      isVisible={props.visible}
      date={parseISO(props.value)}
      onConfirm={(date) => props.onPick(lightFormat(date, 'yyyy-MM-dd'))}
      onCancel={() => props.onCancel()}
      locale={props.language}
      accessibilityLabel={labels.title}
      isDarkModeEnabled={false}
      buttonTextColorIOS={COLORS.accent}
      confirmTextIOS={labels.confirm}
      cancelTextIOS={labels.cancel}
      positiveButton={{ label: labels.confirm }}
      negativeButton={{ label: labels.cancel }}
    />
  )
}
