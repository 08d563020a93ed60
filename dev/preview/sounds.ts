import { get, set } from 'idb-keyval'
import type { SampleName } from '../samples/samples'

const FILE_KEY = 'sound-file'

const SAMPLE_URLS = import.meta.glob<string>('../samples/*.ogg', {
  eager: true,
  query: '?url',
  import: 'default',
})

export function saveSoundFile(file: File): Promise<void> {
  return set(FILE_KEY, file)
}

export async function readSound(sound: SampleName | 'file'): Promise<ArrayBuffer> {
  const url = SAMPLE_URLS[`../samples/${sound}.ogg`]
  const content = await (url ? fetch(url) : get<File>(FILE_KEY))
  if (!content) throw new Error('Choose an audio file on the page first')
  return content.arrayBuffer()
}
