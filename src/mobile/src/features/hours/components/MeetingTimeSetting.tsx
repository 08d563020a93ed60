import { setMeetingTime } from '@musarok/domain/hours/routes'
import Settings from 'lucide-react-native/icons/settings'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { confirm } from '../../../components/feedback'
import { IconButton } from '../../../components/IconButton'
import { Sheet } from '../../../components/Sheet'
import { SwitchRow } from '../../../components/ToggleRows'
import { useReadOnly } from '../../session/hooks'
import { useWorkerChange } from '../../workers/api'

/** The supervisor's button, with the sheet that says whether meeting time counts. */
export function MeetingTimeSetting({ counts }: { counts: boolean }): ReactNode {
  const { t } = useTranslation('hours', { keyPrefix: 'setting' })
  const isReadOnly = useReadOnly()
  const [isOpen, setOpen] = useState(false)
  const { mutate, isPending } = useWorkerChange((api, isConfirmed: boolean) =>
    api.call(setMeetingTime, { body: { counts: isConfirmed, leadersAreQualified: isConfirmed } })
  )

  async function change(isOn: boolean): Promise<void> {
    const question = { title: t('question'), message: t('promise'), confirmLabel: t('confirm') }
    if (!isOn || (await confirm(question))) mutate(isOn)
  }

  return (
    <>
      <IconButton icon={Settings} label={t('title')} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={t('title')} onClose={() => setOpen(false)}>
        <SwitchRow
          title={t('switch')}
          subtitle={t('reach')}
          value={counts}
          disabled={isReadOnly || isPending}
          onChange={(isOn) => void change(isOn)}
        />
        <AppText variant="muted">{t('law')}</AppText>
      </Sheet>
    </>
  )
}
