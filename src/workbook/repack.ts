import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from 'fflate'

/** In EMU, from the sheet's top left corner. */
export interface Frame {
  x: number
  y: number
  width: number
  height: number
}

const DEFAULT_FONT = /<font>.*?<\/font>/
const ARIAL = '<font><sz val="10"/><name val="Arial"/><family val="2"/></font>'
const EMPTY_FRAME = '<a:off x="0" y="0"/><a:ext cx="0" cy="0"/>'

/** What exceljs is given in place of a picture: its place among the pictures. */
export const markerOf = (index: number): ArrayBuffer =>
  new Uint8Array(strToU8(String(index))).buffer

/**
 * Finishes what exceljs has no option for.
 * - Columns are measured in the default font. Its Calibri is a wider typeface in a Korean Excel
 *   and wherever Calibri is missing, which shrinks the page. Arial is as wide everywhere.
 * - It leaves every picture's frame empty, and the iPhone's preview then shows no signature.
 * - It compresses all files or none. Photos only cost time, so they go in here, as they are.
 */
export function repack(
  xlsx: Uint8Array,
  pictures: { bytes: Uint8Array; frame: Frame }[]
): Uint8Array {
  const frames = pictures
    .map(
      ({ frame }) =>
        `<a:off x="${frame.x}" y="${frame.y}"/><a:ext cx="${frame.width}" cy="${frame.height}"/>`
    )
    .values()

  function finished(path: string, content: Uint8Array): Zippable[string] {
    if (path === 'xl/styles.xml') return strToU8(strFromU8(content).replace(DEFAULT_FONT, ARIAL))
    if (path.startsWith('xl/drawings/drawing'))
      return strToU8(strFromU8(content).replaceAll(EMPTY_FRAME, () => frames.next().value ?? ''))
    const picture = path.startsWith('xl/media/') && pictures[Number(strFromU8(content))]
    return picture ? [picture.bytes, { level: 0 }] : content
  }

  const files = Object.entries(unzipSync(xlsx))
    .filter(([path]) => !path.endsWith('/'))
    .map(([path, content]) => [path, finished(path, content)] as const)
  return zipSync(Object.fromEntries(files), { level: 1 })
}
