import type { HazardRow } from '@musarok/domain/documents/content'
import type { EarlierWording } from '@musarok/domain/documents/routes'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import { AppText } from '../../../components/AppText'
import { colors, space } from '../../../components/theme'
import { useFormat } from '../../session/hooks'

interface Props {
  row: HazardRow
  wording: EarlierWording | undefined
  onChange(row: HazardRow): void
}

type Pair = Pick<HazardRow, 'hazard' | 'countermeasure'>

const pairOf = ({ hazard, countermeasure }: Pair): Pair => ({ hazard, countermeasure })
const textOf = ({ hazard, countermeasure }: Pair): string => `${hazard} → ${countermeasure}`

/** Takes the site's earlier wording in one tap, and gives today's back in another. */
export function WordingOffer({ row, wording, onChange }: Props): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'hazards' })
  const format = useFormat()
  const [swap, setSwap] = useState<{ from: HazardRow; to: Pair }>()

  function take(to: Pair): void {
    setSwap({ from: row, to })
    onChange({ ...row, ...pairOf(to), doubtful: false })
  }

  if (swap && textOf(swap.to) === textOf(row)) {
    const undo = () => onChange({ ...row, ...pairOf(swap.from), doubtful: swap.from.doubtful })
    return <Strip note={t('usedEarlier')} action={t('undo')} onPress={undo} />
  }
  if (!wording) return null
  return (
    <Strip
      note={t('earlier', { date: format.day(wording.date) })}
      action={t('useEarlier')}
      onPress={() => take(wording)}
    >
      <AppText variant="muted" color={colors.text}>
        {textOf(wording)}
      </AppText>
    </Strip>
  )
}

interface StripProps {
  note: string
  action: string
  onPress(): void
  children?: ReactNode
}

function Strip({ note, action, onPress, children }: StripProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
    >
      <AppText variant="caption">{note}</AppText>
      {children}
      <AppText variant="strong" color={colors.accent}>
        {action}
      </AppText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  strip: {
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    backgroundColor: colors.strip,
  },
  pressed: { backgroundColor: colors.hairline },
})
