import jsQR from 'jsqr'
import type { ReactNode } from 'react'
import { TaskButton } from '../controls'

const SCAN_SIZE = 600
const QUIET_ZONE = 40

/** Reads the QR code off the phone's screen, as an attendee's camera would. */
async function scanScreen(): Promise<string | undefined> {
  const drawings = document.querySelector('iframe')?.contentDocument?.querySelectorAll('svg') ?? []
  const [largest] = [...drawings].sort((a, b) => b.clientHeight - a.clientHeight)
  const camera = new OffscreenCanvas(SCAN_SIZE, SCAN_SIZE).getContext('2d')
  if (!largest || !camera) return undefined

  const image = new Image()
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(largest))}`
  await image.decode()
  camera.fillStyle = 'white'
  camera.fillRect(0, 0, SCAN_SIZE, SCAN_SIZE)
  camera.drawImage(
    image,
    QUIET_ZONE,
    QUIET_ZONE,
    SCAN_SIZE - 2 * QUIET_ZONE,
    SCAN_SIZE - 2 * QUIET_ZONE
  )
  return jsQR(camera.getImageData(0, 0, SCAN_SIZE, SCAN_SIZE).data, SCAN_SIZE, SCAN_SIZE)?.data
}

async function openSignPage(): Promise<void> {
  const url = await scanScreen()
  if (!url) throw new Error('There is no QR code on the phone. Press “Show signing QR” first.')
  window.open(url, '_blank', 'popup,width=390,height=800')
}

export function MeetingPanel(): ReactNode {
  return (
    <>
      <p>
        On the phone, press <strong>New meeting</strong>, then <strong>Show signing QR</strong>, and
        sign as a worker:
      </p>
      <TaskButton run={openSignPage}>Open the sign page</TaskButton>
      <p>
        Go back and press <strong>Stop</strong>. Check the minutes, then press{' '}
        <strong>Finalize</strong> and <strong>Export</strong>. The Excel file arrives as a download.
      </p>
    </>
  )
}
