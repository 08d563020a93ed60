import type { SafetyDocument } from '@musarok/domain/documents/document'
import { LIMITS } from '@musarok/domain/limits'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { useUploadStatus } from '../../outbox/hooks'
import { useReadOnly } from '../../session/hooks'
import { useRetry } from '../useRetry'
import { RetrySheet } from './RetrySheet'

/** Says why the AI left a draft empty or partial. Nothing, when it did not. */
export function ProblemNotice({ document }: { document: SafetyDocument }): ReactNode {
  const { t } = useTranslation(['processing', 'common'])
  const isReadOnly = useReadOnly()
  const retry = useRetry(document.id)
  const [isChoosing, setChoosing] = useState(false)
  const { problem, status } = document
  // The phone that holds the file says this itself, and offers to share or discard it.
  const isToldByOutbox = useUploadStatus(document.id).refusal?.code === 'recording_too_long'
  if (!problem || status !== 'draft' || (problem === 'tooLong' && isToldByOutbox)) return null

  const actions = {
    action: { label: t('common:retry'), busy: retry.isPending, onPress: () => retry.mutate({}) },
    secondAction: { label: t('again.changeLanguage'), onPress: () => setChoosing(true) },
  }
  return (
    <>
      <Notice
        tone="warning"
        title={t(`problem.${problem}.title`, { minutes: LIMITS.recordingMaxSeconds / 60 })}
        message={t(`problem.${problem}.message`)}
        {...(!isReadOnly && problem !== 'tooLong' && actions)}
      />
      <RetrySheet document={document} visible={isChoosing} onClose={() => setChoosing(false)} />
    </>
  )
}
