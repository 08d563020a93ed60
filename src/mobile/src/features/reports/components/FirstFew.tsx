import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../../components/Button'

const STEP = 25

interface Props<Item> {
  items: Item[]
  count: number
  children(item: Item, index: number): ReactNode
}

/** The first items, and a button for more. */
export function FirstFew<Item>({ items, count, children }: Props<Item>): ReactNode {
  const { t } = useTranslation('reports')
  const [shown, setShown] = useState(count)
  const more = Math.min(STEP, items.length - shown)
  return (
    <>
      {items.slice(0, shown).map(children)}
      {more > 0 && (
        <Button
          variant="plain"
          compact
          label={t('showMore', { amount: more })}
          onPress={() => setShown(shown + more)}
        />
      )}
    </>
  )
}
