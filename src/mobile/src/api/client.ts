import { errorMessage, isErrorCode, type ErrorCode } from '@musarok/domain/api/errors'
import { routePath, type Route, type RouteInput, type RouteOutput } from '@musarok/domain/api/route'
import { refusalSchema } from '@musarok/domain/api/schemas'
import type { Language } from '@musarok/domain/language'
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios'
import type { Files } from '../device/files'
import { ApiError } from './ApiError'

const CALL_TIMEOUT_MS = 20_000
// On Android the time-out covers the whole upload, so it must allow for a slow link.
const UPLOAD_TIMEOUT_MS = 5 * 60_000

export interface ApiOptions {
  serverUrl: string
  files: Pick<Files, 'download'>
  language(): Language
  /** Left out when nobody is signed in. A rejection means that it cannot be read now. */
  token?(): Promise<string | undefined>
  /** Told of every refusal, before the caller is. */
  onRefusal?(error: ApiError): void
}

interface Transfer {
  onProgress?(fraction: number): void
}

type CallInput<R extends Route> = RouteInput<R> & { signal?: AbortSignal }
type CallArguments<R extends Route> = keyof RouteInput<R> extends never
  ? [input?: CallInput<R>]
  : [input: CallInput<R>]

interface AnyInput extends Transfer {
  params?: object
  query?: object
  body?: unknown
  form?: object
  signal?: AbortSignal
}

/** Every method rejects with an `ApiError`. */
export interface Api {
  call<R extends Route>(route: R, ...input: CallArguments<R>): Promise<RouteOutput<R>>
  /** `part` comes from `Files.withFormPart`. */
  upload<R extends Route>(
    route: R,
    input: CallInput<R> & Transfer & { part: Blob }
  ): Promise<RouteOutput<R>>
  /** Saves the answer as that file of `Files`. */
  download<R extends Route>(
    route: R,
    input: RouteInput<R> & Transfer,
    fileName: string
  ): Promise<void>
}

export function createApi({ serverUrl, files, language, token, onRefusal }: ApiOptions): Api {
  const http = axios.create({ baseURL: serverUrl, validateStatus: null })

  function failure(code: ErrorCode, status: number): ApiError {
    return new ApiError(code, status, errorMessage(code, language()))
  }

  function unreachable(): never {
    throw failure('unreachable', 0)
  }

  async function headers(): Promise<Record<string, string>> {
    const bearer = await token?.().catch(unreachable)
    return { 'Accept-Language': language(), ...(bearer && { Authorization: `Bearer ${bearer}` }) }
  }

  function refusalOf({ status, data }: AxiosResponse): ApiError {
    const refusal = refusalSchema.safeParse(data).data
    // A proxy or a captive portal answered, so the status says nothing about our request.
    if (!refusal) return failure('server_error', status)
    // A newer server may know codes that this app does not. Its message still reads well.
    const code = isErrorCode(refusal.code) ? refusal.code : 'invalid_request'
    return new ApiError(code, status, refusal.message, refusal.details)
  }

  async function send<R extends Route>(
    route: R,
    { params, query, signal }: AnyInput,
    config: AxiosRequestConfig
  ): Promise<RouteOutput<R>> {
    const response = await http
      .request({
        method: route.method,
        url: routePath(route, params),
        params: query,
        signal,
        ...config,
        headers: { ...(await headers()), ...config.headers },
      })
      .catch(unreachable)

    if (response.status >= 300) {
      const refusal = refusalOf(response)
      onRefusal?.(refusal)
      throw refusal
    }
    const answer = route.response?.safeParse(response.data)
    const isOurs = answer ? answer.success : response.status === 204
    if (!isOurs) throw failure('server_error', response.status)
    return answer?.data as RouteOutput<R>
  }

  return {
    call(route, ...[given]) {
      const input = (given ?? {}) as AnyInput
      return send(route, input, {
        data: input.body,
        // axios would label a POST with no body as a form.
        headers: { 'Content-Type': input.body === undefined ? false : 'application/json' },
        timeout: CALL_TIMEOUT_MS,
      })
    },

    upload(route, given) {
      const input = given as AnyInput
      const data = new FormData()
      for (const [name, value] of Object.entries(input.form ?? {})) {
        if (value !== undefined) data.append(name, String(value))
      }
      data.append('file', given.part)
      return send(route, input, {
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => input.onProgress?.(progress),
      })
    },

    async download(route, given, name) {
      const { params, query, onProgress } = given as AnyInput
      const url = http.getUri({ url: routePath(route, params), params: query })
      await files.download({ url, name, onProgress, headers: await headers() }).catch(unreachable)
    },
  }
}
