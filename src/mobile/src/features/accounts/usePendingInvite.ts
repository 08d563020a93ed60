import type { Account } from '@musarok/domain/accounts/account'
import { inviteTokenIn } from '@musarok/domain/accounts/links'
import { joinByInvite } from '@musarok/domain/accounts/routes'
import type { UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'
import { useDevice } from '../../device/context'
import { useAccountChange } from './api'

const INVITE_KEY = 'invite.pending'

export interface PendingInvite {
  /** Empty when there is none. */
  token: string
  /** Takes a code or a whole link. */
  set(pasted: string): void
}

/** Kept on disk, so that it lasts through sign-up, the visit to Kakao and a killed app. */
export function usePendingInvite(): PendingInvite {
  const { storage } = useDevice()
  const [token, setToken] = useState(() => storage.get(INVITE_KEY) ?? '')
  return {
    token,
    set(pasted) {
      const next = inviteTokenIn(pasted) ?? pasted.trim()
      storage.set(INVITE_KEY, next)
      setToken(next)
    },
  }
}

/** Accepts an invite for the signed-in user. */
export function useJoin(invite: PendingInvite): UseMutationResult<Account, Error, string> {
  return useAccountChange(async (api, token: string) => {
    const account = await api.call(joinByInvite, { body: { invite: token } })
    invite.set('')
    return account
  })
}
