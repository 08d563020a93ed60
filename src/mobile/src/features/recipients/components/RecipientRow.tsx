import type { Recipient } from '@musarok/domain/recipients/recipient'
import { factLine } from '@musarok/domain/text'
import MailCheck from 'lucide-react-native/icons/mail-check'
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark'
import MailX from 'lucide-react-native/icons/mail-x'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '../../../components/Badge'
import { ListRow } from '../../../components/ListRow'
import { troubleOf } from '../trouble'
import { RecipientSheet } from './RecipientSheet'

const LOOKS = {
  pending: { icon: MailQuestionMark, tone: 'warning' },
  confirmed: { icon: MailCheck, tone: 'accent' },
  revoked: { icon: MailX, tone: 'neutral' },
} as const

export function RecipientRow({ recipient }: { recipient: Recipient }): ReactNode {
  const { t } = useTranslation(['recipients', 'reports'])
  const [isOpen, setOpen] = useState(false)
  const { email, status, cadence } = recipient
  const trouble = troubleOf(recipient)
  return (
    <>
      <ListRow
        {...LOOKS[status]}
        title={email}
        fullTitle
        subtitle={factLine(t(`status.${status}`), t(`reports:titles.${cadence}`))}
        onPress={() => setOpen(true)}
      >
        {trouble && (
          <Badge icon={TriangleAlert} tone={trouble.tone} label={t(`${trouble.state}.title`)} />
        )}
      </ListRow>
      <RecipientSheet recipient={recipient} visible={isOpen} onClose={() => setOpen(false)} />
    </>
  )
}
