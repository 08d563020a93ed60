import { LIMITS } from '@musarok/domain/limits'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Button, ButtonRow } from '../../../components/Button'
import { Section } from '../../../components/Section'
import { SideScroller } from '../../../components/SideScroller'
import { space } from '../../../components/theme'
import { factLine } from '../../../i18n/format'
import type { Editor } from '../editor/useEditor'
import { PhotoImage } from './PhotoImage'
import { PhotoViewer } from './PhotoViewer'
import { useAddPhotos } from './useAddPhotos'

const THUMBNAIL = 116

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const

export function PhotoStrip({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'photos' })
  const { document, isEditable } = editor
  const { photos } = document
  const adding = useAddPhotos(document)
  const [shownId, setShownId] = useState<string>()
  const shown = photos.find(({ id }) => id === shownId)
  if (!isEditable && photos.length === 0) return null

  return (
    <Section title={t('title')} detail={`${photos.length}/${LIMITS.photosPerDocument}`} gap="md">
      {photos.length > 0 && (
        <SideScroller>
          {photos.map(({ id, caption }, index) => (
            <Pressable
              key={id}
              role="button"
              aria-label={factLine(t('one', { number: index + 1 }), caption)}
              onPress={() => setShownId(id)}
              style={({ pressed }) => [styles.photo, pressed && styles.pressed]}
            >
              <View style={styles.image}>
                <PhotoImage photoId={id} fit="cover" />
              </View>
              {!!caption && (
                <AppText variant="caption" numberOfLines={1}>
                  {caption}
                </AppText>
              )}
            </Pressable>
          ))}
        </SideScroller>
      )}
      {isEditable && photos.length < LIMITS.photosPerDocument && (
        <ButtonRow>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              compact
              variant="neutral"
              icon={icon}
              label={t(source)}
              busy={adding.isPending && adding.variables === source}
              disabled={adding.isPending}
              onPress={() => adding.mutate(source)}
            />
          ))}
        </ButtonRow>
      )}
      {shown && (
        <PhotoViewer editor={editor} photo={shown} onShow={(photo) => setShownId(photo?.id)} />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  photo: { width: THUMBNAIL, gap: space.xs },
  image: { height: THUMBNAIL },
  pressed: { opacity: 0.7 },
})
