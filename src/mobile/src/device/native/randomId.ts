// Hermes has no `crypto.getRandomValues`.
import 'react-native-get-random-values'
import { v4 } from 'uuid'

export function randomId(): string {
  return v4()
}
