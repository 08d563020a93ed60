import { fieldName } from '@musarok/domain/documents/fieldNames'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Button, ButtonRow } from '../../../components/Button'
import { toastError } from '../../../components/feedback'
import { Card, Column } from '../../../components/layout'
import { colors, radius } from '../../../components/theme'
import { useDevice } from '../../../device/context'
import { factLine } from '../../../i18n/format'
import { useLanguage } from '../../../i18n/i18n'
import { useFormat } from '../../session/hooks'
import { confirmDiscarding } from '../confirmDiscarding'
import { useOutbox, usePhotoImage } from '../hooks'
import { filesOf, type Item } from '../items'
import { shareFiles } from '../share'
import { useValueText } from '../useValueText'

type Work = Exclude<Item, { kind: 'create' }>

interface Description {
  title: string
  text?: string
}

function useDescription(item: Work): Description {
  const { t } = useTranslation('outbox', { keyPrefix: 'kind' })
  const language = useLanguage()
  const format = useFormat()
  const valueText = useValueText()

  switch (item.kind) {
    case 'edit':
      return {
        title: fieldName(item.document.type, item.field)[language],
        text: valueText(item.field, item.change),
      }
    case 'photo':
    case 'caption':
      return { title: t(item.kind), text: item.caption }
    case 'signature': {
      const { name, signedAt, suggestion } = item.signature
      return { title: t(item.kind), text: factLine(name, format.dateTime(signedAt), suggestion) }
    }
    case 'recording': {
      const length = item.seconds > 0 && format.duration(item.seconds)
      return { title: t(item.kind), text: factLine(format.dateTime(item.startedAt), length) }
    }
    default:
      return { title: t(item.kind) }
  }
}

/** One piece of work that the server did not take, to share or to give up. */
export function UnsentCard({ item }: { item: Work }): ReactNode {
  const { t } = useTranslation(['outbox', 'common'])
  const device = useDevice()
  const outbox = useOutbox()
  const { title, text } = useDescription(item)
  const hasFiles = filesOf(item).length > 0

  function share(): void {
    const shared = hasFiles ? shareFiles(device, [item]) : device.sharing.text(`${title}\n${text}`)
    shared.catch(toastError)
  }

  return (
    <Card role="group" aria-label={title}>
      <Column gap="xs">
        <AppText variant="strong">{title}</AppText>
        {item.kind === 'photo' && <Thumbnail photoId={item.id} label={title} />}
        {!!text && <AppText selectable>{text}</AppText>}
      </Column>
      <ButtonRow>
        {(hasFiles || !!text) && (
          <Button
            variant="secondary"
            compact
            icon={Share2}
            label={t('common:share')}
            onPress={share}
          />
        )}
        <Button
          variant="plainDanger"
          compact
          label={t('discard.one')}
          onPress={() => confirmDiscarding(outbox, [item])}
        />
      </ButtonRow>
    </Card>
  )
}

function Thumbnail({ photoId, label }: { photoId: string; label: string }): ReactNode {
  const { data: uri } = usePhotoImage(photoId)
  return <Image source={{ uri }} aria-label={label} resizeMode="contain" style={styles.photo} />
}

const styles = StyleSheet.create({
  photo: { height: 160, borderRadius: radius.control, backgroundColor: colors.strip },
})
