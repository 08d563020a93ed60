// The entry of a debug build on a phone: the real adapters, with the fake store.
import { TurboModuleRegistry } from 'react-native'
import { registerApp } from '../../src/mobile/registerApp'
import { createNativeDevice } from '../../src/mobile/src/device/native/createNativeDevice'
import { createFakeBilling } from '../billing/fakeBilling'
import { API_PORT } from './ports'

// `npm run dev` runs on the computer that served this bundle.
/** @type {{ getConstants(): { scriptURL: string } }} */
const sourceCode = TurboModuleRegistry.getEnforcing('SourceCode')
const { scriptURL } = sourceCode.getConstants()
const serverUrl = `http://${new URL(scriptURL).hostname}:${API_PORT}`

const device = createNativeDevice()
const billing = createFakeBilling({ storeUrl: `${serverUrl}/dev/store`, storage: device.storage })

registerApp({ ...device, serverUrl, billing })
