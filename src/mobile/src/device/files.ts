export interface FileSlice {
  name: string
  mimeType: string
  /** Bytes `start` up to `end`. Without it, the whole file. */
  range?: { start: number; end: number }
}

export interface Download {
  url: string
  headers: Record<string, string>
  name: string
  onProgress?(fraction: number): void
}

/**
 * One flat folder that survives a wiped cache and stays out of backups.
 * Files go by name alone, because the folder's path changes when iOS updates the app.
 */
export interface Files {
  list(): Promise<string[]>
  /** `undefined` when there is no such file. */
  size(name: string): Promise<number | undefined>
  /** Lower-case hexadecimal. */
  sha256(name: string): Promise<string>
  readBase64(name: string): Promise<string>
  writeBase64(name: string, content: string): Promise<void>
  /** Rejects, and leaves no file, unless the whole body arrived with status 200. */
  download(request: Download): Promise<void>
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>
  freeBytes(): Promise<number>
  /** An address for `<Image>`. It holds for this launch only. */
  uri(name: string): Promise<string>
  /** Lends `send` a value for `FormData.append`. */
  withFormPart<T>(slice: FileSlice, send: (part: Blob) => Promise<T>): Promise<T>
}

export interface PickedFile {
  /** The name of its copy in `Files`. */
  name: string
  /** What the user called it. */
  title: string
  mimeType: string
  bytes: number
}

export interface FilePicker {
  /** `undefined` when the user cancels. */
  pick(kind: 'audio' | 'roster'): Promise<PickedFile | undefined>
}

export interface PickedPhoto {
  /** An upright JPEG in `Files`, scaled down to the photo limit. */
  name: string
  takenAt: string
}

export interface Photos {
  /** Empty when the user cancels. The camera needs its permission first. */
  pick(source: 'camera' | 'gallery', atMost: number): Promise<PickedPhoto[]>
}

export interface SharedFile {
  /** In `Files`. */
  name: string
  /** The file name that the other app sees. */
  title: string
  mimeType: string
}

/** The system's share sheet. Cancelling is no error. */
export interface Sharing {
  /** Several go in one sheet. Android answers once an app is chosen, and a second would cover it. */
  files(files: SharedFile[]): Promise<void>
  text(message: string): Promise<void>
}
