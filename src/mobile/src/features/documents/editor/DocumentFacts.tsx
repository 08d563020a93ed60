import CalendarDays from 'lucide-react-native/icons/calendar-days'
import FileText from 'lucide-react-native/icons/file-text'
import MapPin from 'lucide-react-native/icons/map-pin'
import Mic from 'lucide-react-native/icons/mic'
import UserRound from 'lucide-react-native/icons/user-round'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FactStrip } from '../../../components/FactStrip'
import { factLine } from '../../../i18n/format'
import { useFormat } from '../../session/hooks'
import type { Editor } from './useEditor'

export function DocumentFacts({ editor: { document, isEditable } }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('documents')
  const format = useFormat()
  const { number, status, recordings, recordedSeconds, signatures } = document
  return (
    <FactStrip
      facts={[
        {
          icon: FileText,
          text: factLine(t(`status.${status}`), number !== null && t('number', { number })),
        },
        {
          icon: CalendarDays,
          text: factLine(
            format.day(document.date),
            recordings[0]?.isImported === false && format.time(recordings[0].startedAt)
          ),
        },
        { icon: MapPin, text: document.siteName },
        recordedSeconds > 0 && { icon: Mic, text: format.duration(recordedSeconds) },
        !isEditable && { icon: UserRound, text: document.authorName },
        signatures.length > 0 && { icon: Users, text: t('signed', { amount: signatures.length }) },
      ]}
    />
  )
}
