import { createStore, entries, promisifyRequest } from 'idb-keyval'

/** Files in IndexedDB. A write resolves once it would survive a reload. */
export interface Disk {
  names(): string[]
  find(name: string): Blob | undefined
  /** Throws when there is no such file. */
  read(name: string): Blob
  write(name: string, content: Blob): Promise<void>
  /** One at a time for each file. */
  append(name: string, chunk: Blob): Promise<void>
  remove(name: string): Promise<void>
}

export async function openDisk(): Promise<Disk> {
  // A file is its chunks, keyed by name and offset, so that appending rewrites nothing.
  const chunks = createStore('phone-files', 'chunks')
  const files = new Map<string, Blob>()

  const chunksOf = (name: string) => IDBKeyRange.bound([name, 0], [name, Infinity])
  const change = (apply: (store: IDBObjectStore) => void) =>
    chunks('readwrite', (store) => {
      apply(store)
      return promisifyRequest(store.transaction)
    })
  const extend = (name: string, chunk: Blob) =>
    files.set(name, new Blob([files.get(name) ?? '', chunk]))

  for (const [[name], chunk] of await entries<[string, number], Blob>(chunks)) extend(name, chunk)

  return {
    names: () => [...files.keys()],
    find: (name) => files.get(name),
    read(name) {
      const file = files.get(name)
      if (!file) throw new Error(`There is no file named ${name}`)
      return file
    },
    async write(name, content) {
      await change((store) => {
        store.delete(chunksOf(name))
        store.put(content, [name, 0])
      })
      files.set(name, content)
    },
    async append(name, chunk) {
      await change((store) => store.put(chunk, [name, files.get(name)?.size ?? 0]))
      extend(name, chunk)
    },
    async remove(name) {
      await change((store) => store.delete(chunksOf(name)))
      files.delete(name)
    },
  }
}
