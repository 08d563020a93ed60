import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { LIMITS, RATES } from './limits'

const UNITS = { KB: 2 ** 10, MB: 2 ** 20, s: 1, min: 60, h: 3_600, d: 86_400 }

function amountIn(text: string) {
  const [number, unit] = text.split(' ')
  return Number(number.replaceAll(',', '')) * (unit ? UNITS[unit] : 1)
}

test('docs/limits.md states every limit and rate', () => {
  const rows = readFileSync('docs/limits.md', 'utf8').matchAll(/^\| `(\w+)` +\| (.+?) +\|/gm)
  const stated = [...rows].map(([, name, text]) => {
    const [count, perSeconds] = text.split(' in ').map(amountIn)
    return [name, perSeconds ? { count, perSeconds } : count]
  })
  expect(Object.fromEntries(stated)).toEqual({ ...LIMITS, ...RATES })
})
