import ImageOff from 'lucide-react-native/icons/image-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native'
import { Icon } from '../../../components/Icon'
import { colors, radius } from '../../../components/theme'
import { usePhotoImage } from '../../outbox/hooks'

interface Props {
  photoId: string
  fit: 'cover' | 'contain'
}

/** Fills its parent. */
export function PhotoImage({ photoId, fit }: Props): ReactNode {
  const { t } = useTranslation(['documents', 'common'])
  const { data: uri, isFetching } = usePhotoImage(photoId)
  return (
    <View style={styles.frame}>
      {!!uri && <Image source={{ uri }} resizeMode={fit} style={StyleSheet.absoluteFill} />}
      {!uri && isFetching && (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.muted} />
      )}
      {!uri && !isFetching && (
        <View accessible role="img" aria-label={t('photos.unavailable')}>
          <Icon icon={ImageOff} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.strip,
  },
})
