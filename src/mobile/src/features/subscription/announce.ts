import { confirm, toast } from '../../components/feedback'
import { errorText } from '../../i18n/errorText'
import { i18n } from '../../i18n/i18n'
import type { Outcome } from './purchases'

function tell(title: string, message: string): void {
  void confirm({ title, message, confirmLabel: i18n.t('ok'), cancelLabel: null })
}

/** Options for an errand that the user began. What concerns their money stays until it is read. */
export const ANNOUNCE = {
  onSuccess(outcome: Outcome): void {
    const t = i18n.getFixedT(null, 'subscription', 'outcome')
    if (outcome === 'applied' || outcome === 'cancelled') toast(t(outcome))
    else tell(t(`${outcome}.title`), t(`${outcome}.message`))
  },
  onError(error: unknown): void {
    tell(i18n.t('subscription:outcome.refused'), errorText(error))
  },
}
