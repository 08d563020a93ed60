import type { LucideIcon } from 'lucide-react-native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from './IconButton'
import { ListRow } from './ListRow'
import { Sheet, type SheetProps } from './Sheet'
import { useAfterClose } from './useAfterClose'

export interface MenuItem {
  label: string
  icon: LucideIcon
  description?: string
  destructive?: boolean
  disabled?: boolean
  /** Runs once the sheet has gone. */
  onPress(): void
}

type Items = (MenuItem | false | null | undefined)[]

export function MenuSheet({ items, ...sheet }: SheetProps & { items: Items }): ReactNode {
  const { closeThen, onGone } = useAfterClose(sheet.onClose)
  return (
    <Sheet {...sheet} onGone={onGone}>
      <View>
        {items
          .filter((item) => !!item)
          .map(({ label, description, onPress, ...row }, index, shown) => (
            <ListRow
              key={label}
              {...row}
              title={label}
              subtitle={description}
              trailing={null}
              last={index === shown.length - 1}
              onPress={() => closeThen(onPress)}
            />
          ))}
      </View>
    </Sheet>
  )
}

interface MenuButtonProps {
  items: Items
  /** What the menu is about, where a screen has several. */
  title?: string
  plain?: boolean
}

/** The "…" button with its menu. */
export function MenuButton({ items, title, plain }: MenuButtonProps): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <IconButton
        icon={Ellipsis}
        plain={plain}
        label={title ? `${t('more')}: ${title}` : t('more')}
        onPress={() => setOpen(true)}
      />
      <MenuSheet
        visible={isOpen}
        title={title ?? t('more')}
        items={items}
        onClose={() => setOpen(false)}
      />
    </>
  )
}
