import type { Photo } from '@musarok/domain/documents/document'
import { LIMITS } from '@musarok/domain/limits'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Button, ButtonRow } from '../../../components/Button'
import { confirm } from '../../../components/feedback'
import { IconButton } from '../../../components/IconButton'
import { Sheet } from '../../../components/Sheet'
import { TextField } from '../../../components/TextField'
import { space } from '../../../components/theme'
import { useOutbox } from '../../outbox/hooks'
import { useFormat } from '../../session/hooks'
import type { Editor } from '../editor/useEditor'
import { PhotoImage } from './PhotoImage'

interface Props {
  editor: Editor
  photo: Photo
  /** With no photo, it closes. */
  onShow(photo?: Photo): void
}

export function PhotoViewer({ editor: { document, isEditable }, photo, onShow }: Props): ReactNode {
  const { t } = useTranslation(['documents', 'common'])
  const format = useFormat()
  const outbox = useOutbox()
  const { height } = useWindowDimensions()
  const { photos } = document
  const index = photos.indexOf(photo)
  const [previous, next] = [photos[index - 1], photos[index + 1]]

  async function remove(): Promise<void> {
    const question = { title: t('photos.removeTitle'), confirmLabel: t('photos.remove') }
    if (!(await confirm({ ...question, destructive: true }))) return
    onShow(next ?? previous)
    outbox.removePhoto(document.id, photo.id)
  }

  const actions = (
    <ButtonRow>
      <Button variant="plainDanger" label={t('photos.remove')} onPress={remove} />
      <Button label={t('common:done')} onPress={() => onShow()} />
    </ButtonRow>
  )
  return (
    <Sheet
      visible
      title={t('photos.position', { number: index + 1, total: photos.length })}
      actions={isEditable && actions}
      onClose={() => onShow()}
    >
      <View style={{ height: height * (isEditable ? 0.36 : 0.6) }}>
        <PhotoImage photoId={photo.id} fit="contain" />
      </View>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label={t('photos.previous')}
          disabled={!previous}
          onPress={() => onShow(previous)}
        />
        <AppText variant="muted" align="center" style={styles.time}>
          {format.dateTime(photo.takenAt)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('photos.next')}
          disabled={!next}
          onPress={() => onShow(next)}
        />
      </View>
      {isEditable ? (
        <CaptionField key={photo.id} documentId={document.id} photo={photo} />
      ) : (
        !!photo.caption && <AppText>{photo.caption}</AppText>
      )}
    </Sheet>
  )
}

function CaptionField({ documentId, photo }: { documentId: string; photo: Photo }): ReactNode {
  const { t } = useTranslation('documents')
  const outbox = useOutbox()
  const [typed, setTyped] = useState<string>()
  return (
    <TextField
      label={t('photos.caption')}
      maxLength={LIMITS.captionLength}
      value={typed ?? photo.caption}
      onChangeText={(caption) => {
        setTyped(caption)
        outbox.captionPhoto(documentId, photo.id, caption)
      }}
    />
  )
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  time: { flex: 1 },
})
