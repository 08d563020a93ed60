import { calendarDateSchema } from '@musarok/domain/calendar'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceField } from '../../../components/ChoiceField'
import { toastError } from '../../../components/feedback'
import { PickerField } from '../../../components/PickerField'
import { useDevice } from '../../../device/context'
import { useLanguage } from '../../../i18n/i18n'
import { useFormat } from '../../session/hooks'
import { useSiteOptions } from '../useSiteOptions'
import type { Editor } from './useEditor'

export function WhenAndWhere({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation()
  const { DatePicker } = useDevice()
  const language = useLanguage()
  const format = useFormat()
  const sites = useSiteOptions()
  const [isPicking, setPicking] = useState(false)
  const { document, label, change } = editor

  function pick(date: string): void {
    setPicking(false)
    if (calendarDateSchema.safeParse(date).success) change({ date })
    else toastError('invalid_request')
  }

  return (
    <>
      <PickerField
        label={label('date')}
        icon={CalendarDays}
        text={format.date(document.date)}
        onPress={() => setPicking(true)}
      />
      <DatePicker
        visible={isPicking}
        value={document.date}
        language={language}
        labels={{ title: label('date'), confirm: t('ok'), cancel: t('cancel') }}
        onPick={pick}
        onCancel={() => setPicking(false)}
      />
      <ChoiceField
        title={label('siteId')}
        options={sites}
        value={document.siteId}
        onChange={(siteId) => change({ siteId })}
      />
    </>
  )
}
