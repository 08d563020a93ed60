import { inform, toast } from '../../components/feedback'
import { errorText } from '../../i18n/errorText'
import { i18n } from '../../i18n/i18n'
import type { Outcome } from './purchases'

/** Options for an errand that the user began. What concerns their money stays until it is read. */
export const ANNOUNCE = {
  onSuccess(outcome: Outcome): void {
    const t = i18n.getFixedT(null, 'subscription', 'outcome')
    if (outcome === 'applied' || outcome === 'cancelled') toast(t(outcome))
    else inform({ title: t(`${outcome}.title`), message: t(`${outcome}.message`) })
  },
  onError(error: unknown): void {
    inform({ title: i18n.t('subscription:outcome.refused'), message: errorText(error) })
  },
}
