import { createRoot } from 'react-dom/client'
import { App } from '../../../src/mobile/src/App'
import { storeSignIn } from '../localData'
import { sendSignal } from '../signals'
import { simulate, simulator } from '../simulator'
import { advanceClock } from './device/clock'
import { createBrowserDevice } from './device/createBrowserDevice'
import { followTextScale } from './textScale'
import './phone.css'

// A browser test says in the address who is signed in, and under what conditions.
const address = new URL(location.href)
const { signedIn, conditions = {} } = JSON.parse(address.searchParams.get('given') ?? '{}')
if (signedIn) storeSignIn(signedIn)
simulate(conditions)
address.searchParams.delete('given')
history.replaceState(null, '', address)

const device = await createBrowserDevice()
followTextScale()

// The browser tests' handle on the phone. They wait for it, so it comes once the app is drawn.
function exposeControls(): void {
  Object.assign(window, {
    phone: { device, simulate, state: simulator.getState, advanceClock, sendSignal },
  })
}

createRoot(document.getElementById('root')!).render(
  <App device={device} onReady={exposeControls} />
)
