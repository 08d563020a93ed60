import { errorMessage, isErrorCode, Refusal } from '@musarok/domain/api/errors'
import type { RefusalBody } from '@musarok/domain/api/schemas'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { languageOf } from './language'

export function tooLarge(limitBytes: number): Refusal {
  return new Refusal('too_large', { megabytes: Math.ceil(limitBytes / 2 ** 20) })
}

/** The link died while the body was being read, which is no fault of the server. */
export function wasCut({ raw }: FastifyRequest): boolean {
  return raw.readableDidRead && raw.readableAborted
}

function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error
  const [issue] = error.validation ?? []
  // A schema of the domain gives an error code as its message, where the user can mend the cause.
  if (issue) {
    const code = isErrorCode(issue.message) ? issue.message : 'invalid_request'
    return new Refusal(code, { path: issue.instancePath })
  }
  if (error.statusCode === 413) return tooLarge(request.routeOptions.bodyLimit)
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid_request')
  if (wasCut(request)) return new Refusal('invalid_request')
  request.log.error({ err: error }, 'request failed')
  return new Refusal('server_error')
}

export function sendRefusal(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { code, status, details } = refusalFor(error, request)
  const body: RefusalBody = {
    code,
    message: errorMessage(code, languageOf(request), details),
    details,
  }
  void reply.code(status).type('application/json').send(body)
}
