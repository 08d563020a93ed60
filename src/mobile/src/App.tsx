import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { useEffect, type ReactNode } from 'react'
import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { followDevice } from './api/queryClient'
import { ErrorBoundary } from './components/ErrorBoundary'
import { FeedbackHost } from './components/FeedbackHost'
import { colors } from './components/theme'
import { DeviceContext } from './device/context'
import type { Device } from './device/device'
import { SessionProvider } from './features/session/SessionProvider'
import { createSessionStore, type SessionStore } from './features/session/store'
import { Navigator } from './Navigator'
import { ACCOUNT_SERVICES } from './services'

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.ground, primary: colors.accent },
}

const stores = new WeakMap<Device, SessionStore>()

// Android may mount the root again while the process, and a recording in it, lives on.
function sessionStoreOf(device: Device): SessionStore {
  let store = stores.get(device)
  if (!store) {
    followDevice(device)
    store = createSessionStore(device, ACCOUNT_SERVICES)
    stores.set(device, store)
  }
  return store
}

interface Props {
  device: Device
  /** The first screen is drawn, so the splash screen can go. */
  onReady?(): void
}

export function App({ device, onReady }: Props): ReactNode {
  useEffect(() => {
    onReady?.()
  }, [onReady])

  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="dark-content" />
          <ErrorBoundary>
            <SessionProvider store={sessionStoreOf(device)}>
              <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
                <Navigator />
              </NavigationContainer>
            </SessionProvider>
            <FeedbackHost />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  )
}
