import type { CodeRoute } from '@musarok/domain/accounts/routes'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'
import { call } from '../../api/call'

export type CodeRequest = UseMutationResult<void, Error, { email: string }> & {
  /** Set once a code is on its way. */
  sentTo: string | undefined
  startOver(): void
}

export function useCodeRequest(route: CodeRoute): CodeRequest {
  const [sentTo, setSentTo] = useState<string>()
  const mutation = useMutation({
    async mutationFn({ email }: { email: string }) {
      await call(route, { body: { email } })
      setSentTo(email)
    },
  })
  return { ...mutation, sentTo, startOver: () => setSentTo(undefined) }
}
