import Sparkles from 'lucide-react-native/icons/sparkles'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Badge } from '../../../components/Badge'
import { Icon } from '../../../components/Icon'
import { Column } from '../../../components/layout'
import { colors, space } from '../../../components/theme'
import type { Editor } from '../editor/useEditor'
import { countToCheck } from './lines'
import { useConfirmedLines } from './useConfirmedLines'

/** Says that the AI wrote the form, as the law requires, and how much of it needs a look. */
export function AiLabel({ editor: { document, isEditable } }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'checking' })
  const { checked } = useConfirmedLines(document)
  if (!document.aiDrafted) return null
  const amount = isEditable ? countToCheck(checked) : 0

  return (
    <View style={styles.label}>
      <Icon icon={Sparkles} color={colors.accent} />
      <Column gap="xs" style={styles.words}>
        <AppText variant="label">{t('ai')}</AppText>
        {isEditable && <AppText variant="caption">{t('hint')}</AppText>}
        {amount > 0 && (
          <Badge tone="warning" icon={TriangleAlert} label={t('toCheck', { amount })} />
        )}
      </Column>
    </View>
  )
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', gap: space.sm, paddingTop: space.sm },
  words: { flex: 1 },
})
