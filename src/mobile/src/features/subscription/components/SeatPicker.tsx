import { LIMITS } from '@musarok/domain/limits'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { IconButton } from '../../../components/IconButton'
import { Row } from '../../../components/layout'
import { OptionSheet } from '../../../components/OptionSheet'
import { PickerField } from '../../../components/PickerField'
import { space } from '../../../components/theme'
import type { PriceResult } from '../../../device/billing'

const { minSeats, maxSeats } = LIMITS
const COUNTS = Array.from({ length: maxSeats - minSeats + 1 }, (_, index) => minSeats + index)

interface Props {
  seats: number
  /** `undefined` while the store is asked. */
  price: PriceResult | undefined
  onChange(seats: number): void
}

export function SeatPicker({ seats, price, onChange }: Props): ReactNode {
  const { t } = useTranslation('subscription', { keyPrefix: 'picker' })
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('fewer')}
          disabled={seats <= minSeats}
          onPress={() => onChange(seats - 1)}
        />
        <View style={styles.count}>
          <PickerField
            hideLabel
            label={t('title')}
            text={t('seats', { count: seats })}
            onPress={() => setOpen(true)}
          />
        </View>
        <IconButton
          icon={Plus}
          label={t('more')}
          disabled={seats >= maxSeats}
          onPress={() => onChange(seats + 1)}
        />
      </View>
      <Row aria-live="polite" style={styles.price}>
        {price?.outcome === 'priced' && (
          <AppText variant="figure" tabular style={styles.wraps}>
            {price.displayPrice}
          </AppText>
        )}
        <AppText variant="muted" style={styles.wraps}>
          {t(price?.outcome ?? 'asking')}
        </AppText>
      </Row>
      <OptionSheet
        visible={isOpen}
        title={t('title')}
        options={COUNTS.map((count) => ({ value: count, label: t('seats', { count }) }))}
        value={seats}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  count: { flex: 1 },
  wraps: { flexShrink: 1 },
  price: { minHeight: 40, justifyContent: 'center', alignContent: 'center' },
})
