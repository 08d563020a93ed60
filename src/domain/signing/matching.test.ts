import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { SIGN_TEXTS } from './languages'
import { matchWorker, withoutSigners } from './matching'
import { attendanceSchema, signatureNamed, withSignature } from './submission'

const letters = fc.array(fc.constantFrom(...'김민수숙王伟aăễđeийеёสม'), {
  minLength: 1,
  maxLength: 8,
})
const blanks = fc.string({
  unit: fc.constantFrom(...' \t\u00a0\u3000\u3164\u115f\uffa0\u200b\u2060\ufeff\u2800'),
  maxLength: 3,
})
const isSameName = (first, second) => signatureNamed([{ name: first }], second) !== undefined

describe('names', () => {
  test('match however they are composed, cased and spaced', () => {
    const form = fc.constantFrom('NFC', 'NFD', 'NFKD')
    fc.assert(
      fc.property(letters, blanks, form, fc.boolean(), (name, gap, form, shouts) => {
        const typed = (gap + name.join(gap)).normalize(form)
        return isSameName(name.join(''), shouts ? typed.toUpperCase() : typed)
      })
    )
  })

  test('never match loosely: one other letter or accent is another name', () => {
    fc.assert(
      fc.property(letters, letters, letters, (name, [one], [other]) => {
        return isSameName(name.join('') + one, name.join('') + other) === (one === other)
      })
    )
  })

  test('of nothing but blanks are refused with the reason', () => {
    fc.assert(
      fc.property(
        blanks,
        (name) =>
          attendanceSchema.shape.name.safeParse(name).error?.issues[0].message === 'name_blank'
      )
    )
  })
})

describe('matching', () => {
  const worker = fc.record({
    id: fc.uuid(),
    jobType: fc.constantFrom('office', 'nonOffice'),
    usedThisBrowser: fc.boolean(),
    isAtSite: fc.boolean(),
    hasLeft: fc.boolean(),
    hasSigned: fc.boolean(),
  })
  const known = fc.array(worker, { maxLength: 4 })

  test('never gives a worker two signatures, and does not depend on the order of the rows', () => {
    fc.assert(
      fc.property(known, (workers) => {
        const match = matchWorker(workers, 'office')
        expect(match.worker?.hasSigned).not.toBe(true)
        expect(matchWorker(workers.toReversed(), 'office')).toEqual(match)
      }),
      { numRuns: 500 }
    )
  })

  test('a signature that is not matched yet stands for one worker of its name', () => {
    const crew = ['김민수', '김민수', '王伟', '이서준'].map((name, id) => ({
      id: String(id),
      name,
    }))
    const signatures = [
      { name: '김 민수', workerId: null },
      { name: 'Wang Wei', workerId: '2' },
    ]
    expect(withoutSigners(crew, signatures).map(({ name }) => name)).toEqual(['김민수', '이서준'])
  })
})

test('an unsent signature is listed once, and "same person" only adds its suggestion', () => {
  const unsent = { id: 'a', name: '김민수', jobType: 'office', suggestion: '난간', signedAt: '' }
  const listed = withSignature(withSignature([], unsent), unsent)
  const again = { ...unsent, id: 'b', suggestion: '조명', samePerson: true }
  expect(withSignature(listed, again)).toMatchObject([
    { id: 'a', method: 'managerPhone', suggestion: '난간\n조명' },
  ])
})

test('every language states all four terms of the privacy notice', () => {
  for (const { privacy } of Object.values(SIGN_TEXTS)) expect(privacy.terms).toHaveLength(4)
})
