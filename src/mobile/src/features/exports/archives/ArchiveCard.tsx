import { megabytesOf, type Archive, type ArchivePart } from '@musarok/domain/exports/archive'
import Share from 'lucide-react-native/icons/share'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { Card, Column } from '../../../components/layout'
import { ProgressBar } from '../../../components/ProgressBar'
import { colors } from '../../../components/theme'
import { factLine } from '../../../i18n/format'
import { useFormat } from '../../session/hooks'
import { usePartSharing } from './api'

/** A larger file waits for a tap, since it may be paid for by the megabyte. */
const UNASKED_MEGABYTES = 50

interface Props {
  archive: Archive
  title: string
  /** Opens the share sheet as soon as the archive is ready. */
  isAwaited?: boolean
}

export function ArchiveCard({ archive, title, isAwaited = false }: Props): ReactNode {
  const { t } = useTranslation('exporting', { keyPrefix: 'archive' })
  const format = useFormat()
  const { id, status, done, total, pack, parts } = archive

  return (
    <Card gap="md">
      <Column gap="xs">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color={status === 'failed' ? colors.warning : undefined}>
          {status === 'ready'
            ? factLine(
                t('documents', { count: total }),
                t('keptUntil', { date: format.dateTime(archive.expiresAt) })
              )
            : t(status, { done: format.number(done), total: format.number(total) })}
        </AppText>
        {!!pack?.drafts && (
          <AppText variant="caption" color={colors.warning}>
            {t('drafts', { count: pack.drafts })}
          </AppText>
        )}
      </Column>
      {status === 'building' && (
        <ProgressBar label={title} fraction={done > 0 ? done / total : undefined} />
      )}
      {parts.map((part) => (
        <PartButton
          key={part.part}
          archiveId={id}
          part={part}
          label={t(parts.length > 1 ? 'sharePart' : 'share', {
            part: part.part,
            megabytes: format.number(megabytesOf(part.bytes)),
          })}
          startsItself={
            isAwaited && parts.length === 1 && megabytesOf(part.bytes) <= UNASKED_MEGABYTES
          }
        />
      ))}
    </Card>
  )
}

interface PartProps {
  archiveId: string
  part: ArchivePart
  label: string
  startsItself: boolean
}

function PartButton({ archiveId, part, label, startsItself }: PartProps): ReactNode {
  const { t } = useTranslation('exporting')
  const { share, isBusy, progress } = usePartSharing(archiveId, part)
  useEffect(() => {
    if (startsItself) share()
  }, [startsItself, share])

  return (
    <>
      {isBusy && <ProgressBar label={t('archive.downloading')} fraction={progress} />}
      <Button
        compact
        variant="secondary"
        icon={Share}
        label={label}
        busy={isBusy}
        onPress={share}
      />
    </>
  )
}
