import type { Choice } from '../../components/OptionSheet'
import { useMembership } from '../session/hooks'

export function useSiteOptions(): Choice<string>['options'] {
  return useMembership().sites.map(({ id, name }) => ({ value: id, label: name }))
}
