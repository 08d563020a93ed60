import { buffer } from 'node:stream/consumers'
import { expect, onTestFinished, test, vi } from 'vitest'
import { serveDuringTest } from '../../../../test/support/httpServer'
import { babble } from '../../../../test/support/sounds'
import { createApiRecogniser, type Endpoint } from './apiRecogniser'

type Fields = Record<string, string | Blob>
type Reply = [status: number, body: unknown] | undefined

async function hear(
  reply: (fields: Fields) => Reply,
  terms: string[] = [],
  endpoint: Partial<Endpoint> = {}
) {
  const requests: { path?: string; authorization?: string; fields: Fields }[] = []
  const url = await serveDuringTest(async (request, response) => {
    const headers = { 'content-type': request.headers['content-type']! }
    const fields = Object.fromEntries(
      await new Response(await buffer(request), { headers }).formData()
    )
    requests.push({ path: request.url, authorization: request.headers.authorization, fields })
    const [status, body] = reply(fields) ?? []
    if (status)
      response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body))
  })
  const recogniser = createApiRecogniser({ url: `${url}/v1/`, ...endpoint })
  const words = await recogniser.recognise({ samples: babble(4), language: 'ko', terms })
  return { requests, words, text: words.map(({ text }) => text).join(' ') }
}

const verbose = (
  ...segments: [text: string, start: number, end: number, sureness: number][]
): Reply => [
  200,
  {
    text: segments.map(([text]) => text).join('\n'),
    segments: segments.map(([text, start, end, avg_logprob], id) => ({
      id,
      text,
      start,
      end,
      avg_logprob,
      no_speech_prob: null,
    })),
  },
]

test('sends a window as WAV with the model, key and hint, and times the words', async () => {
  const { requests, words } = await hear(() => verbose([' 덮개 닫아요.', 1, 3, -0.2]), ['개구부'], {
    model: 'large',
    key: 'secret',
  })
  expect(requests).toMatchObject([
    {
      path: '/v1/audio/transcriptions',
      authorization: 'Bearer secret',
      fields: {
        model: 'large',
        language: 'ko',
        response_format: 'verbose_json',
        prompt: expect.stringContaining('개구부'),
      },
    },
  ])
  expect((requests[0].fields.file as Blob).size).toBe(44 + 4 * 32_000)
  expect(words).toMatchObject([
    { text: '덮개', start: 1, logProbability: -0.2 },
    { text: '닫아요.', end: 3 },
  ])
})

test('asks for plain text when the model has no time stamps', async () => {
  const { words } = await hear(({ response_format }) =>
    response_format === 'json'
      ? [200, { text: '조심하세요.', usage: { type: 'duration', seconds: 4 } }]
      : [400, { error: { message: 'Currently do not support verbose_json for large' } }]
  )
  expect(words).toMatchObject([{ text: '조심하세요.', start: 0, end: 4 }])
})

test('drops guesses at noise, named sounds and an echo of the hint', async () => {
  expect((await hear(() => verbose([' 고추장', 0, 1, -1.3], [' [음악]', 1, 4, -0.3]))).text).toBe(
    ''
  )
  const echoing = ({ prompt }: Fields) =>
    prompt ? verbose([' 안전모 턱끈 확인!', 0, 2, -0.7]) : verbose()
  expect((await hear(echoing, ['안전모', '턱끈'])).text).toBe('')
})

test.each<[string, Reply, string, number?]>([
  ['refuses', [401, { error: 'Unauthorized' }], 'status 401'],
  ['answers a web page', [200, '<html>'], 'JSON'],
  ['answers other JSON', [200, { error: 'failed to process audio' }], 'text'],
  ['hangs', undefined, 'no answer within', 0.1],
])('fails with the reason when the endpoint %s', async (_, reply, reason, limitSeconds) => {
  await expect(hear(() => reply, [], { limitSeconds })).rejects.toMatchObject({
    code: 'recognition_failed',
    message: expect.stringContaining(reason),
  })
})

test('an endpoint that hangs twice is not waited for again, until it has had a rest', async () => {
  const url = await serveDuringTest(() => {})
  const { recognise } = createApiRecogniser({ url, limitSeconds: 0.1 })
  const hearOne = () => recognise({ samples: babble(1), language: 'ko', terms: [] })
  for (const reason of ['within 0.1 s', 'within 0.025 s', 'stopped answering'])
    await expect(hearOne()).rejects.toThrow(reason)

  vi.setSystemTime(Date.now() + 60_000)
  onTestFinished(() => vi.useRealTimers())
  await expect(hearOne()).rejects.toThrow('within 0.1 s')
})
