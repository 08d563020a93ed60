import { expect, test } from 'vitest'
import { hazardLine } from './hazard'
import { orderLine } from './lines'

test.each([
  ['Reach in and the ram will crush your arm.', 'Reaching in: the ram can crush the arm'],
  [
    'If you step on the skylight you could fall through.',
    'Stepping on the skylight: risk of falling through',
  ],
  ["There's oil on the stairs, so people slip.", 'Oil on the stairs: risk of slipping'],
  [
    'The acid can splash in your eyes when you pour it.',
    'Acid can splash in the eyes when pouring it',
  ],
  ['Wet cement will give you a chemical burn.', 'Wet cement can cause a chemical burn'],
  ['The noise is gonna wreck your hearing.', 'Noise can damage the hearing'],
  ["There's no rail on the landing.", 'There is no rail on the landing'],
  ["The sheets won't hold you.", 'Sheets will not hold workers'],
])('a hazard: %s', (said, line) => {
  expect(hazardLine(said)).toBe(line)
})

test.each([
  ["I don't want to see any smoking.", 'No smoking'],
  ["I don't want you to lift it alone.", 'Do not lift it alone'],
  ['The mixer gets unplugged before you clean it.', 'The mixer to be unplugged before cleaning it'],
  ['Tell me straight away.', 'Tell the meeting leader at once'],
])('an order: %s', (said, line) => {
  expect(orderLine(said)).toBe(line)
})
