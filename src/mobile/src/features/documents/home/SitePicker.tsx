import type { Site } from '@musarok/domain/accounts/account'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import { AppText } from '../../../components/AppText'
import { IconDisc } from '../../../components/Icon'
import { OptionSheet } from '../../../components/OptionSheet'
import { colors, radius, sizes, space } from '../../../components/theme'
import { useSessionActions } from '../../session/hooks'
import { useSiteOptions } from '../useSiteOptions'

/** The site's name, which opens a choice when the user has several. */
export function SitePicker({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation('documents')
  const { chooseSite } = useSessionActions()
  const options = useSiteOptions()
  const [isOpen, setOpen] = useState(false)
  const name = (
    <AppText variant="title" role="heading" numberOfLines={2} style={styles.name}>
      {site.name}
    </AppText>
  )
  if (options.length < 2) return name

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('home.site')}: ${site.name}`}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.picker, pressed && styles.pressed]}
      >
        {name}
        <IconDisc icon={ChevronDown} size={32} />
      </Pressable>
      <OptionSheet
        visible={isOpen}
        title={t('home.site')}
        options={options}
        value={site.id}
        onChange={chooseSite}
        onClose={() => setOpen(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  picker: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    margin: -space.sm,
    padding: space.sm,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.strip },
  name: { flexShrink: 1 },
})
