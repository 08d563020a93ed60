import fc from 'fast-check'

const act = (weight: number, name: string, details = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...details }),
})

const field = fc.constantFrom('workSummary', 'instructions', 'place', 'hazards')
const milliseconds = fc.integer({ min: 250, max: 7_000 })

const ANY_TIME = [
  act(8, 'wait', { milliseconds }),
  act(6, 'type', { field }),
  act(2, 'addPhoto'),
  act(2, 'caption', { choice: fc.nat() }),
  act(1, 'removePhoto', { choice: fc.nat() }),
  act(1, 'sign'),
  act(2, 'toggleNetwork'),
  act(1, 'toggleScreen'),
  act(1, 'cutLink'),
]
const KILLS = [
  act(2, 'kill'),
  // Between two writes to the phone's storage, where the queue is halfway through a step.
  act(3, 'killMidWrite', { milliseconds, writes: fc.nat(8) }),
]

const steps = (minLength: number, maxLength: number, ...acts) =>
  fc.array(fc.oneof(...acts), { minLength, maxLength, size: 'max' })

const fault = fc.oneof(
  { weight: 9, arbitrary: fc.constant(undefined) },
  {
    weight: 3,
    arbitrary: fc.constantFrom('drop', 'loseReply', 'loseReply', 'badGateway', 'portal'),
  },
  { weight: 1, arbitrary: fc.record({ cutAfter: fc.integer({ min: 1, max: 20_000 }) }) }
)

const scripts = fc.record({
  startsOffline: fc.boolean(),
  rewritesHeads: fc.boolean(),
  whileRecording: steps(4, 14, ...ANY_TIME, act(3, 'toggleCall'), act(1, 'togglePause')),
  // A kill ends the recording too: the next launch recovers it.
  ending: fc.oneof(act(5, 'stop'), ...KILLS),
  afterwards: steps(4, 14, ...ANY_TIME, ...KILLS),
  /** What each request meets, in turn. The link is sound after the last. */
  faults: fc.array(fault, { minLength: 60, maxLength: 60 }),
})

/** One meeting and its mishaps. The same seed gives the same script. */
export function scriptFor(seed: number) {
  return fc.sample(scripts, { seed, numRuns: 1, unbiased: true })[0]
}
