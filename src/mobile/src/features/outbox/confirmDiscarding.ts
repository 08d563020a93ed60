import { confirm } from '../../components/feedback'
import { i18n } from '../../i18n/i18n'
import type { Item } from './items'
import type { Outbox } from './outbox'

/** Asks first, because the phone's copy is the only one. */
export async function confirmDiscarding(outbox: Outbox, items: Item[]): Promise<void> {
  const t = i18n.getFixedT(null, 'outbox', 'discard')
  const isAll = items.length > 1
  const agreed = await confirm({
    title: t(isAll ? 'allTitle' : 'oneTitle'),
    message: t('message'),
    confirmLabel: t(isAll ? 'all' : 'one'),
    destructive: true,
  })
  if (agreed) items.forEach(outbox.discard)
}
