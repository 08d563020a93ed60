import { z } from 'zod'
import { MinutesError } from '../writer'
import { type Answer, answerSchema } from './prompt'

export interface Endpoint {
  /** The API's base, such as http://127.0.0.1:8080/v1. */
  url: string
  model?: string
  key?: string
  /** For each request. */
  timeoutMs: number
}

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish() }),
    })
  ),
})

// llama.cpp answers `exceed_context_size_error`, and vLLM "This model's maximum context length is…".
const CONTEXT_EXCEEDED = /context[ _](?:size|length)/i

async function post(
  { url, model, key, timeoutMs }: Endpoint,
  messages: object[],
  signal?: AbortSignal
): Promise<{ status: number; body: string }> {
  const timeout = AbortSignal.timeout(timeoutMs)
  try {
    const response = await fetch(`${url.replace(/\/$/, '')}/chat/completions`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(key && { authorization: `Bearer ${key}` }),
      },
      body: JSON.stringify({
        model,
        messages,
        temperature: 0,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'minutes', strict: true, schema: z.toJSONSchema(answerSchema) },
        },
      }),
      // The transcript goes to the address that the operator set, and nowhere else.
      redirect: 'manual',
      signal: AbortSignal.any(signal ? [signal, timeout] : [timeout]),
    })
    return { status: response.status, body: await response.text() }
  } catch (cause) {
    signal?.throwIfAborted()
    throw timeout.aborted
      ? new MinutesError(
          'minutes_timed_out',
          `The language model gave no answer in ${timeoutMs / 1000} s`
        )
      : new MinutesError(
          'minutes_unreachable',
          'The language model at MINUTES_API_URL cannot be reached',
          { cause }
        )
  }
}

/** The model's answer, or nothing when the question or the answer did not fit its context. */
export async function ask(
  endpoint: Endpoint,
  messages: object[],
  signal?: AbortSignal
): Promise<Answer | undefined> {
  const { status, body } = await post(endpoint, messages, signal)
  if (status === 400 && CONTEXT_EXCEEDED.test(body)) return undefined
  // An error's body can quote the transcript, which must stay out of logs.
  if (status !== 200)
    throw new MinutesError(
      'minutes_refused',
      `The language model's server answered with status ${status}`
    )
  try {
    const [choice] = completionSchema.parse(JSON.parse(body)).choices
    if (choice?.finish_reason === 'length') return undefined
    return answerSchema.parse(JSON.parse(choice?.message.content ?? ''))
  } catch {
    throw new MinutesError('minutes_bad_answer', 'The language model did not answer with minutes')
  }
}
