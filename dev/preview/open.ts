import { sendSignal } from './signals'

if (location.hash) {
  sendSignal('link', decodeURIComponent(location.hash.slice(1)))
  window.close()
}
