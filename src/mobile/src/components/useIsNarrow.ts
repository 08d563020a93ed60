import { useWindowDimensions } from 'react-native'

/** Two main buttons fit side by side here only without their icons. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < 375
}
