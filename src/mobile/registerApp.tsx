import { AppRegistry } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import app from './app.json'
import { App } from './src/App'
import type { Device } from './src/device/device'

function hideSplash(): void {
  void BootSplash.hide({ fade: true })
}

export function registerApp(device: Device): void {
  const Root = () => <App device={device} onReady={hideSplash} />
  AppRegistry.registerComponent(app.name, () => Root)
}
