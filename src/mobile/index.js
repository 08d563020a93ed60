import { createNativeDevice } from './src/device/native/createNativeDevice'
import { registerApp } from './registerApp'

registerApp(createNativeDevice())
