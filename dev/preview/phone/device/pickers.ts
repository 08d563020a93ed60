import { LIMITS } from '@musarok/domain/limits'
import type { FilePicker, Photos } from '../../../../src/mobile/src/device/files'
import { clock } from './clock'
import type { Disk } from './disk'

const ACCEPTED = { audio: 'audio/*', roster: '.xlsx,.xls,.csv,.txt' }

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  })
  document.body.append(input)
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])])
    input.click()
  }).finally(() => input.remove())
}

export function createFilePicker(disk: Disk): FilePicker {
  return {
    async pick(kind) {
      const [file] = await chooseFiles(ACCEPTED[kind], false)
      if (!file) return undefined
      const name = `${crypto.randomUUID()}.${file.name.split('.').at(-1)}`
      await disk.write(name, new Blob([await file.arrayBuffer()]))
      return {
        name,
        title: file.name,
        mimeType: file.type || 'application/octet-stream',
        bytes: file.size,
      }
    },
  }
}

export function createPhotos(disk: Disk): Photos {
  return {
    async pick(source, atMost) {
      const files = await chooseFiles('image/*', source === 'gallery')
      return Promise.all(
        files.slice(0, atMost).map(async (file) => {
          const name = `${crypto.randomUUID()}.jpg`
          await disk.write(name, await scaledDown(file))
          return { name, takenAt: new Date(clock.now()).toISOString() }
        })
      )
    },
  }
}

async function scaledDown(file: File): Promise<Blob> {
  const image = await createImageBitmap(file)
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(image.width, image.height))
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale)
  )
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height)
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 })
}
