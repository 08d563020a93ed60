import { pastedInviteSchema } from '@musarok/domain/accounts/links'
import { isWholeInviteToken } from '@musarok/domain/team/inviteToken'
import { getTeam, previewInvite } from '@musarok/domain/team/routes'
import type { InvitePreview, Team } from '@musarok/domain/team/team'
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import type { Api } from '../../api/client'
import { toastError } from '../../components/feedback'
import { useApi, useSessionActions } from '../session/hooks'

/** The team and the subscription both count seats, so they are refreshed together. */
export const SEATS_KEY = 'seats'

export function useTeam(): UseQueryResult<Team> {
  const api = useApi()
  return useQuery({ queryKey: [SEATS_KEY, 'team'], queryFn: () => api.call(getTeam) })
}

export function useInvitePreview(pasted: string): UseQueryResult<InvitePreview> {
  const api = useApi()
  const token = pastedInviteSchema.safeParse(pasted).data ?? ''
  return useQuery({
    queryKey: ['invite', token],
    queryFn: () => api.call(previewInvite, { params: { token } }),
    enabled: isWholeInviteToken(token),
    meta: { persist: false },
    gcTime: 0,
  })
}

/** A write that succeeds only once the screen shows its result. */
export function useTeamChange<Input>(
  write: (api: Api, input: Input) => Promise<unknown>,
  { onError = toastError } = {}
): UseMutationResult<unknown, Error, Input> {
  const api = useApi()
  const queryClient = useQueryClient()
  const { refreshAccount } = useSessionActions()
  const refresh = () =>
    Promise.all([queryClient.invalidateQueries({ queryKey: [SEATS_KEY] }), refreshAccount()])
  return useMutation({
    mutationFn: (input: Input) => write(api, input),
    onSuccess: refresh,
    onError(error) {
      onError(error)
      void refresh()
    },
  })
}
