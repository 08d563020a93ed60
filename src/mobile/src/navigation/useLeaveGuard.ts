import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { confirmDiscard } from '../components/feedback'

const GOING_BACK = ['GO_BACK', 'POP', 'NAVIGATE']

/** Asks before going back from typed text. Leaving with `replace` or `popTo` after a save is free. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation()
  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (!GOING_BACK.includes(action.type)) return navigation.dispatch(action)
    void confirmDiscard().then((agreed) => agreed && navigation.dispatch(action))
  })
}
