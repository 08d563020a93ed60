import { AppState, Linking } from 'react-native'
import type { Clock, Lifecycle, Links } from '../system'

export const clock: Clock = {
  now: () => Date.now(),
  after(milliseconds, run) {
    const timer = setTimeout(run, milliseconds)
    return () => clearTimeout(timer)
  },
}

export const lifecycle: Lifecycle = {
  isActive: () => AppState.currentState === 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active')
    )
    return () => subscription.remove()
  },
}

export const links: Links = {
  initial: async () => (await Linking.getInitialURL()) ?? null,
  onOpen(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
  async open(url) {
    await Linking.openURL(url)
  },
}
