import type { DocumentType } from '@musarok/domain/documents/content'
import type { Finalization } from '@musarok/domain/documents/document'
import { fieldName } from '@musarok/domain/documents/fieldNames'
import type { HistoryEvent } from '@musarok/domain/documents/history'
import { shortHash } from '@musarok/workbook/forms/marks'
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import Captions from 'lucide-react-native/icons/captions'
import FilePlus from 'lucide-react-native/icons/file-plus'
import ImageMinus from 'lucide-react-native/icons/image-minus'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import Pencil from 'lucide-react-native/icons/pencil'
import Sparkles from 'lucide-react-native/icons/sparkles'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { Row } from '../../../components/layout'
import { ListRow } from '../../../components/ListRow'
import { factLine } from '../../../i18n/format'
import { useLanguage } from '../../../i18n/i18n'
import { useFormat } from '../../session/hooks'
import { useExportEdition } from '../form/useExport'

const LOOKS = {
  'document.created': { icon: FilePlus },
  'document.drafted': { icon: Sparkles },
  'document.edited': { icon: Pencil },
  'document.finalized': { icon: Lock, tone: 'accent' },
  'document.reopened': { icon: LockOpen, tone: 'warning' },
  'photo.added': { icon: ImagePlus },
  'photo.captioned': { icon: Captions },
  'photo.removed': { icon: ImageMinus },
  'signature.moved': { icon: ArrowRightLeft },
  'signature.voided': { icon: UserRoundX, tone: 'warning' },
} as const

interface Props {
  documentId: string
  type: DocumentType
  event: HistoryEvent
}

export function HistoryRow({ documentId, type, event }: Props): ReactNode {
  const { t } = useTranslation('exporting')
  const format = useFormat()
  const language = useLanguage()
  const { action, count, fields, finalization } = event

  return (
    <ListRow
      {...LOOKS[action]}
      title={t(`history.${action}`, { count, edition: finalization?.edition })}
      subtitle={factLine(event.byName, format.dateTime(event.at))}
    >
      {finalization ? (
        <Revision key={event.id} documentId={documentId} finalization={finalization} />
      ) : (
        fields.length > 0 && (
          <AppText variant="muted">
            {fields.map((field) => fieldName(type, field)[language]).join(', ')}
          </AppText>
        )
      )}
    </ListRow>
  )
}

function Revision({
  documentId,
  finalization,
}: {
  documentId: string
  finalization: Finalization
}): ReactNode {
  const { t } = useTranslation('exporting')
  const { edition } = finalization
  const exportAction = useExportEdition(documentId, edition)
  return (
    <>
      <AppText variant="caption">{t('history.hash', { hash: shortHash(finalization) })}</AppText>
      <Row>
        <Button
          {...exportAction}
          compact
          variant="secondary"
          accessibilityLabel={t('history.export', { edition })}
        />
      </Row>
    </>
  )
}
