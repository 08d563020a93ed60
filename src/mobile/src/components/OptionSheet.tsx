import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { ListRow } from './ListRow'
import { Sheet, type SheetProps } from './Sheet'
import { colors } from './theme'
import { useAfterClose } from './useAfterClose'

export interface Choice<Value> {
  title: string
  options: { value: Value; label: string; description?: string }[]
  value: Value | undefined
  /** Runs once the sheet has gone. */
  onChange(value: Value): void
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: SheetProps & Choice<Value>): ReactNode {
  const { closeThen, onGone } = useAfterClose(sheet.onClose)
  return (
    <Sheet {...sheet} onGone={onGone}>
      <View role="radiogroup">
        {options.map((option, index) => (
          <ListRow
            key={index}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            last={index === options.length - 1}
            subtitle={option.description}
            trailing={option.value === value && <Icon icon={Check} color={colors.accent} />}
            onPress={() => closeThen(() => onChange(option.value))}
          />
        ))}
      </View>
    </Sheet>
  )
}
