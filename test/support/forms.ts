import { randomUUID } from 'node:crypto'
import { blankHazardRow } from '@musarok/domain/documents/content'
import type { Form } from '@musarok/domain/documents/document'
import { drawSignature } from '@musarok/domain/signing/draw'
import type { Printing } from '@musarok/workbook/forms/printing'
import ExcelJS from 'exceljs'
import { strFromU8, unzipSync } from 'fflate'
import { strokesFor } from './signing'

const FAMILY = [...'김이박최정강조윤장임한오서']
const GIVEN =
  '민수 영호 성진 지훈 미경 동현 상철 재원 경수 은주 태식 병준 현우 정희 광수 승민 종대'.split(' ')

export const crewNames = (count: number): string[] =>
  Array.from({ length: count }, (_, n) => FAMILY[n % FAMILY.length] + GIVEN[n % GIVEN.length])

export const hazards = (...rows: object[]) =>
  rows.map((row) => ({ ...blankHazardRow(randomUUID()), ...row }))

const START = Date.parse('2027-01-05T07:00:00+09:00')
const after = (seconds: number) => new Date(START + seconds * 1000).toISOString()

interface Options
  extends Partial<Omit<Form, 'photos'>>, Partial<Pick<Printing, 'language' | 'finalization'>> {
  signers?: (string | object)[]
  photos?: { image: Uint8Array; caption?: string }[]
}

/** A final form, without a server. */
export function printing({
  signers = ['김민수'],
  photos = [],
  language = 'ko',
  finalization,
  ...form
}: Options = {}): Printing {
  const images = {}
  const withImage = (image: Uint8Array) => {
    const id = randomUUID()
    images[id] = image
    return id
  }
  const signatures = signers.map((signer, n) => {
    const given = typeof signer === 'string' ? { name: signer } : signer
    return {
      id: withImage(drawSignature(given.strokes ?? strokesFor(given.name))),
      workerId: null,
      jobType: 'nonOffice',
      method: 'qr',
      suggestion: '',
      review: null,
      signedAt: after(400 + n * 14),
      ...given,
    }
  })
  return {
    language,
    images,
    finalization:
      finalization === undefined
        ? { edition: 1, at: after(1080), byName: '오태식', sha256: '7c1e94b0a35f62d8'.repeat(4) }
        : finalization,
    form: {
      id: randomUUID(),
      siteId: randomUUID(),
      number: 128,
      type: 'tbm',
      date: '2027-01-05',
      organizationName: '한빛건설',
      timeZone: 'Asia/Seoul',
      siteName: '성수동 현장',
      authorName: '오태식',
      createdAt: after(0),
      fields: {},
      hazards: [],
      enteredMinutes: null,
      recordedSeconds: 600,
      recordings: [
        {
          id: randomUUID(),
          state: 'stored',
          language: 'ko',
          startedAt: after(0),
          isImported: false,
          durationSec: 600,
        },
      ],
      photos: photos.map(({ image, caption = '' }) => ({
        id: withImage(image),
        caption,
        takenAt: after(300),
      })),
      signatures,
      aiDrafted: false,
      changedAfterFinal: false,
      ...form,
    },
  }
}

export const filesIn = (zip: Uint8Array) => unzipSync(new Uint8Array(zip))

/** An .xlsx as its reader meets it. */
export async function openWorkbook(bytes: Uint8Array) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes))
  const cells = []
  for (const sheet of workbook.worksheets)
    sheet.eachRow((row) => row.eachCell((cell) => cell.master === cell && cells.push(cell)))
  const values = cells.map(({ value }) => value)
  return {
    sheets: workbook.worksheets,
    cells,
    values,
    text: values.join('\n').replaceAll('\u00a0', ' '),
    images: (extension: string) =>
      workbook.model.media.filter((image) => image.extension === extension),
    xml: (path: string) => strFromU8(filesIn(bytes)[path]),
  }
}
