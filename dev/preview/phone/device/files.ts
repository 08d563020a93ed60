import type { Files, Sharing } from '../../../../src/mobile/src/device/files'
import { simulate, simulator } from '../../simulator'
import type { Disk } from './disk'

export function createFiles(disk: Disk): Files {
  return {
    list: async () => disk.names(),
    size: async (name) => disk.find(name)?.size,
    async sha256(name) {
      const digest = await crypto.subtle.digest('SHA-256', await disk.read(name).arrayBuffer())
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
        ''
      )
    },
    readBase64: (name) =>
      new Promise((resolve, reject) => {
        const reader = new FileReader()
        reader.onload = () => resolve(String(reader.result).replace(/^.*?,/, ''))
        reader.onerror = () => reject(reader.error)
        reader.readAsDataURL(disk.read(name))
      }),
    async writeBase64(name, content) {
      const decoded = await fetch(`data:application/octet-stream;base64,${content}`)
      await disk.write(name, await decoded.blob())
    },
    async download({ url, headers, name, onProgress }) {
      const response = await fetch(url, { headers, cache: 'no-store' })
      if (response.status !== 200) throw new Error(`The download got status ${response.status}`)
      await disk.write(name, await response.blob())
      onProgress?.(1)
    },
    remove: disk.remove,
    freeBytes: async () => simulator.getState().freeBytes,
    uri: async (name) => URL.createObjectURL(disk.read(name)),
    withFormPart: async ({ name, mimeType, range }, send) =>
      send(disk.read(name).slice(range?.start, range?.end, mimeType)),
  }
}

/** A shared file is downloaded, and shared text is shown by the page around the phone. */
export function createSharing(disk: Disk): Sharing {
  return {
    async files(files) {
      for (const { name, title, mimeType } of files) {
        const href = URL.createObjectURL(new Blob([disk.read(name)], { type: mimeType }))
        Object.assign(document.createElement('a'), { href, download: title }).click()
      }
    },
    text: async (sharedText) => simulate({ sharedText }),
  }
}
