import { expect, test } from 'vitest'
import { simulate } from './simulate'

test(
  '20 meetings with kills, calls and a failing link lose nothing',
  { timeout: 240_000 },
  async () => {
    const { failures, events } = await simulate({
      firstSeed: Number(process.env.SEED ?? 1),
      runs: 20,
    })

    expect(failures).toEqual([])
    const mishaps = ['kill', 'killMidWrite', 'toggleCall', 'cutLink', 'loseReply', 'badGateway']
    expect(Object.keys(events)).toEqual(expect.arrayContaining(mishaps))
  }
)
