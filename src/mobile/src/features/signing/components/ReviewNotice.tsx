import { JOB_TYPE_CHOICES } from '@musarok/domain/signing/languages'
import type { ReviewReason, Signature } from '@musarok/domain/signing/signature'
import { JOB_TYPE_NAMES } from '@musarok/domain/workers/jobType'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Action } from '../../../components/Button'
import { Notice } from '../../../components/Notice'
import { useLanguage } from '../../../i18n/i18n'
import { useCandidates, type Corrections } from '../api/corrections'
import { CandidateRow } from './CandidateRow'

interface Props {
  signature: Signature
  corrections: Corrections
  onPick(): void
}

/** Whose a signature counts as, and why it is flagged, with the answers that settle it. */
export function ReviewNotice({ signature, corrections, onPick }: Props): ReactNode {
  const { t } = useTranslation('signing')
  const language = useLanguage()
  const worker = useCandidates(signature).data?.find(({ id }) => id === signature.workerId)
  const { review } = signature

  const answers: Record<ReviewReason, Action[]> = {
    namesakes: [{ label: t('review.namesakes.answer'), onPress: onPick }],
    otherSite: [
      {
        label: t('review.otherSite.answer'),
        onPress: () => corrections.review({ reason: 'otherSite' }),
      },
    ],
    jobType: JOB_TYPE_CHOICES.map((jobType) => ({
      label: JOB_TYPE_NAMES[jobType][language],
      onPress: () => corrections.review({ reason: 'jobType', jobType }),
    })),
  }
  const [first, second] = review
    ? answers[review].map((answer) => ({ ...answer, disabled: corrections.isBusy }))
    : []

  return (
    <>
      {worker && <CandidateRow candidate={worker} isCurrent last />}
      {review && (
        <Notice
          tone="warning"
          title={t(`review.${review}.flag`)}
          message={t(`review.${review}.question`)}
          action={first}
          secondAction={second}
        />
      )}
    </>
  )
}
