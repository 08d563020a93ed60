import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addsToRoster, planImport } from './roster'

const kim = (employer = '', rest = {}) => ({
  name: '김민수',
  employer,
  isAtSite: true,
  hasLeft: false,
  ...rest,
})
const elsewhere = { isAtSite: false }

test.each([
  ['the same firm in another spelling', [kim('(주)대성')], [kim('대성')], ['known']],
  ['a signer, who gave no firm', [kim('대성')], [kim()], ['known']],
  ['another firm', [kim('대성')], [kim('한빛')], ['new']],
  ['two rows for one worker', [kim(), kim('대성')], [kim('대성')], ['new', 'known']],
  ['the only one in the organisation', [kim()], [kim('', elsewhere)], ['joins']],
  ['two at other sites', [kim()], [kim('', elsewhere), kim('', elsewhere)], ['new']],
  ['one who left', [kim()], [kim('', { hasLeft: true })], ['left']],
  ['one who left and one who stayed', [kim()], [kim(), kim('', { hasLeft: true })], ['known']],
])('a namesake: %s', (_, rows, stored, outcomes) => {
  expect(planImport(rows, stored).map(({ outcome }) => outcome)).toEqual(outcomes)
})

test('no two rows share a worker, and importing twice adds nobody', () => {
  const person = {
    name: fc.constantFrom('김민수', '김 민수', '이영호'),
    employer: fc.constantFrom('', '대성', '한빛'),
  }
  const worker = fc.record({ ...person, isAtSite: fc.boolean(), hasLeft: fc.boolean() })
  fc.assert(
    fc.property(fc.array(fc.record(person)), fc.array(worker), (rows, stored) => {
      const plan = planImport(rows, stored)
      const paired = plan.flatMap(({ worker }) => worker ?? [])
      expect(new Set(paired).size).toBe(paired.length)

      const enrolled = plan.filter(({ outcome }) => outcome !== 'left')
      const after = [
        ...stored.filter((each) => !enrolled.some(({ worker }) => worker === each)),
        ...enrolled.map(({ row, worker }) =>
          kim(worker?.employer || row.employer, { name: row.name })
        ),
      ]
      expect(planImport(rows, after).filter(addsToRoster)).toEqual([])
    }),
    { numRuns: 2_000 }
  )
})
