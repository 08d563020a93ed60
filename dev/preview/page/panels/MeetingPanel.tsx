import jsQR from 'jsqr'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import * as en from '../../../../src/mobile/src/i18n/locales/en'
import * as ko from '../../../../src/mobile/src/i18n/locales/ko'
import { simulator } from '../../simulator'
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

/** A button's English label, with the Korean one while the phone shows that. */
function Label({ of }: { of(texts: typeof en | typeof ko): string }): ReactNode {
  const isKorean = useStore(simulator, ({ language }) => language === 'ko')
  return (
    <>
      <strong>{of(en)}</strong>
      {isKorean && (
        <>
          {' '}
          <span lang="ko">({of(ko)})</span>
        </>
      )}
    </>
  )
}

export function MeetingPanel(): ReactNode {
  return (
    <>
      <p>
        On the phone, press <Label of={({ documents }) => documents.home.newMeeting} />, then{' '}
        <Label of={({ recorder }) => recorder.showQr} />, and sign as a worker:
      </p>
      <TaskButton run={openSignPage}>Open the sign page</TaskButton>
      <p>
        Press <Label of={({ recorder }) => recorder.stopShort} />. Check the minutes, then press{' '}
        <Label of={({ documents }) => documents.finalize.action} /> and{' '}
        <Label of={({ exporting }) => exporting.action} /> to download the Excel file.
      </p>
    </>
  )
}
