import type { Account } from '@musarok/domain/accounts/account'
import { DEFAULT_TIME_ZONE } from '@musarok/domain/calendar'
import type { SafetyDocument } from '@musarok/domain/documents/document'
import type { DocumentHead, Item } from '../items'
import { kindOf } from '../kinds/kinds'

function siteName({ membership }: Account, siteId: string): string | undefined {
  return membership?.sites.find(({ id }) => id === siteId)?.name
}

export function blankDocument(head: DocumentHead, account: Account): SafetyDocument {
  const organization = account.membership?.organization
  return {
    ...head,
    number: null,
    status: 'draft',
    revision: 0,
    updatedAt: head.createdAt,
    organizationName: organization?.name ?? '',
    timeZone: organization?.timeZone ?? DEFAULT_TIME_ZONE,
    siteName: siteName(account, head.siteId) ?? '',
    authorName: account.name,
    fields: {},
    hazards: [],
    enteredMinutes: null,
    recordedSeconds: 0,
    recordings: [],
    photos: [],
    signatures: [],
    transcript: '',
    evidence: [],
    aiDrafted: false,
    changedAfterFinal: false,
    processing: null,
    problem: null,
    finalization: null,
  }
}

/** The server's last word on a document, with that document's queued `items` laid over it. */
export function viewOf(
  known: SafetyDocument | undefined,
  items: Item[],
  account: Account
): SafetyDocument | undefined {
  const create = items.find((item) => item.kind === 'create')
  const base = known ?? (create && blankDocument(create.document, account))
  // A final form is shown and exported exactly as it was signed off.
  if (!base || base.status === 'final' || items.length === 0) return base

  // Refused text stays in its field, where the user can mend it.
  const view = items
    .filter((item) => !item.refusal || item.kind === 'edit')
    .reduce((document, item) => kindOf(item).layOver?.(document, item) ?? document, base)
  return { ...view, siteName: siteName(account, view.siteId) ?? view.siteName }
}
