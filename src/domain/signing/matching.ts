import { matchKey } from '../text'
import type { JobType } from '../workers/jobType'
import type { ReviewReason, Signature } from './signature'

/** A worker of the signer's name, or one as whom this browser signed under that name. */
export interface KnownWorker {
  id: string
  jobType: JobType
  usedThisBrowser: boolean
  isAtSite: boolean
  hasLeft: boolean
  /** This document. */
  hasSigned: boolean
}

export type Match =
  | { kind: 'known'; worker: KnownWorker; review: ReviewReason | null }
  | { kind: 'namesakes' }
  | { kind: 'new' }

export function jobTypeReview(worker: { jobType: JobType }, signed: JobType): ReviewReason | null {
  return worker.jobType === signed ? null : 'jobType'
}

/** Those who left count only where nobody of that name is still there. */
function preferPresent(workers: KnownWorker[]): KnownWorker[] {
  const present = workers.filter((worker) => !worker.hasLeft)
  return present.length > 0 ? present : workers
}

/**
 * Whose a new signature is: the browser tells first, then the site, then the organisation.
 * The signer is nobody who has signed this document, because "same person?" came before.
 */
export function matchWorker(known: KnownWorker[], jobType: JobType): Match {
  const byBrowser = known.filter((worker) => worker.usedThisBrowser)
  const atSite = known.filter((worker) => worker.isAtSite)
  const byName = preferPresent(atSite.length > 0 ? atSite : known)
  const likeliest = byBrowser.some((worker) => !worker.hasSigned) ? byBrowser : byName

  const worker = likeliest.find(({ hasSigned }) => !hasSigned)
  if (!worker) return { kind: 'new' }
  if (likeliest.length > 1) return { kind: 'namesakes' }
  const isStranger = !worker.isAtSite && !worker.usedThisBrowser
  return {
    kind: 'known',
    worker,
    review: isStranger ? 'otherSite' : jobTypeReview(worker, jobType),
  }
}

/** Who has not signed. A signature that has no worker yet stands for one worker of its name. */
export function withoutSigners<Worker extends { id: string; name: string }>(
  crew: Worker[],
  signatures: Signature[]
): Worker[] {
  const signedIds = new Set(signatures.map(({ workerId }) => workerId))
  const unmatched = signatures.filter(({ workerId }) => !workerId).map(({ name }) => matchKey(name))
  return crew.filter(({ id, name }) => {
    if (signedIds.has(id)) return false
    const index = unmatched.indexOf(matchKey(name))
    if (index >= 0) unmatched.splice(index, 1)
    return index < 0
  })
}
