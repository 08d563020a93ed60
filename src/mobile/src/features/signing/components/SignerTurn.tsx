import { zodResolver } from '@hookform/resolvers/zod'
import type { SafetyDocument } from '@musarok/domain/documents/document'
import {
  SIGN_LANGUAGES,
  SIGN_TEXTS,
  signDateText,
  type SignLanguage,
} from '@musarok/domain/signing/languages'
import { publicTopic } from '@musarok/domain/signing/topic'
import {
  attendanceSchema,
  signatureNamed,
  type Attendance,
} from '@musarok/domain/signing/submission'
import { useNavigation } from '@react-navigation/native'
import Calendar from 'lucide-react-native/icons/calendar'
import Check from 'lucide-react-native/icons/check'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Globe from 'lucide-react-native/icons/globe'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useRef, useState, type ReactNode } from 'react'
import { useForm, type FieldErrors } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ScrollView } from 'react-native'
import { Button } from '../../../components/Button'
import { Chip } from '../../../components/Chip'
import { EmptyState } from '../../../components/EmptyState'
import { FactStrip } from '../../../components/FactStrip'
import { OptionSheet } from '../../../components/OptionSheet'
import { Screen } from '../../../components/Screen'
import { useDevice } from '../../../device/context'
import { factLine } from '../../../i18n/format'
import { currentLanguage } from '../../../i18n/i18n'
import { useLeaveGuard } from '../../../navigation/useLeaveGuard'
import { useOutbox } from '../../outbox/hooks'
import { useUnsignedCrew } from '../api/crew'
import { AttendanceFields } from './AttendanceFields'
import { SamePersonSheet } from './SamePersonSheet'

const LANGUAGE_OPTIONS = SIGN_LANGUAGES.map((value) => ({
  value,
  label: SIGN_TEXTS[value].languageName,
}))

interface Props {
  document: SafetyDocument
  onNext(): void
}

/** One worker's turn with the manager's phone, from the empty form to the thanks. */
export function SignerTurn({ document, onNext }: Props): ReactNode {
  const { t } = useTranslation(['signing', 'common'])
  const navigation = useNavigation()
  const device = useDevice()
  const outbox = useOutbox()
  const crew = useUnsignedCrew(document)
  const [language, setLanguage] = useState<SignLanguage>(currentLanguage)
  const [sheet, setSheet] = useState<'language' | 'samePerson'>()
  const [ending, setEnding] = useState<'signed' | 'merged'>()
  const [padTop, setPadTop] = useState(0)
  const scroller = useRef<ScrollView>(null)
  const form = useForm<Attendance>({
    resolver: zodResolver(attendanceSchema),
    defaultValues: { name: '', jobType: undefined, strokes: [], suggestion: '' },
  })
  const { isDirty, isSubmitting } = form.formState
  useLeaveGuard(isDirty && !ending)
  const texts = SIGN_TEXTS[language]

  function showProblems({ name, jobType }: FieldErrors<Attendance>): void {
    scroller.current?.scrollTo({ y: name || jobType ? 0 : padTop, animated: false })
  }

  function submit(samePerson?: boolean): void {
    void form.handleSubmit((attendance) => {
      // Read afresh, so that a double tap is asked about and not stored twice.
      const { signatures } = outbox.view(document.id) ?? document
      if (samePerson === undefined && signatureNamed(signatures, attendance.name))
        return setSheet('samePerson')
      const signedAt = new Date(device.clock.now()).toISOString()
      outbox.addSignature(document.id, {
        ...attendance,
        id: device.randomId(),
        signedAt,
        samePerson,
      })
      setEnding(samePerson ? 'merged' : 'signed')
    }, showProblems)()
  }

  if (ending) {
    const actions = (
      <>
        <Button label={t('signHere.next')} onPress={onNext} />
        <Button variant="neutral" label={t('common:done')} onPress={navigation.goBack} />
      </>
    )
    return (
      <Screen title={t('signHere.title')} offline={t('signHere.offline')} actions={actions}>
        <EmptyState icon={Check} tone="accent" {...texts.endings[ending]} />
      </Screen>
    )
  }

  const closeSheet = (): void => setSheet(undefined)
  return (
    <Screen
      title={texts.signature}
      offline={false}
      scrollRef={scroller}
      trailing={
        <Chip
          icon={Globe}
          label={texts.languageName}
          accessibilityLabel={`${texts.language}: ${texts.languageName}`}
          onPress={() => setSheet('language')}
        />
      }
    >
      <FactStrip
        facts={[
          { icon: MapPin, text: document.siteName },
          { icon: Calendar, text: signDateText(document.date, language) },
          {
            icon: ClipboardList,
            text: factLine(texts.types[document.type], publicTopic(document.fields)),
          },
        ]}
      />
      <AttendanceFields form={form} texts={texts} crew={crew} onPadPlaced={setPadTop} />
      <Button label={texts.submit} busy={isSubmitting} onPress={submit} />

      <OptionSheet
        visible={sheet === 'language'}
        title={texts.language}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
        onClose={closeSheet}
      />
      <SamePersonSheet
        visible={sheet === 'samePerson'}
        texts={texts.samePerson}
        onAnswer={submit}
        onClose={closeSheet}
      />
    </Screen>
  )
}
