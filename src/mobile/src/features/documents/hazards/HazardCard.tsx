import type { HazardRow } from '@musarok/domain/documents/content'
import { ACCIDENT_KIND_NAMES } from '@musarok/domain/minutes/accidentKinds'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import CornerDownRight from 'lucide-react-native/icons/corner-down-right'
import Pencil from 'lucide-react-native/icons/pencil'
import Star from 'lucide-react-native/icons/star'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Badge } from '../../../components/Badge'
import { Icon } from '../../../components/Icon'
import { Card, Row } from '../../../components/layout'
import { colors, sizes, space } from '../../../components/theme'
import { factLine } from '../../../i18n/format'
import { useLanguage } from '../../../i18n/i18n'
import { DoubtBadge } from '../checking/DoubtBadge'
import { lacksCountermeasure } from '../checking/lines'

interface Props {
  row: HazardRow
  number: number
  isEditable: boolean
  onPress(): void
  /** Below the pair, outside what is pressed. */
  children?: ReactNode
}

export function HazardCard({ row, number, isEditable, onPress, children }: Props): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'hazards' })
  const language = useLanguage()
  const wasSaid = row.sources.length > 0
  const opens = isEditable || wasSaid

  return (
    <Card gap="none" style={styles.card}>
      <Pressable
        role={opens ? 'button' : undefined}
        disabled={!opens}
        onPress={onPress}
        style={({ pressed }) => [styles.pair, pressed && styles.pressed]}
      >
        <View style={styles.line}>
          <Row style={styles.fill}>
            <AppText variant="label" color={colors.muted} style={styles.shrink}>
              {factLine(String(number), ACCIDENT_KIND_NAMES[row.kind][language])}
            </AppText>
            {row.isKey && <Badge tone="accent" icon={Star} label={t('key')} />}
            {isEditable && row.doubtful && <DoubtBadge />}
          </Row>
          {opens && (
            <Icon
              icon={wasSaid ? AudioLines : Pencil}
              size={sizes.smallIcon}
              color={colors.accent}
            />
          )}
        </View>
        <AppText variant="strong">{row.hazard}</AppText>
        {lacksCountermeasure(row) ? (
          <Badge tone="warning" icon={TriangleAlert} label={t('noCountermeasure')} />
        ) : (
          <View style={styles.line}>
            <Icon icon={CornerDownRight} />
            <AppText style={styles.fill}>{row.countermeasure}</AppText>
          </View>
        )}
      </Pressable>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  pair: { gap: 6, padding: 14 },
  pressed: { backgroundColor: colors.strip },
  line: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
})
