import { readFileSync, readSync } from 'node:fs'
import { open } from 'node:fs/promises'
import { createRequire } from 'node:module'

/** What we use of `@ffmpeg/core`, an Emscripten module that ships no types. */
interface Core {
  exec(...args: string[]): number
  setLogger(log: (line: { message: string }) => void): void
  FS: {
    filesystems: { WORKERFS: unknown }
    mkdir(path: string): void
    mount(
      system: unknown,
      options: { blobs: { name: string; data: DiskBlob }[] },
      path: string
    ): void
    writeFile(path: string, data: string): void
    readFile(path: string): Uint8Array
  }
}

type CreateCore = (options: {
  instantiateWasm(imports: object, receive: (instance: object) => void): void
}) => Promise<Core>

// Node's types leave WebAssembly to the DOM's.
declare const WebAssembly: {
  Module: new (bytes: Uint8Array) => object
  Instance: new (module: object, imports: object) => object
}

interface DiskBlob {
  size: number
  slice(start: number, end: number): { size: number; bytes: ArrayBuffer }
}

// The core is built for a web worker. With a worker's FileReaderSync it reads a file piece by
// piece, so memory does not grow with the recording.
Object.assign(globalThis, {
  self: globalThis,
  location: { href: import.meta.url },
  FileReaderSync: class {
    readAsArrayBuffer = ({ bytes }: { bytes: ArrayBuffer }): ArrayBuffer => bytes
  },
})

const load = createRequire(import.meta.url)
const createCore = load('@ffmpeg/core') as CreateCore
const compiled = new WebAssembly.Module(readFileSync(load.resolve('@ffmpeg/core/wasm')))

function diskBlob(descriptor: number, size: number): DiskBlob {
  return {
    size,
    slice(start, end) {
      const piece = new Uint8Array(Math.min(end, size) - start)
      return { size: readSync(descriptor, piece, { position: start }), bytes: piece.buffer }
    },
  }
}

interface FfmpegRun {
  output: Uint8Array
  log: string
}

/** Runs ffmpeg on one file, and returns whatever it wrote, even if it then failed. It blocks. */
export async function runFfmpeg(
  file: string,
  inputArgs: string[],
  outputArgs: string[]
): Promise<FfmpegRun> {
  // ffmpeg ends by aborting, which leaks its stack, so each run gets an instance of its own.
  const core = await createCore({
    instantiateWasm: (imports, receive) => receive(new WebAssembly.Instance(compiled, imports)),
  })
  const lines: string[] = []
  core.setLogger(({ message }) => lines.push(message))
  const handle = await open(file)
  try {
    const data = diskBlob(handle.fd, (await handle.stat()).size)
    core.FS.mkdir('/disk')
    core.FS.mount(core.FS.filesystems.WORKERFS, { blobs: [{ name: 'input', data }] }, '/disk')
    core.FS.writeFile('/output', '')
    core.exec(
      '-hide_banner',
      '-nostats',
      ...inputArgs,
      '-i',
      '/disk/input',
      ...outputArgs,
      '/output'
    )
    return { output: core.FS.readFile('/output'), log: lines.join('\n') }
  } finally {
    await handle.close()
  }
}
