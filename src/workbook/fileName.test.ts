import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fileName } from './fileName'

test.each([
  ['A동/B동', 'A동-B동'],
  ['../..', '-'],
  ['..', '_'],
  ['con', 'con_'],
  ['현장\u202excod.', '현장xcod'],
])('%s is saved as %s', (text, name) => expect(fileName(text)).toBe(name))

test('any text gives a name that every system takes', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.oneof(
          fc.constantFrom(...'/\\:*?"<>|. \n'),
          fc.string({ unit: 'binary', maxLength: 1 })
        ),
        maxLength: 200,
        size: 'max',
      }),
      (text) => {
        const name = `${fileName('2027-01-05', 'Safety and health training log', text, 'No. 100000', 'Revision 10')}.xlsx`
        expect(name).not.toMatch(/[\\/:*?"<>|\p{Cc}]/u)
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)
      }
    )
  )
})
